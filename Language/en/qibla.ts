// English text of the qibla screens.
export const qibla = {};
