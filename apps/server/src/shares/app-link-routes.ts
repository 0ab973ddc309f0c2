import type { FastifyPluginCallback } from 'fastify';

import type { Dependencies } from '../dependencies';

/** The iOS bundle identifier and the Android package name. */
const APP_ID = 'app.hangboard.planner';

/** Serves the files that let share links open in the app. An unconfigured platform gets a 404. */
export const appLinkRoutes: FastifyPluginCallback<Dependencies> = (app, { config }, done) => {
  const { APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = config;

  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () => ({
      applinks: {
        details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/s/*' }] }],
      },
    }));
  }

  if (ANDROID_CERTIFICATE_FINGERPRINTS) {
    app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
  done();
};
