/** Returns the server origin of a release build. Socket.IO would read a path as a namespace. */
export function requireSecureServerUrl(value: string | undefined): string {
  const host = /^https:\/\/([^\s/?#]+)\/?$/i.exec(value?.trim() ?? '')?.[1];
  if (!host) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must have the form https://host[:port], got ${JSON.stringify(value)}`,
    );
  }
  return `https://${host}`;
}
