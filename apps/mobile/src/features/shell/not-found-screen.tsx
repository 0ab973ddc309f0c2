import { useRouter } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen>
      <EmptyState icon={MapPinOff} title="Off route" message="That link doesn't lead anywhere.">
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
