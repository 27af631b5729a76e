// English text of the adhkar screens.
export const adhkar = {};
