/** Shared with the dev entries, which a development build opens by the same slug and scheme. */
export const APP_IDENTITY = {
  name: 'Hangboard',
  slug: 'hangboard-training-planner',
  scheme: 'hangboard',
};
