import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the API's address to `app.json`. The dev entry finds its own and does not use this file. */
export default function buildReleaseConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be an HTTPS address, such as https://api.example.com. It is "${apiUrl}". For development, run "npm run dev".`
    );
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
