import type { ExpoConfig } from 'expo/config';

type LinkConfig = Pick<NonNullable<ExpoConfig['ios']>, 'associatedDomains'> &
  Pick<NonNullable<ExpoConfig['android']>, 'intentFilters'>;

/** Lets share links on `serverUrl` open the app. Both platforms verify HTTPS hosts only. */
export function createLinkConfig(serverUrl: string | undefined): LinkConfig {
  if (!serverUrl?.startsWith('https://')) return {};
  const { hostname } = new URL(serverUrl);
  return {
    associatedDomains: [`applinks:${hostname}`],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: hostname, pathPrefix: '/s/' }],
      },
    ],
  };
}
