/** Returns the server's address, which the bundler inlines at build time. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://'))
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`);
  return apiUrl;
}
