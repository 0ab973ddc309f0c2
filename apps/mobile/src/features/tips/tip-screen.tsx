import { useLocalSearchParams, useRouter } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useShowToast } from '../../ui/toasts';
import { NotFoundScreen } from '../shell/not-found-screen';
import type { TipSource } from './tip';
import { formatReadingTime, TIPS } from './tip-catalog';
import { TipIllustration } from './tip-illustration';

function SourceList({ sources }: { sources: readonly TipSource[] }): ReactNode {
  const { links } = useServices();
  const colors = useColors();
  const showToast = useShowToast();

  function openSource({ url }: TipSource): void {
    links.openUrl(url).catch(() => showToast({ message: "Couldn't open the link" }));
  }

  return (
    <RowGroup
      title="Sources"
      footnote="General guidance, not medical advice. No clinician has reviewed it."
    >
      {sources.map((source) => (
        <ListRow
          key={source.url}
          title={source.title}
          trailing={<ExternalLink size={18} color={colors.textMuted} />}
          onPress={() => openSource(source)}
        />
      ))}
    </RowGroup>
  );
}

export function TipScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const tip = TIPS.find((candidate) => candidate.id === id);
  if (!tip) return <NotFoundScreen />;

  const allTipsButton = (
    <Button
      label="All tips"
      variant="surface"
      size="small"
      onPress={() => router.dismissTo('/tips')}
    />
  );
  return (
    <Screen header={<ScreenHeader actions={allTipsButton} />}>
      <Column gap="xl">
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {formatReadingTime(tip)}
          </Text>
          <Text variant="display">{tip.title}</Text>
          <Text color="textMuted">{tip.summary}</Text>
        </Column>
        <Card>
          <TipIllustration tip={tip} />
        </Card>
        {tip.sections.map(({ heading, text }) => (
          <Column key={heading} gap="xs">
            <Text variant="title">{heading}</Text>
            <Text>{text}</Text>
          </Column>
        ))}
        <Banner tone="warning" title="When to stop and get help" message={tip.stopAdvice} />
        <SourceList sources={tip.sources} />
      </Column>
    </Screen>
  );
}
