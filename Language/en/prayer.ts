// English text of the prayer screens.
export const prayer = {};
