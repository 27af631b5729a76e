// English text of the names screens.
export const names = {};
