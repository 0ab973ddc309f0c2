import { formatLocalDate, formatShareCode, type Share } from '@hangboard/core';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCalendar } from '../../services/calendar-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ErrorState, LoadingState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useFormatters } from '../../ui/use-formatters';
import { useAccount } from '../account/use-account';
import { useShares } from './share-queries';
import { describeShareFailure } from './share-failure';

function ShareRow({ share }: { share: Share }): ReactNode {
  const router = useRouter();
  const { timeZone } = useCalendar();
  const { formatDate } = useFormatters();
  const date = formatDate(formatLocalDate(Date.parse(share.createdAt), timeZone), 'withYear');
  return (
    <Card style={styles.row}>
      <ListRow
        icon={QrCode}
        title={share.planName}
        subtitle={`${formatShareCode(share.code)} · ${date}`}
        onPress={() => router.navigate(`/shares/${share.code}`)}
      />
    </Card>
  );
}

export function ShareListScreen(): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { isSignedIn, status } = useAccount();
  const { data: shares, error, refetch } = useShares();
  const header = <ScreenHeader title="Your shared plans" />;

  function renderPlaceholder(): ReactNode {
    if (status !== 'loading' && !isSignedIn) {
      return (
        <EmptyState icon={ShareIcon} title="Sign in to see your shared plans">
          <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
        </EmptyState>
      );
    }
    if (shares) {
      return (
        <EmptyState
          icon={ShareIcon}
          title="Nothing shared yet"
          message="Open a plan and tap Share to get a code for your friends."
        >
          <Button
            variant="secondary"
            label="Go to Plans"
            onPress={() => router.dismissTo('/plans')}
          />
        </EmptyState>
      );
    }
    if (error)
      return <ErrorState {...describeShareFailure(error)} onRetry={() => void refetch()} />;
    return <LoadingState />;
  }

  if (!shares?.length) return <Screen header={header}>{renderPlaceholder()}</Screen>;
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={shares}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => <ShareRow share={item} />}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACING.md, paddingVertical: 0 } });
