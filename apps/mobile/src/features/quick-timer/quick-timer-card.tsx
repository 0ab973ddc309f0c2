import { useRouter } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { ShortcutCard } from '../../ui/shortcut-card';

export function QuickTimerCard(): ReactNode {
  const router = useRouter();
  return (
    <ShortcutCard
      icon={Timer}
      title="Quick timer"
      subtitle="No plan needed"
      onPress={() => router.navigate('/quick-timer')}
    />
  );
}
