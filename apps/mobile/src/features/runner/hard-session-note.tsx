import type { Workout } from '@hangboard/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { useToday } from '../../services/calendar-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useFormatters } from '../../ui/use-formatters';
import { useGoBack } from '../../ui/use-go-back';

interface HardSessionNoteProps {
  lastWorkout: Workout;
  onDismiss: () => void;
}

export function HardSessionNote({ lastWorkout, onDismiss }: HardSessionNoteProps): ReactNode {
  const goBack = useGoBack();
  const { formatTime } = useFormatters();
  const day = lastWorkout.date === useToday() ? 'today' : 'yesterday';
  const time = formatTime(Date.parse(lastWorkout.startedAt));
  return (
    <Screen
      header={<ScreenHeader leaveAction="close" />}
      footer={
        <>
          <Button label="Start anyway" onPress={onDismiss} />
          <Button variant="secondary" label="Rest instead" onPress={goBack} />
        </>
      }
    >
      <EmptyState
        icon={Hourglass}
        title="Are your fingers rested?"
        message={`You did “${lastWorkout.title}” ${day} at ${time}. Most coaches leave 48 hours between hard finger sessions. If anything feels sore or tweaky, rest today.`}
      />
    </Screen>
  );
}
