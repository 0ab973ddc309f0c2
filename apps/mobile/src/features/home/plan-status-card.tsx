import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/formatters';
import { QueryState } from '../../ui/query-state';
import { DraftBanners } from '../plan-editor/draft-banners';
import { useOpenPlanEditor } from '../plan-editor/use-open-plan-editor';
import { FirstPlanCard } from '../plans/first-plan-card';
import { usePlans } from '../plans/plan-repository';
import { RepeatPlanButton } from '../plans/repeat-plan-button';
import type { ScheduledPlan } from '../schedule/schedule-queries';
import { countDoneSessions } from '../schedule/session-state';
import { NextSessionCard } from './next-session-card';

function NoActivePlanCard(): ReactNode {
  const router = useRouter();
  return (
    <QueryState query={usePlans()}>
      {(plans) =>
        plans.length === 0 ? (
          <>
            <DraftBanners />
            <FirstPlanCard title="No plan yet" />
          </>
        ) : (
          <Card>
            <EmptyState
              icon={CalendarDays}
              title="No active plan"
              message="Set one of your plans active, and its next session shows here."
            >
              <Button label="Choose a plan" onPress={() => router.navigate('/plans')} />
            </EmptyState>
          </Card>
        )
      }
    </QueryState>
  );
}

function FinishedPlanCard({ scheduledPlan }: { scheduledPlan: ScheduledPlan }): ReactNode {
  const router = useRouter();
  const doneCount = formatCount(countDoneSessions(scheduledPlan), 'session');
  return (
    <Card>
      <EmptyState
        icon={Trophy}
        title={`You finished ${scheduledPlan.plan.name}`}
        message={`${doneCount} done. Go again, or try something new.`}
      >
        <RepeatPlanButton key={scheduledPlan.plan.id} scheduledPlan={scheduledPlan} />
        <Button
          variant="secondary"
          icon={Sparkles}
          label="Generate a new plan"
          onPress={() => router.navigate('/generate')}
        />
      </EmptyState>
    </Card>
  );
}

/** Home's main card: what to do next with the active plan, or how to get one. */
export function PlanStatusCard({ active }: { active: ScheduledPlan | null }): ReactNode {
  const openPlanEditor = useOpenPlanEditor();
  if (!active) return <NoActivePlanCard />;
  if (active.nextSession) {
    return <NextSessionCard scheduledPlan={active} nextSession={active.nextSession} />;
  }
  if (active.status === 'finished') return <FinishedPlanCard scheduledPlan={active} />;
  return (
    <Card>
      <EmptyState icon={CalendarDays} title={active.plan.name} message="It has no sessions yet.">
        <Button
          icon={Plus}
          label="Add sessions"
          onPress={() => openPlanEditor({ planId: active.plan.id })}
        />
      </EmptyState>
    </Card>
  );
}
