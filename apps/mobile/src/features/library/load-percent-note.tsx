import type { Exercise } from '@hangboard/core';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';

/** Explains percentages, if any of `exercises` has one. */
export function LoadPercentNote({ exercises }: { exercises: readonly Exercise[] }): ReactNode {
  if (exercises.every(({ loadPercent }) => loadPercent === undefined)) return null;
  return (
    <Banner
      icon={Gauge}
      title="Loads follow your max test"
      message="Percentages are of the most that you can hold for 7 seconds on that grip. Without a test, you enter a load when you start."
    />
  );
}
