import { Refusal } from './refusal.js';

export const MAX_ZIPS = 5000;
const SHOWN_LENGTH = 20;

function parseZip(typed) {
  const zip = /^(\d{5})(?:-?\d{4})?$/.exec(typed)?.[1];
  if (zip) return zip;
  // Spreadsheets drop leading zeros, but a digit may as well have been missed, so the person decides.
  if (/^\d{3,4}$/.test(typed)) {
    throw new Refusal('zip_short', { params: { typed, zip: typed.padStart(5, '0') } });
  }
  throw new Refusal('zip_unreadable', { params: { typed: typed.slice(0, SHOWN_LENGTH) } });
}

const entriesOf = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/\s*\p{Pd}\s*(?=\d)/gu, '-')
    .split(/[\s\p{Cf},;|"']+/u)
    .map((entry) => entry.replace(/\.$/, ''))
    .filter(Boolean);

/** ZIPs as people paste them, apart by commas, spaces or lines: sorted, and each once. */
export function parseZipList(typed) {
  const zips = [...new Set(entriesOf(typed).map(parseZip))].sort();
  if (zips.length === 0) throw new Refusal('zips_needed');
  if (zips.length > MAX_ZIPS) throw new Refusal('zips_too_many', { params: { max: MAX_ZIPS } });
  return zips;
}

/** The pasted list, with zeros put back on the entry that was asked about and on any of its region. */
export const withLeadingZeros = (typed, short) =>
  entriesOf(typed)
    .map((entry) => (entry.length === short.length && entry[0] === short[0] ? entry.padStart(5, '0') : entry))
    .join(', ');
