import { addressKey } from '#domain/address.js';
import { sumOf } from '#domain/money.js';
import { pinOf } from '#domain/pin.js';
import { locate } from '../booking/price.js';
import { savedAddresses } from './saved.js';
import { zipCentre, zipTown } from './zips.js';

const ZIPS_AVERAGED = 8;

/** The middle of the zone's ZIPs. In a long list, those numbered nearest to `zip` stand for it. */
async function zoneCentre({ db, business }, zone, zip) {
  const rows = await db
    .selectFrom('zoneZips')
    .select('zip')
    .where('businessId', '=', business.id)
    .where('zoneId', '=', zone.id)
    .execute();
  const centres = rows
    .sort((one, other) => Math.abs(one.zip - zip) - Math.abs(other.zip - zip))
    .slice(0, ZIPS_AVERAGED)
    .map((row) => zipCentre(row.zip))
    .filter(Boolean);
  if (centres.length === 0) return { lat: null, lng: null };
  return { lat: sumOf(centres, 'lat') / centres.length, lng: sumOf(centres, 'lng') / centres.length };
}

/** Where the pin starts for an address, and what delivery there adds to the price. */
export async function geocode(scope, { address, customerId }) {
  const { zip, zone } = await locate(scope, address);
  const centre = zipCentre(zip);
  const key = addressKey(address);
  const saved = (await savedAddresses(scope, customerId)).find((place) => addressKey(place.address) === key);
  const pin = saved ?? { ...(centre ?? (await zoneCentre(scope, zone, zip))), pinSource: 'zip_centre' };
  const { id, name, feeCents, taxRatePct } = zone;
  return { zip, ...pinOf(pin), centre, town: zipTown(zip), zone: { id, name, feeCents, taxRatePct } };
}
