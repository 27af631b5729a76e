// English text of the alerts screens.
export const alerts = {};
