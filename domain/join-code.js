/** A business or invite code as typed or pasted: in any case, with spaces or dashes, or inside its link. */
export const parseJoinCode = (typed) =>
  (/\/join\/([^\s/?#]+)/i.exec(typed)?.[1] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
