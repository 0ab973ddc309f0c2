import type { Plan } from '@hangboard/core';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { LibraryShelf } from '../library/library-shelf';
import { DraftBanners } from '../plan-editor/draft-banners';
import { useOpenPlanEditor } from '../plan-editor/use-open-plan-editor';
import { type ScheduledPlan, useActiveSchedule } from '../schedule/schedule-queries';
import { countDoneSessions } from '../schedule/session-state';
import { FirstPlanCard } from './first-plan-card';
import { PlanCard } from './plan-card';
import { usePlans } from './plan-repository';

function NewPlanButtons(): ReactNode {
  const router = useRouter();
  const openPlanEditor = useOpenPlanEditor();
  const buttonProps = { variant: 'surface', style: styles.newPlanButton } as const;
  return (
    <Row gap="md" isWrapping>
      <Button
        {...buttonProps}
        icon={Sparkles}
        label="Generate"
        onPress={() => router.navigate('/generate')}
      />
      <Button {...buttonProps} icon={Plus} label="Create" onPress={() => openPlanEditor()} />
    </Row>
  );
}

function PlanList({ plans, active }: { plans: Plan[]; active: ScheduledPlan | null }): ReactNode {
  const isActive = (plan: Plan): boolean => plan.id === active?.plan.id;
  return (
    <FlashList
      data={[...plans.filter(isActive), ...plans.filter((plan) => !isActive(plan))]}
      keyExtractor={(plan) => plan.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="md" style={styles.item}>
          <DraftBanners />
          {plans.length === 0 ? (
            <FirstPlanCard title="Create or generate your first plan" />
          ) : (
            <NewPlanButtons />
          )}
        </Column>
      }
      renderItem={({ item: plan }) => (
        <View style={styles.item}>
          <PlanCard
            plan={plan}
            doneSessionCount={active && isActive(plan) ? countDoneSessions(active) : undefined}
          />
        </View>
      )}
      ListFooterComponent={
        <Column gap="md">
          <LibraryShelf />
        </Column>
      }
    />
  );
}

export function PlansScreen(): ReactNode {
  const router = useRouter();
  const plansQuery = usePlans();
  const activeQuery = useActiveSchedule();
  const importButton = (
    <Button
      variant="surface"
      size="small"
      icon={Download}
      label="Import code"
      onPress={() => router.navigate('/import')}
    />
  );

  return (
    <Screen isTab isScrollable={false} header={<TabHeader title="Plans" actions={importButton} />}>
      <QueryState query={plansQuery}>
        {(plans) => (
          <QueryState query={activeQuery}>
            {(active) => <PlanList plans={plans} active={active} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  item: { paddingBottom: SPACING.md },
  newPlanButton: { flexGrow: 1 },
});
