// An element, since a browser would copy a zero-width space along with the text.
export const lineBreak = (key) => <wbr key={key} />;
