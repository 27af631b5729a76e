// English text of the recitation screens.
export const recitation = {};
