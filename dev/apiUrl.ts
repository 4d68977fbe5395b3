const API_PORT = 8000;

/** By default, the API runs on the computer that serves the bundle at `bundleUrl`. */
export function findApiUrl(bundleUrl: string): string {
  const defaultUrl = `http://${new URL(bundleUrl).hostname}:${API_PORT}`;
  return new URL(process.env.EXPO_PUBLIC_API_URL ?? defaultUrl, bundleUrl).href;
}
