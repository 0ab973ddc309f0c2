import { reloadAppAsync } from 'expo';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useServices } from '../../src/services/services-context';
import { IconButton } from '../../src/ui/icon-button';
import { ListRow } from '../../src/ui/list-row';
import { LoadingState } from '../../src/ui/query-state';
import { RowGroup } from '../../src/ui/row-group';
import { Sheet } from '../../src/ui/sheet';
import { SwitchRow } from '../../src/ui/switch-row';
import type { DevServices } from '../dev-services';
import { seedApp } from '../seed-app';
import { resetApp } from './reset-app';

const TIERS = ['none', 'weekly', 'yearly', 'lifetime'] as const;

function DevMenuContent(): ReactNode {
  const services = useServices() as DevServices;
  const [isOffline, setIsOffline] = useState(!services.network.isOnline());
  const [isWorking, setIsWorking] = useState(false);

  function renderAction(title: string, runAction: () => Promise<void>): ReactNode {
    function runAndReload(): void {
      setIsWorking(true);
      void runAction().then(() => reloadAppAsync());
    }
    return <ListRow key={title} title={title} onPress={runAndReload} />;
  }

  if (isWorking) return <LoadingState message="The app restarts when this is done." />;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Offline"
          value={isOffline}
          onChange={(value) => {
            services.network.setOnline(!value);
            setIsOffline(value);
          }}
        />
      </RowGroup>
      <RowGroup title="Entitlement">
        {TIERS.map((tier) =>
          renderAction(`Set to ${tier}`, () => services.purchases.setTier(tier)),
        )}
      </RowGroup>
      <RowGroup title="Data">
        {renderAction('Add one month of samples', () => seedApp(services, { sampleData: 'month' }))}
        {renderAction('Add ten years of samples', () =>
          seedApp(services, { sampleData: 'tenYears' }),
        )}
        {renderAction('Reset the app', () => resetApp(services))}
      </RowGroup>
    </>
  );
}

export function DevMenu(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <IconButton
        icon={Wrench}
        label="Dev menu"
        size={28}
        hitSlop={8}
        backgroundColor="surfaceRaised"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  // The menu renders beside the router, outside the app's own providers.
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet title="Dev menu" onDismiss={() => setIsOpen(false)}>
        <DevMenuContent />
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: -4, top: '60%', opacity: 0.8 },
});
