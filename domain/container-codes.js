/** Two codes are the same if they differ only in case or spacing. */
export const codeKey = (code) => code.normalize('NFKC').replace(/\s/g, '').toUpperCase();

/** The first of `codes` that is taken or given twice, as its index, or -1. */
export function firstRepeat(codes, taken = []) {
  const seen = new Set(taken.map(codeKey));
  return codes.findIndex((code) => seen.size === seen.add(codeKey(code)).size);
}

/** Free codes for new containers of one size. They carry on from its own codes, or start like `20-01`. */
export function suggestCodes(size, containers, count) {
  const numbered = containers
    .filter(({ sizeId }) => sizeId === size.id)
    .map(({ code }) => /^(.*?)(\d{1,9})$/.exec(code))
    .filter(Boolean)
    .sort((one, other) => one[2] - other[2]);
  const [, prefix, digits] = numbered.at(-1) ?? ['', `${/\d+/.exec(size.label)?.[0] ?? 'C'}-`, '00'];
  const taken = new Set(containers.map(({ code }) => codeKey(code)));
  const codes = [];
  for (let number = Number(digits) + 1; codes.length < count; number += 1) {
    const code = prefix + String(number).padStart(digits.length, '0');
    if (!taken.has(codeKey(code))) codes.push(code);
  }
  return codes;
}
