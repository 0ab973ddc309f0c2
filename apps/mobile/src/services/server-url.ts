/** Returns the API server's address, which Expo inlines into the bundle at build time. */
export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return serverUrl.trim().replace(/\/+$/, '');
}
