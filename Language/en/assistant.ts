// English text of the assistant screens.
export const assistant = {};
