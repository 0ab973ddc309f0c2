import type { NewRecord, WorkoutDraft } from '@hangboard/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { useFormatters } from '../../ui/use-formatters';
import { BodyWeightBanner } from '../loads/body-weight-banner';
import { useBodyWeight } from '../loads/load-queries';
import { NextTimeSuggestions } from '../loads/next-time-suggestions';
import { useNewRecords } from '../progress/record-queries';
import { formatLoad, formatSeriesName, formatTotalLoad } from '../progress/series-labels';
import { EffortFields } from './effort-fields';
import { SetEditor } from './set-editor';
import { SummaryHero } from './summary-hero';
import { WorkoutStats } from './workout-stats';

function NewRecordRow({ record }: { record: NewRecord }): ReactNode {
  const formatters = useFormatters();
  const { series, set, totalLoadKg, previousTotalLoadKg } = record;
  const gain = formatters.formatWeight(totalLoadKg - previousTotalLoadKg);
  return (
    <ListRow
      icon={Trophy}
      title={`New best: ${formatLoad(series, set.addedKg, formatters)}`}
      subtitle={`${formatSeriesName(series)}\n${formatTotalLoad(totalLoadKg, formatters)} total, up ${gain}`}
    />
  );
}

interface WorkoutSummaryProps {
  workout: WorkoutDraft;
  onChange: (workout: WorkoutDraft) => void;
  onSave: () => void;
  /** Called after the user has confirmed. */
  onDiscard: () => void;
  isSaving: boolean;
  /** Shown below the title. */
  children?: ReactNode;
}

/** The screen after a workout: its result, for the climber to rate, correct and save. */
export function WorkoutSummary({
  workout,
  onChange,
  onSave,
  onDiscard,
  isSaving,
  children,
}: WorkoutSummaryProps): ReactNode {
  const { askConfirmation } = useDialogs();
  const { data: storedBodyWeightKg = null } = useBodyWeight(workout.date);
  const weighedWorkout = { ...workout, bodyWeightKg: workout.bodyWeightKg ?? storedBodyWeightKg };
  const newRecords = useNewRecords(weighedWorkout);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard this workout?',
      message: "It won't appear in your history or count towards your streak.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Screen footer={<Button label="Save workout" isLoading={isSaving} onPress={() => onSave()} />}>
      <SummaryHero
        overline={workout.title}
        heldFraction={workout.repsDone / Math.max(workout.repsPlanned, 1)}
        hasRecord={newRecords.length > 0}
      />
      {children}
      <WorkoutStats workout={workout} />
      {newRecords.length > 0 && (
        <RowGroup>
          {newRecords.map((record) => (
            <NewRecordRow key={record.seriesKey} record={record} />
          ))}
        </RowGroup>
      )}
      <EffortFields
        effort={workout.effort}
        note={workout.note}
        onChange={(changes) => onChange({ ...workout, ...changes })}
      />
      {workout.bodyWeightKg === null && <BodyWeightBanner />}
      <NextTimeSuggestions workout={weighedWorkout} />
      <SetEditor workout={workout} onChange={onChange} />
      <Button
        variant="destructive"
        label="Discard workout"
        disabled={isSaving}
        onPress={() => void confirmDiscard()}
      />
    </Screen>
  );
}
