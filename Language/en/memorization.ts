// English text of the memorization screens.
export const memorization = {};
