import { buildWidgetState } from '@hangboard/core';
import { keepPreviousData } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import Hand from 'lucide-react-native/icons/hand';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useDatabaseQuery } from '../../database/database-hooks';
import { useCalendar } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toasts';
import { PHASE_COLORS, RADII, SPACING } from '../../ui/tokens';
import { readWidgetSource, WIDGET_TOPICS } from './read-widget-source';
import { useWidgetContext } from './use-widget-context';
import { WidgetPreview } from './widget-preview';

const WALLPAPER_COLORS = [PHASE_COLORS.setRest.background, PHASE_COLORS.hang.background] as const;

export function WidgetScreen(): ReactNode {
  const { clock, widget } = useServices();
  const { timeZone } = useCalendar();
  const showToast = useShowToast();
  const context = useWidgetContext();
  const query = useDatabaseQuery({
    queryKey: ['widgetState', context],
    topics: WIDGET_TOPICS,
    async read(reader) {
      const source = await readWidgetSource(reader, context);
      return buildWidgetState({ source, taps: [], nowMs: clock.getNowMs(), timeZone });
    },
    placeholderData: keepPreviousData,
  });

  async function pinWidget(): Promise<void> {
    if (await widget.requestPin?.()) return;
    showToast({ message: "Your phone can't add it from here. Follow the steps above." });
  }

  return (
    <Screen
      header={<ScreenHeader title="Week widget" />}
      footer={
        widget.requestPin && <Button label="Add to home screen" onPress={() => void pinWidget()} />
      }
    >
      <LinearGradient colors={WALLPAPER_COLORS} end={{ x: 1, y: 1.6 }} style={styles.wallpaper}>
        <QueryState query={query}>{(state) => <WidgetPreview state={state} />}</QueryState>
      </LinearGradient>
      <Text color="textMuted">
        See your week and your next session, and check in your first habit without opening the app.
      </Text>
      <RowGroup title="How to add it">
        <ListRow icon={Hand} title="Touch and hold your home screen" subtitle="Use an empty spot" />
        <ListRow
          icon={Plus}
          title={Platform.OS === 'android' ? 'Tap Widgets' : 'Tap Edit, then Add Widget'}
        />
        <ListRow icon={Search} title="Search for Hangboard" subtitle="Then place “Training week”" />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    justifyContent: 'center',
    minHeight: 230,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
