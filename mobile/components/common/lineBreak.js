/** An invisible place where a line may break. */
export const lineBreak = () => '\u200b';
