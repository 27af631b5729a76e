// English text of the quran screens.
export const quran = {};
