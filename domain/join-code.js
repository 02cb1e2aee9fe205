// The lengths differ, so no invite can be mistaken for a business code.
export const BUSINESS_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

/** A business or invite code as typed or pasted: in any case, with spaces or dashes, or inside its link. */
export const parseJoinCode = (typed) =>
  (/\/join\/([^\s/?#]+)/i.exec(typed)?.[1] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
