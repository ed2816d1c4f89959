/** Validates the `API_URL` build setting and removes trailing slashes. */
export function parseApiUrl(apiUrl: string | undefined, isDebugBuild: boolean): string {
  if (!apiUrl || !/^https?:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(`API_URL in .env must be an HTTP or HTTPS URL; received "${apiUrl ?? ''}"`);
  }
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL in .env must use HTTPS in a release build; received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
