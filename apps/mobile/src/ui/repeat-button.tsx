import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../services/services-context';
import { IconButton } from './icon-button';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface RepeatButtonProps {
  icon: LucideIcon;
  label: string;
  onStep: () => void;
}

/** Calls `onStep` once for a tap, and repeatedly while it is held. */
export function RepeatButton({ icon, label, onStep }: RepeatButtonProps): ReactNode {
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);

  function performStep(): void {
    haptics.trigger('selection');
    onStep();
  }
  const repeatStep = useEffectEvent(performStep);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      icon={icon}
      label={label}
      backgroundColor="surfaceRaised"
      delayLongPress={REPEAT_DELAY_MS}
      onPress={performStep}
      onLongPress={() => {
        performStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
