import { Refusal } from '#domain/refusal.js';
import { zone } from '#domain/schemas/catalog.js';
import { MAX_ZIPS } from '#domain/zip-list.js';

const zipsOf = ({ db, business }) =>
  db
    .selectFrom('zoneZips')
    .innerJoin('zones', 'zones.id', 'zoneZips.zoneId')
    .select(['zip', 'zoneId', 'name', 'active'])
    .where('zoneZips.businessId', '=', business.id)
    .orderBy('zip')
    .execute();

/** A ZIP belongs to one zone. A zone that is switched off gives its ZIPs up to any that asks. */
async function saveZips(work, zoneId, { zips }) {
  if (!zips) return;
  const wanted = new Set(zips);
  const others = (await zipsOf(work)).filter((row) => row.zoneId !== zoneId);
  const clash = others.find(({ zip, active }) => active && wanted.has(zip));
  if (clash) throw new Refusal('zip_taken', { field: 'zips', params: { zip: clash.zip, zone: clash.name } });
  if (others.filter(({ zip }) => !wanted.has(zip)).length + zips.length > MAX_ZIPS) {
    throw new Refusal('zips_too_many', { field: 'zips', params: { max: MAX_ZIPS } });
  }
  const businessId = work.business.id;
  await work.db
    .deleteFrom('zoneZips')
    .where('businessId', '=', businessId)
    .where('zoneId', '=', zoneId)
    .execute();
  await work.db
    .insertInto('zoneZips')
    .values(zips.map((zip) => ({ businessId, zip, zoneId })))
    .onConflict((existing) => existing.columns(['businessId', 'zip']).doUpdateSet({ zoneId }))
    .execute();
}

export const ZONES = {
  table: 'zones',
  schemas: zone,
  view: ({ name, feeCents, taxRatePct }) => ({ name, feeCents, taxRatePct }),
  columns: ({ name, feeCents, taxRatePct }) => ({ name, feeCents, taxRatePct }),
  save: saveZips,
  async complete(scope, zones) {
    const rows = await zipsOf(scope);
    const zipsIn = (id) => rows.filter(({ zoneId }) => zoneId === id).map(({ zip }) => zip);
    return zones.map((each) => ({ ...each, zips: zipsIn(each.id) }));
  },
};
