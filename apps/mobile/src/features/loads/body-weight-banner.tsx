import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';

import { useToday } from '../../services/calendar-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { BodyWeightSheet } from './body-weight-sheet';
import { useBodyWeight } from './load-queries';

/** Asks for the body weight while the user has never entered one. */
export function BodyWeightBanner(): ReactNode {
  const today = useToday();
  const { data: bodyWeightKg } = useBodyWeight();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (bodyWeightKg !== null) return null;
  return (
    <Banner
      tone="warning"
      icon={Scale}
      title="What do you weigh?"
      message="Records and strength charts count your body weight plus what you add."
    >
      <Button
        variant="link"
        size="small"
        label="Add body weight"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BodyWeightSheet
          date={today}
          initialWeightKg={null}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Banner>
  );
}
