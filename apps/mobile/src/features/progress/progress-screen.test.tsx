import { buildEdgeWorkout } from '@hangboard/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';

function openProgress(...workouts) {
  return renderApp({ url: '/progress', records: { workouts } });
}

describe('Progress', () => {
  it('offers to add a past workout before the first one', async () => {
    await openProgress();

    expect(screen.getByRole('button', { name: 'Add a past workout' })).toBeOnTheScreen();
  });

  it('summarises the strength chart for screen readers', async () => {
    await openProgress(
      buildEdgeWorkout('2027-01-04', { addedKg: 7 }),
      buildEdgeWorkout('2027-01-08', { addedKg: 14 }),
    );

    const summary = /^Strength, 20 mm edge · half crimp · 5 s: from 110 % .* to 120 % of body/;
    expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
  });

  it('reads out the point nearest to a touch', async () => {
    await openProgress(
      buildEdgeWorkout('2027-01-04', { addedKg: 7 }),
      buildEdgeWorkout('2027-01-08', { addedKg: 14 }),
    );

    const chart = screen.getByRole('img', { name: /^Strength/ });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 20 } });

    expect(screen.getByText(/4 Jan · \+7 kg$/)).toBeOnTheScreen();
  });

  it('includes older workouts in a longer period', async () => {
    await openProgress(buildEdgeWorkout('2026-05-04', { addedKg: 7 }));

    await press(/^Period/);
    await press('1 year', 'radio');

    expect(screen.getByRole('img', { name: /^Strength.*110 %/ })).toBeOnTheScreen();
  });

  it('says which hand is behind', async () => {
    const workouts = [
      { hand: 'left', addedKg: 36 },
      { hand: 'right', addedKg: 40 },
    ].map(({ hand, addedKg }) => {
      const workout = buildEdgeWorkout('2027-01-04', { movement: 'lift', handMode: hand, addedKg });
      workout.exercises[0].sets.forEach((set) => (set.hand = hand));
      return workout;
    });

    await openProgress(...workouts);

    expect(screen.getByText(/^Left is 10 % behind/)).toBeOnTheScreen();
  });

  it('shows a record once the missing body weight is entered', async () => {
    await openProgress({ ...buildEdgeWorkout('2027-01-04', { addedKg: 7 }), bodyWeightKg: null });

    await press('Add body weight');
    await press('Save body weight');

    expect(screen.getByText('77 kg')).toBeOnTheScreen();
  });
});
