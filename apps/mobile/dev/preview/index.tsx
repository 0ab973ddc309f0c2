import '@expo/metro-runtime';

import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottiePlayerAsset from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import { createApp } from '../../src/create-app';
import { memoizeLoader } from '../../src/services/memoize-loader';
import { DevMenu } from '../menu/dev-menu';
import { needsPhoneFrame, showPhoneFrame } from './phone-frame';
import { exposePreviewControls } from './preview-controls';
import { createPreviewServices } from './preview-services';

const loadServices = memoizeLoader(createPreviewServices);

setWasmUrl(Asset.fromModule(lottiePlayerAsset).uri);
exposePreviewControls(loadServices);

// An automated browser seeds the database on a blank page, and needs no frame and no dev menu.
if (navigator.webdriver) {
  if (location.search !== '?seed') registerRootComponent(createApp(loadServices));
} else if (needsPhoneFrame()) {
  showPhoneFrame();
} else {
  registerRootComponent(createApp(loadServices, <DevMenu />));
}
