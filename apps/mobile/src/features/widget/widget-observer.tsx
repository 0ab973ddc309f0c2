import { useIsRestoring } from '@tanstack/react-query';
import { type ReactNode, useCallback } from 'react';

import { useDatabaseObserver } from '../../database/use-database-observer';
import { useServices } from '../../services/services-context';
import { WIDGET_TOPICS } from './read-widget-source';
import { refreshWidget } from './refresh-widget';
import { useWidgetContext } from './use-widget-context';

export function WidgetObserver(): ReactNode {
  const services = useServices();
  const context = useWidgetContext();
  const isRestoringCache = useIsRestoring();

  useDatabaseObserver(
    WIDGET_TOPICS,
    useCallback(async () => {
      // Before the cached entitlement is restored, a paying user's button would open the paywall.
      if (!isRestoringCache) await refreshWidget(services, context);
    }, [context, isRestoringCache, services]),
  );
  return null;
}
