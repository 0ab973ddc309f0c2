import { loadAsync as loadFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';

import type { Services, ServicesLoader } from '../../services/services';
import { ServicesContext } from '../../services/services-context';
import { FONT_SOURCES } from '../../ui/font-sources';
import { FailureScreen } from './failure-screen';

interface StartupGateProps {
  loadServices: ServicesLoader;
  children: ReactNode;
}

/** Renders `children` once the services and the fonts are loaded. */
export function StartupGate({ loadServices, children }: StartupGateProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    if (error) return;
    Promise.all([loadServices(), loadFonts(FONT_SOURCES)]).then(
      ([loadedServices]) => setServices(loadedServices),
      setError,
    );
  }, [loadServices, error]);

  if (error) return <FailureScreen error={error} onRestart={() => setError(null)} />;
  if (!services) return null;
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
