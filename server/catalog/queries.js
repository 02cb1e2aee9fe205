import { FEE_TYPES, SIZES, WASTE_TYPES } from './kinds.js';
import { ZONES } from './zones.js';

const itemView = (kind, row) => ({ id: row.id, ...kind.view(row), active: Boolean(row.active) });

// By number first, so that 8 yd comes before 20 yd.
const collator = new Intl.Collator('en', { numeric: true });
const titleOf = (item) => item.label ?? item.name;

/** A business's items of one kind, by name, with those that are switched off. */
export async function listItems(scope, kind) {
  const rows = await scope.db
    .selectFrom(kind.table)
    .selectAll()
    .where('businessId', '=', scope.business.id)
    .execute();
  const items = rows
    .map((row) => itemView(kind, row))
    .sort((one, other) => collator.compare(titleOf(one), titleOf(other)));
  return kind.complete?.(scope, items) ?? items;
}

export async function loadCatalog(scope) {
  return {
    sizes: await listItems(scope, SIZES),
    wasteTypes: await listItems(scope, WASTE_TYPES),
    feeTypes: await listItems(scope, FEE_TYPES),
  };
}

/** The active zone that serves a ZIP, without its list of ZIPs, or undefined. */
export async function zoneForZip({ db, business }, zip) {
  const row = await db
    .selectFrom('zoneZips')
    .innerJoin('zones', 'zones.id', 'zoneZips.zoneId')
    .selectAll('zones')
    .where('zoneZips.businessId', '=', business.id)
    .where('zip', '=', zip)
    .where('active', '=', 1)
    .executeTakeFirst();
  return row && itemView(ZONES, row);
}
