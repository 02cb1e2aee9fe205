/** A phone has all its code already. */
export const prefetch = () => {};
export const warmUp = () => {};
