import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { HistoryCalendar } from './history-calendar';
import { HistoryList } from './history-list';

const VIEW_OPTIONS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'list', label: 'List' },
] as const;

export function HistoryScreen(): ReactNode {
  const router = useRouter();
  const [view, setView] = useState<'calendar' | 'list'>('calendar');
  const addButton = (
    <IconButton
      icon={Plus}
      label="Add a past workout"
      onPress={() => router.push('/workouts/new')}
    />
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="History" actions={addButton} />}>
      <View style={styles.viewControl}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'calendar' ? <HistoryCalendar /> : <HistoryList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
