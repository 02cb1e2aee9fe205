const still = () => {};

export const haptics = { select: still, tap: still, success: still, error: still };
