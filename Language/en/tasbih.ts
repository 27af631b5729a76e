// English text of the tasbih screens.
export const tasbih = {};
