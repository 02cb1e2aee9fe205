import { foldText } from './text.js';

// Five digits after one of these words name a road, a box or a door.
const NUMBERED = 'box|apt|unit|suite|ste|lot|no|route|rte|highway|hwy|fm|cr|county\\s+r(?:oa)?d';
const NOT_A_ZIP = new RegExp(`(?:#|\\b(?:${NUMBERED})\\.?)\\s*\\d+`, 'g');
const HOUSE_NUMBER = /^[\s,]*\d+(?=[\s,-]*[a-z]|\s+\d+[a-z])/;
const STREET = /\b\d+ (?:[a-z.]+ ){1,3}(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|way)\b/g;
const ZIP = /(?:^|[^\d-]|[a-z]-)(\d{5})(?:[\s-]?\d{4})?(?!\d)/g;

const plain = (address) => address.normalize('NFKD').toLowerCase();

/** A number alone is no address, and may be a house number that is still being typed. */
export const hasWords = (address) => /[a-z]/.test(plain(address));

/** The ZIP in an address as people type it, or null. A five-digit house number is not one. */
export function zipOf(address) {
  const rest = plain(address).replace(NOT_A_ZIP, ' ').replace(HOUSE_NUMBER, '').replace(STREET, ' ');
  return [...rest.matchAll(ZIP)].at(-1)?.[1] ?? null;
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
    .replace(/[a-z]+/g, (word) => (Object.hasOwn(SHORT_FORMS, word) ? SHORT_FORMS[word] : word));
