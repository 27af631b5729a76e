// Normalizes a base URL from the build's environment.

/** Removes surrounding white space and trailing slashes. Returns an empty string if `baseUrl` is unset. */
export function normalizeBaseUrl(baseUrl = ''): string {
  return baseUrl.trim().replace(/\/+$/, '');
}
