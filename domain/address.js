import { foldText } from './text.js';

// Five digits after one of these words name a road, a box or a door.
const NUMBERED = 'box|apt|unit|suite|ste|lot|no|route|rte|highway|hwy|fm|cr|county\\s+r(?:oa)?d';
const NOT_A_ZIP = new RegExp(`(?:#|\\b(?:${NUMBERED})\\.?)\\s*\\d+`, 'gi');
const HOUSE_NUMBER = /^\d+(?=[\s,-]*\p{L}|\s+\d+\p{L})/u;
const STREET = /\b\d+ (?:[\p{L}.]+ ){1,3}(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|way)\b/giu;
const ZIP = /(?<![\d-])(\d{5})(?:[\s-]?\d{4})?(?!\d)/g;

/** The ZIP in an address as people type it, or null. A five-digit house number is not one. */
export function zipOf(address) {
  const place = address
    .normalize('NFKC')
    .replace(NOT_A_ZIP, ' ')
    .replace(/^[\s,]+/, '');
  const afterNumber = place
    .replace(HOUSE_NUMBER, '')
    .replace(STREET, ' ')
    .replace(/(?<=\p{L})-/gu, ' ');
  return [...afterNumber.matchAll(ZIP)].at(-1)?.[1] ?? null;
}

const SHORT_FORMS = {
  street: 'st',
  avenue: 'ave',
  road: 'rd',
  drive: 'dr',
  lane: 'ln',
  boulevard: 'blvd',
  court: 'ct',
  place: 'pl',
  highway: 'hwy',
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
};

/** The same for two spellings of one address, such as `9 Oak Avenue, …-2104` and `9 oak ave …`. */
export const addressKey = (address) =>
  foldText(address)
    .replace(/(\d{5}) ?\d{4}$/, '$1')
    .replace(/\p{L}+/gu, (word) => (Object.hasOwn(SHORT_FORMS, word) ? SHORT_FORMS[word] : word));
