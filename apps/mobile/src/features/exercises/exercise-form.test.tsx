import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { convertToKg, type Exercise } from '@hangboard/core';
import { buildExercise, buildPlan, buildSession } from '@hangboard/core/testing';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { TestServices } from '../../../test/create-test-services';
import { advanceTime, press, renderApp, restartApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';
import type { Settings } from '../settings/settings';

function findGripId(number: number, side: string) {
  const grips = findBuiltInBoard(INITIAL_BOARD_ID)?.grips;
  return grips?.find((grip) => grip.number === number && grip.side === side)?.id;
}

async function openForm(overrides: Partial<Exercise> = {}, settings: Partial<Settings> = {}) {
  const plan = buildPlan({ sessions: [buildSession({ exercises: [buildExercise(overrides)] })] });
  const services = await renderApp({
    url: `/plan-editor/${plan.id}`,
    records: { plans: [plan] },
    settings: { weightUnit: 'kg', ...settings },
  });
  await press(/3 sets of 6/);
  return services;
}

async function saveExercise({ database }: TestServices) {
  await press('Save exercise');
  await press('Save plan');
  const [plan] = await listRecords(database, 'plans');
  return plan.sessions[0].exercises[0];
}

describe('grips', () => {
  it('acceptance 3: a built-in board has no drawn numbers over its image', async () => {
    await openForm();
    await press(/^Grip 10, left/);
    const boardImage = within(screen.getByRole('img', { name: /Beastmaker 1000/ }));
    const options = { includeHiddenElements: true };
    expect(boardImage.queryAllByTestId('grip-marker', options)).toEqual([]);
    expect(boardImage.queryAllByText(/\d/, options)).toEqual([]);
  });

  it('selects a matching pair with one tap', async () => {
    const services = await openForm();
    await press(/^Grip 10, left/);
    expect(await saveExercise(services)).toMatchObject({
      leftGripId: findGripId(10, 'left'),
      rightGripId: findGripId(10, 'right'),
    });
  });

  it('changes the grip of one hand', async () => {
    const services = await openForm();
    await press(/^Grip 10, left/);
    await press(/^Right hand/, 'checkbox');
    await press(/^Grip 6, right/);
    expect(await saveExercise(services)).toMatchObject({
      leftGripId: findGripId(10, 'left'),
      rightGripId: findGripId(6, 'right'),
    });
  });

  it('stores one grip for a one-arm exercise', async () => {
    const services = await openForm();
    await press(/^Grip 10, left/);
    await press('Right', 'radio');
    expect(await saveExercise(services)).toMatchObject({
      handMode: 'right',
      leftGripId: null,
      rightGripId: findGripId(10, 'right'),
    });
  });

  it('clears the chosen grips', async () => {
    const services = await openForm({ leftGripId: findGripId(10, 'left') });
    await press('Clear grips');
    expect(await saveExercise(services)).toMatchObject({ leftGripId: null, rightGripId: null });
  });

  it('warns about a one-arm hang without assistance', async () => {
    await openForm();
    await press('Left', 'radio');
    expect(screen.getByText(/^One arm takes your whole weight/)).toBeOnTheScreen();
  });

  it('clears the grip position with a second tap', async () => {
    const services = await openForm({ gripPosition: 'halfCrimp' });
    await press('Half crimp', 'radio');
    expect((await saveExercise(services)).gripPosition).toBeUndefined();
  });
});

describe('limits', () => {
  it('acceptance 10: hangSec 0 blocks saving with a field error', async () => {
    await openForm();
    await typeText('Hang', '0');
    await press('Save exercise');
    expect(screen.getByText('Enter 1 to 120 seconds')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save exercise' })).toBeOnTheScreen();
  });

  it('keeps what was typed', async () => {
    await openForm();
    await typeText('Reps', '31');
    await press('Save exercise');
    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('31');
  });

  it('states the weight limits in pounds', async () => {
    await openForm({}, { weightUnit: 'lb' });
    await typeText('Added weight', '300');
    expect(screen.getByText('Enter -110 to 220 lb')).toBeOnTheScreen();
  });
});

describe('values', () => {
  it('updates the session time while typing', async () => {
    await openForm({}, { leadInSec: 10 });
    await typeText('Sets', '1');
    expect(screen.getByText('Session time 1:07')).toBeOnTheScreen();
  });

  it('stores pounds as unrounded kilograms', async () => {
    const services = await openForm({}, { weightUnit: 'lb' });
    await typeText('Added weight', '12,5');
    expect((await saveExercise(services)).addedKg).toBe(convertToKg(12.5, 'lb'));
  });

  it('preselects a half crimp for a percentage of the maximum', async () => {
    const services = await openForm({ gripPosition: undefined });
    await press('% of max', 'radio');
    expect((await saveExercise(services)).gripPosition).toBe('halfCrimp');
  });

  it('replaces a percentage with a weight', async () => {
    const services = await openForm({ loadPercent: 80 });
    await press('Weight', 'radio');
    expect((await saveExercise(services)).loadPercent).toBeUndefined();
  });

  it('stores alternating lifts to failure as a percentage of the maximum', async () => {
    const services = await openForm();
    await press('Alternate', 'radio');
    await press('No-hang lift', 'radio');
    await press('% of max', 'radio');
    fireEvent(screen.getByLabelText('To failure'), 'valueChange', true);
    expect(await saveExercise(services)).toMatchObject({
      handMode: 'alternating',
      movement: 'lift',
      loadPercent: 80,
      isToFailure: true,
    });
  });

  it('asks before it discards changes', async () => {
    await openForm();
    await press('Increase Reps');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('unsaved values', () => {
  async function editHangTime() {
    const services = await openForm();
    await typeText('Hang', '12');
    await advanceTime(500);
    return services;
  }

  it('survive termination', async () => {
    await restartApp(await editHangTime(), '/plans');
    await press('Continue editing');
    expect(screen.getByText(/3 sets of 6 × 12 s/)).toBeOnTheScreen();
  });

  it('leave no draft after a discard', async () => {
    const services = await editHangTime();
    await press('Close');
    await press('Discard');
    await restartApp(services, '/plans');
    expect(screen.queryByText('Unsaved draft')).toBeNull();
  });

  it('leave no draft after they are reverted', async () => {
    const services = await editHangTime();
    await typeText('Hang', '7');
    await advanceTime(500);
    await restartApp(services, '/plans');
    expect(screen.queryByText('Unsaved draft')).toBeNull();
  });
});
