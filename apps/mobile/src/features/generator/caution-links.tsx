import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

export function CautionLinks(): ReactNode {
  const router = useRouter();
  return (
    <Banner
      tone="warning"
      title="In your first year, or under 18?"
      message="Fingers adapt slowly, and these plans are written for adults. Read this first."
    >
      <Button
        variant="link"
        size="small"
        label="When to start"
        onPress={() => router.push('/tips/when-to-start')}
      />
      <Button
        variant="link"
        size="small"
        label="Under 18"
        onPress={() => router.push('/tips/under-18s')}
      />
    </Banner>
  );
}
