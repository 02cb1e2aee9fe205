import { STAFF } from '#domain/roles.js';
import { driverParams, driversQuery, profileChanges } from '#domain/schemas/accounts.js';
import { contactProof } from '#domain/schemas/auth.js';
import { redeemCode } from '../auth/codes.js';
import { defineCardForgetting } from '../billing/forget-cards.js';
import { businessesOf, businessView } from '../businesses/business.js';
import { defineReplyScrubbing } from '../platform/scrub-replies.js';
import { transact } from '../platform/work.js';
import { deleteAccount } from './deletion.js';
import { listDrivers } from './drivers.js';
import { addContact, changeProfile, loadUser, userView } from './profile.js';
import { removeFromCrew } from './removal.js';

export default async function peopleRoutes(app) {
  defineCardForgetting(app);
  defineReplyScrubbing(app);
  const signedIn = { access: 'user' };
  const staff = { access: STAFF };

  app.get('/me', { config: signedIn }, async ({ actor }) => ({
    user: userView(await loadUser(app, actor.userId)),
    memberships: (await businessesOf(app, actor.userId)).map((row) => ({
      role: row.role,
      business: businessView(app, row),
    })),
  }));

  app.patch('/me', { config: signedIn, schema: { body: profileChanges } }, (request) =>
    request.write((work) => changeProfile(work, request.body)),
  );

  app.post('/me/contacts', { config: signedIn, schema: { body: contactProof } }, async ({ actor, body }) => {
    await redeemCode(app, body);
    return transact(app, { actor }, (work) => addContact(work, body.contact));
  });

  app.delete('/me', { config: signedIn }, ({ actor }) => transact(app, { actor }, deleteAccount));

  app.get('/drivers', { config: staff, schema: { querystring: driversQuery } }, async (request) => ({
    items: await listDrivers(await request.read(), request.query.date),
    nextCursor: null,
  }));

  app.delete('/drivers/:userId', { config: staff, schema: { params: driverParams } }, (request) =>
    request.write((work) => removeFromCrew(work, request.params.userId)),
  );
}
