/** Returns the server address of a release build, without a trailing slash. */
export function requireSecureServerUrl(value: string | undefined): string {
  const match = /^https:\/\/([^\s/?#][^\s?#]*?)\/*$/i.exec(value?.trim() ?? '');
  if (!match) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// URL, got ${JSON.stringify(value)}`);
  }
  return `https://${match[1]}`;
}
