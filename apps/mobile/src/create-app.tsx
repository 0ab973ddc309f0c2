import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { StartupGate } from './features/shell/startup-gate';
import type { ServicesLoader } from './services/services';

/** Returns the root component. `overlay` is drawn above every screen. */
export function createApp(loadServices: ServicesLoader, overlay?: ReactNode): () => ReactNode {
  // Hermes interprets the code that zod would otherwise compile with `new Function`.
  z.config({ jitless: true });
  void preventAutoHideAsync();
  const routeContext = require.context('./app');

  return function App() {
    return (
      <StartupGate loadServices={loadServices}>
        {/* Android supports one provider, so `overlay` shares it. */}
        <KeyboardProvider>
          <ExpoRoot context={routeContext} />
          {overlay}
        </KeyboardProvider>
      </StartupGate>
    );
  };
}
