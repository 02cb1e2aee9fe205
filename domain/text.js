/** Lower case, with no accents or punctuation, so that `Peña,` and `PENA` match. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** What a search looks for. A phone number is one word, however it is punctuated. */
export function searchWords(query) {
  if (/^[\d\s().+-]+$/.test(query)) {
    const digits = query.replace(/^\s*\+1/, '').replace(/\D/g, '');
    return digits ? [digits.replace(/^1(?=\d{10}$)/, '')] : [];
  }
  return foldText(query).split(' ').filter(Boolean);
}

// People also look a number up without its area code, or by its last four digits.
const phoneWords = (text) => text.replace(/^\+1(\d{3}(\d{3}(\d{4})))$/, '$1 $2 $3');

/** What a search looks through: words, each after a space. */
export const searchableText = (...parts) =>
  ` ${foldText(parts.map((part) => phoneWords(String(part ?? ''))).join(' '))}`;

export const firstName = (name) => name?.trim().split(/\s+/)[0] ?? null;
