import { lineBreak } from './lineBreak';

/** The children for a Text, in which a long email wraps before its "@" or a dot, and not in mid-word. */
export const breakEmails = (text) =>
  text?.includes('@')
    ? text.split(/(?=[@._]\w)/).flatMap((part, index) => (index > 0 ? [lineBreak(index), part] : part))
    : text;
