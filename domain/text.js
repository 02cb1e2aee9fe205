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

/** What a search looks through. */
export const searchableText = (...parts) =>
  foldText(parts.map((part) => String(part ?? '').replace(/^\+1(?=\d{10}$)/, '')).join(' '));

export const firstName = (name) => name?.trim().split(/\s+/)[0] ?? null;
