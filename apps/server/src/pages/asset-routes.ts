import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';

import { BUILT_IN_BOARD_SUMMARIES } from '@hangboard/boards';
import type { FastifyPluginCallback } from 'fastify';

const { resolve } = createRequire(import.meta.url);

const CACHE_CONTROL = 'public, max-age=3600';

interface Asset {
  fileName: string;
  contentType: string;
  modulePath: string;
}

const ASSETS: Asset[] = [
  { fileName: 'pages.css', contentType: 'text/css', modulePath: './pages.css' },
  {
    fileName: 'barlow-400.ttf',
    contentType: 'font/ttf',
    modulePath: '@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf',
  },
  {
    fileName: 'barlow-600.ttf',
    contentType: 'font/ttf',
    modulePath: '@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf',
  },
  {
    fileName: 'barlow-condensed-700.ttf',
    contentType: 'font/ttf',
    modulePath: '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
  },
  ...BUILT_IN_BOARD_SUMMARIES.map(({ slug }) => ({
    fileName: `boards/${slug}.webp`,
    contentType: 'image/webp',
    modulePath: `@hangboard/boards/images/${slug}.webp`,
  })),
];

/** Serves the stylesheet, fonts and board images, so that pages load nothing from third parties. */
export const assetRoutes: FastifyPluginCallback = (app, _options, done) => {
  for (const { fileName, contentType, modulePath } of ASSETS) {
    app.get(`/assets/${fileName}`, { schema: { hide: true } }, (_request, reply) =>
      reply
        .type(contentType)
        .header('cache-control', CACHE_CONTROL)
        .send(createReadStream(resolve(modulePath))),
    );
  }
  done();
};
