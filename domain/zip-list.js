import { Refusal } from './refusal.js';

export const MAX_ZIPS = 5000;
// Enough for a large city. A wider range is more likely a slip of one digit.
const MAX_RANGE = 300;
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

/** The first and last ZIP of an entry, as numbers. Five digits after a dash end a range, and four are a ZIP+4. */
function spanOf(typed) {
  const [first, last = first] = (/^\d{5}-\d{5}$/.test(typed) ? typed.split('-') : [parseZip(typed)]).map(
    Number,
  );
  if (last < first) throw new Refusal('zip_range_backwards', { params: { typed } });
  if (last - first >= MAX_RANGE) throw new Refusal('zip_range_wide', { params: { typed, max: MAX_RANGE } });
  return [first, last];
}

const entriesOf = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[^\S\r\n]+/g, ' ')
    // A dash that starts a line is a bullet, and must not join two ZIPs into a range.
    .replace(/^ ?[\p{Pd}•*]/gmu, '')
    .replace(/ ?(?:\p{Pd}|(?<=\d )(?:to|through|thru|al?|hasta)) ?(?=\d)/giu, '-')
    .split(/[\s\p{Cf},;|"']+/u)
    .map((entry) => entry.replace(/\.$/, ''))
    .filter(Boolean);

/** ZIPs and ranges of them as people paste them, apart by commas, spaces or lines: sorted, and each once. */
export function parseZipList(typed) {
  const zips = new Set();
  for (const [first, last] of entriesOf(typed).map(spanOf)) {
    for (let zip = first; zip <= last; zip += 1) zips.add(zip);
    if (zips.size > MAX_ZIPS) throw new Refusal('zips_too_many', { params: { max: MAX_ZIPS } });
  }
  if (zips.size === 0) throw new Refusal('zips_needed');
  return [...zips].map((zip) => String(zip).padStart(5, '0')).sort();
}

/** The pasted list, with zeros put back on the entry that was asked about and on any of its region. */
export const withLeadingZeros = (typed, short) =>
  entriesOf(typed)
    .map((entry) => (entry.length === short.length && entry[0] === short[0] ? entry.padStart(5, '0') : entry))
    .join(', ');
