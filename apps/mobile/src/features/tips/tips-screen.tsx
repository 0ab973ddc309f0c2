import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { TIP_GROUPS } from './tip-catalog';
import { TipIllustration } from './tip-illustration';

export function TipsScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title="Tips" />}>
      {TIP_GROUPS.map(({ title, tips }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          {tips.map((tip) => (
            <Card key={tip.id} onPress={() => router.push(`/tips/${tip.id}`)}>
              <Column aria-hidden>
                <TipIllustration tip={tip} />
              </Column>
              <Column gap="xs">
                <Text variant="headline">{tip.title}</Text>
                <Text variant="caption" color="textMuted">
                  {tip.summary}
                </Text>
              </Column>
            </Card>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
