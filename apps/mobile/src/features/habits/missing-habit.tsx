import { useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function MissingHabit(): ReactNode {
  const router = useRouter();
  return (
    <EmptyState icon={CalendarX} title="Habit not found" message="It has been deleted.">
      <Button
        variant="secondary"
        label="See your habits"
        onPress={() => router.dismissTo('/habits')}
      />
    </EmptyState>
  );
}
