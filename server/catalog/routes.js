import { isStaff, MEMBERS, STAFF } from '#domain/roles.js';
import { ruleChanges } from '#domain/schemas/catalog.js';
import { idParams } from '#domain/schemas/common.js';
import { rulesOf } from '../platform/business.js';
import { addItem, changeItem } from './changes.js';
import { FEE_TYPES, SIZES, WASTE_TYPES } from './kinds.js';
import { listItems } from './queries.js';
import { changeRules } from './rules.js';
import { ZONES } from './zones.js';

const KINDS = { '/sizes': SIZES, '/waste-types': WASTE_TYPES, '/zones': ZONES, '/fee-types': FEE_TYPES };

export default async function catalogRoutes(app) {
  const members = { access: MEMBERS };
  const staff = { access: STAFF };

  for (const [url, kind] of Object.entries(KINDS)) {
    const { added, changes } = kind.schemas;

    app.get(url, { config: members }, async (request) => {
      const items = await listItems(await request.read(), kind);
      return { items: items.filter(({ active }) => active || isStaff(request.actor.role)), nextCursor: null };
    });

    app.post(url, { config: staff, schema: { body: added } }, (request) =>
      request.write((work) => addItem(work, kind, request.body)),
    );

    app.patch(`${url}/:id`, { config: staff, schema: { params: idParams, body: changes } }, (request) =>
      request.write((work) => changeItem(work, kind, request.params.id, request.body)),
    );
  }

  app.get('/rules', { config: members }, async (request) => rulesOf((await request.read()).business));

  app.patch('/rules', { config: staff, schema: { body: ruleChanges } }, (request) =>
    request.write((work) => changeRules(work, request.body)),
  );
}
