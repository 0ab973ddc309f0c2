import {
  BackupError,
  type BackupProblem,
  type CollectionName,
  MAX_BACKUP_MEGABYTES,
  type RestoreStep,
} from '@hangboard/core';

interface Message {
  title: string;
  message: string;
}

/** Singular, in display order. */
const RECORD_NOUNS: Record<CollectionName, string> = {
  workouts: 'workout',
  plans: 'plan',
  boards: 'board',
  habits: 'habit',
  checkIns: 'check-in',
  medals: 'medal',
  maxTests: 'max test',
  bodyWeights: 'weigh-in',
  boardMeasurements: 'board',
  planSchedules: 'plan setting',
  activePlan: 'plan setting',
};

const DAMAGED_TITLE = 'This backup is damaged';

/** Counts `steps` by the noun of their collection, in display order, without the zeros. */
export function countRecords(steps: RestoreStep[]): { noun: string; count: number }[] {
  return [...new Set(Object.values(RECORD_NOUNS))].flatMap((noun) => {
    const count = steps.filter((step) => RECORD_NOUNS[step.collection] === noun).length;
    return count > 0 ? { noun, count } : [];
  });
}

export function describeReadError(error: Error): Message {
  if (error instanceof BackupError) return describeProblem(error.problem);
  return {
    title: "Couldn't read that file",
    message: "If it's in cloud storage, download it to this phone first.",
  };
}

function describeProblem(problem: BackupProblem): Message {
  switch (problem.type) {
    case 'notABackup':
      return {
        title: "That isn't a Hangboard backup",
        message: 'Choose the .zip file whose name starts with hangboard-backup.',
      };
    case 'tooLarge':
      return {
        title: 'That file is too large',
        message: `A backup can be at most ${MAX_BACKUP_MEGABYTES} MB.`,
      };
    case 'newerVersion':
      return {
        title: 'Update the app first',
        message: 'This backup was made by a newer version of the app.',
      };
    case 'damagedArchive':
      return {
        title: DAMAGED_TITLE,
        message: "The file is incomplete or can't be unpacked. Copy it to this phone again.",
      };
    case 'damagedData':
      return {
        title: DAMAGED_TITLE,
        message: 'Its training data was changed after it was saved. Use the original file.',
      };
    case 'damagedPhoto':
      return {
        title: DAMAGED_TITLE,
        message: `The photo of "${problem.boardName}" is missing or was changed.`,
      };
    case 'invalidRecord':
      return {
        title: DAMAGED_TITLE,
        message: `The value "${problem.field}" of ${RECORD_NOUNS[problem.collection]} ${problem.index + 1} isn't valid.`,
      };
  }
}
