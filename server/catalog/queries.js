import { precompile, precompileTogether } from '../db/precompile.js';
import { FEE_TYPES, SIZES, WASTE_TYPES } from './kinds.js';
import { ZONES } from './zones.js';

const itemView = (kind, row) => ({ id: row.id, ...kind.view(row), active: Boolean(row.active) });

// By number first, so that 8 yd comes before 20 yd.
const collator = new Intl.Collator('en', { numeric: true });
const titleOf = (item) => item.label ?? item.name;

const rowsOf = (db, kind, businessId) =>
  db.selectFrom(kind.table).selectAll().where('businessId', '=', businessId);

const itemsByName = (kind, rows) =>
  rows.map((row) => itemView(kind, row)).sort((one, other) => collator.compare(titleOf(one), titleOf(other)));

/** A business's items of one kind, by name, with those that are switched off. */
export async function listItems(scope, kind) {
  const items = itemsByName(kind, await rowsOf(scope.db, kind, scope.business.id).execute());
  return kind.complete?.(scope, items) ?? items;
}

const selectCatalog = precompileTogether({
  sizes: (db, slot) => rowsOf(db, SIZES, slot('id')),
  wasteTypes: (db, slot) => rowsOf(db, WASTE_TYPES, slot('id')),
  feeTypes: (db, slot) => rowsOf(db, FEE_TYPES, slot('id')),
});

export async function loadCatalog({ db, business }) {
  const { sizes, wasteTypes, feeTypes } = await selectCatalog(db, business);
  return {
    sizes: itemsByName(SIZES, sizes),
    wasteTypes: itemsByName(WASTE_TYPES, wasteTypes),
    feeTypes: itemsByName(FEE_TYPES, feeTypes),
  };
}

const selectZone = precompile((db, slot) =>
  db
    .selectFrom('zoneZips')
    .innerJoin('zones', 'zones.id', 'zoneZips.zoneId')
    .selectAll('zones')
    .where('zoneZips.businessId', '=', slot('businessId'))
    .where('zip', '=', slot('zip'))
    .where('active', '=', 1),
);

/** The active zone that serves a ZIP, without its list of ZIPs, or undefined. */
export async function zoneForZip({ db, business }, zip) {
  const [row] = await selectZone(db, { businessId: business.id, zip });
  return row && itemView(ZONES, row);
}
