import { convertFromKg, type WeightUnit } from '../common';
import type { Exercise, GripPosition, Hand, Movement } from '../plans';
import { getRepHand, type Phase } from '../timeline';
import type { GripSnapshot } from '../workouts';
import { getRunnerExercise, type RunnerExercise, type RunnerSession } from './runner-session';
import { getSetAddedKg, type RunnerState } from './runner-state';

const MOVEMENT_COMMANDS: Record<Movement, string> = {
  hang: 'Hang',
  lift: 'Lift',
  pullUp: 'Pull up',
  lockOff: 'Lock off',
  legRaise: 'Legs up',
  other: 'Go',
};

const SPOKEN_MOVEMENTS: Record<Movement, string> = {
  hang: 'hangs',
  lift: 'lifts',
  pullUp: 'pull-ups',
  lockOff: 'lock-offs',
  legRaise: 'leg raises',
  other: 'exercise',
};

const SPOKEN_GRIP_POSITIONS: Record<GripPosition, string> = {
  openHand: 'open hand',
  halfCrimp: 'half crimp',
  fullCrimp: 'full crimp',
  threeFingerDrag: 'three finger drag',
  frontTwo: 'front two',
  middleTwo: 'middle two',
  backTwo: 'back two',
  pinch: 'pinch grip',
};

const SPOKEN_UNITS: Record<WeightUnit, string> = { kg: 'kilo', lb: 'pound' };

export function getHangHand(session: RunnerSession, hang: Phase): Hand {
  return getRepHand(getRunnerExercise(session, hang).exercise, hang.setIndex, hang.repIndex);
}

/** Returns the distinct grips that `hand` holds: none, one, or the left and the right one. */
export function listHeldGrips({ leftGrip, rightGrip }: RunnerExercise, hand: Hand): GripSnapshot[] {
  const grips = { left: [leftGrip], right: [rightGrip], both: [leftGrip, rightGrip] }[hand];
  const knownGrips = grips.filter((grip) => grip !== null);
  return knownGrips[0]?.number === knownGrips[1]?.number ? knownGrips.slice(0, 1) : knownGrips;
}

/** Returns the word that starts a rep, on screen and in speech. */
export function getMovementCommand(exercise: Exercise): string {
  return MOVEMENT_COMMANDS[exercise.movement ?? 'hang'];
}

export function formatHangCue(session: RunnerSession, hang: Phase): string {
  const { exercise } = getRunnerExercise(session, hang);
  const followsWithoutRest = hang.repIndex > 0 && exercise.restSec === 0;
  if (followsWithoutRest && exercise.handMode !== 'alternating') return `Rep ${hang.repIndex + 1}`;

  const hand = getHangHand(session, hang);
  return joinPhrases([
    getMovementCommand(exercise),
    hand !== 'both' && `${hand} hand`,
    exercise.isToFailure && 'to failure',
  ]);
}

/** Returns the cue of a lead-in or rest, with the hand of `nextHang` if that is new. */
export function formatRestCue(session: RunnerSession, rest: Phase, nextHang?: Phase): string {
  const nextHand = nextHang ? getHangHand(session, nextHang) : 'both';
  if (rest.type === 'prepare') {
    return joinPhrases(['Get ready', nextHand !== 'both' && `${nextHand} hand`]);
  }
  const isNewHand = nextHand !== 'both' && nextHand !== getHangHand(session, rest);
  return joinPhrases([rest.type === 'rest' ? 'Rest' : 'Set done', isNewHand && `${nextHand} next`]);
}

/** Describes what differs between the hang before `rest` and `nextHang`. Undefined if nothing. */
export function formatChangeAnnouncement(
  session: RunnerSession,
  state: RunnerState,
  nextHang: Phase,
  weightUnit: WeightUnit,
): string | undefined {
  const [previousPhrases = [], nextPhrases = []] = [state.phase, nextHang].map((phase) => {
    const runnerExercise = getRunnerExercise(session, phase);
    const { exercise } = runnerExercise;
    return [
      exercise.movementName ?? SPOKEN_MOVEMENTS[exercise.movement ?? 'hang'],
      listHeldGrips(runnerExercise, getHangHand(session, phase))
        .map(formatSpokenGrip)
        .join(' and '),
      exercise.gripPosition && SPOKEN_GRIP_POSITIONS[exercise.gripPosition],
      formatSpokenLoad(exercise, getSetAddedKg(session, state, phase), weightUnit),
    ];
  });
  const changes = joinPhrases(
    nextPhrases.filter((phrase, index) => phrase !== previousPhrases[index]),
  );
  return changes === '' ? undefined : `Next: ${changes}`;
}

function formatSpokenGrip({ number, depthMm, type }: GripSnapshot): string {
  return `grip ${number}, ${depthMm === null ? type : `${depthMm} millimetre ${type}`}`;
}

function formatSpokenLoad(exercise: Exercise, addedKg: number, weightUnit: WeightUnit): string {
  if (exercise.isFeetDown) return 'feet down';
  const weight = Math.abs(convertFromKg(addedKg, weightUnit));
  const amount = `${weight} ${SPOKEN_UNITS[weightUnit]}${weight === 1 ? '' : 's'}`;
  if (exercise.movement === 'lift') return weight === 0 ? 'no added weight' : amount;
  if (weight === 0) return 'body weight';
  return `${addedKg > 0 ? 'plus' : 'minus'} ${amount}`;
}

function joinPhrases(phrases: (string | false | undefined)[]): string {
  return phrases.filter(Boolean).join(', ');
}
