import { MEMBERS, STAFF } from '#domain/roles.js';
import { businessChanges, inviteParams, newBusiness, newInvite } from '#domain/schemas/accounts.js';
import { joinParams, joinRequest } from '#domain/schemas/auth.js';
import { businessView, createBusiness, updateBusiness } from './business.js';
import { createInvite, inviteView, openInvites, withdrawInvite } from './invites.js';
import { join, nameBehindCode, wrongJoinCodes } from './join.js';
import { closeBusiness } from './leave.js';

export default async function businessRoutes(app) {
  const signedIn = { access: 'user' };
  const staff = { access: STAFF };

  app.post('/businesses', { config: signedIn, schema: { body: newBusiness } }, (request) =>
    request.write(async (work) => businessView(app, await createBusiness(work, request.body))),
  );

  app.get('/business', { config: { access: MEMBERS } }, async (request) =>
    businessView(app, (await request.read()).business),
  );

  app.patch('/business', { config: staff, schema: { body: businessChanges } }, (request) =>
    request.write(async (work) => businessView(app, await updateBusiness(work, request.body))),
  );

  app.delete('/business', { config: { access: ['owner'] } }, (request) => request.write(closeBusiness));

  app.get('/join/:joinCode', { config: { access: 'public' }, schema: { params: joinParams } }, (request) =>
    nameBehindCode(app, request.params.joinCode, request.ip),
  );

  app.post('/join', { config: signedIn, schema: { body: joinRequest } }, async (request) => {
    // Every try counts as wrong until it has worked, so that guesses made at once stay within the limit.
    await wrongJoinCodes.take(app.db, request.actor.userId, app.clock());
    const joined = await request.write(async (work) => {
      const { business, role } = await join(work, request.body.code);
      return { business: businessView(app, business), role };
    });
    await wrongJoinCodes.giveBack(app.db, request.actor.userId);
    return joined;
  });

  app.get('/invites', { config: staff }, async (request) => ({
    items: (await openInvites(await request.read())).map((invite) => inviteView(app, invite)),
    nextCursor: null,
  }));

  app.post('/invites', { config: staff, schema: { body: newInvite } }, (request) =>
    request.write(async (work) => inviteView(app, await createInvite(work, request.body.role))),
  );

  app.delete('/invites/:code', { config: staff, schema: { params: inviteParams } }, (request) =>
    request.write((work) => withdrawInvite(work, request.params.code)),
  );
}
