// The loopback ports that `npm run dev` and the acceptance tests use.
export const SERVER_PORT = 8787;
export const RECITATION_PORT = 8788;
export const APP_PORT = 8081;
