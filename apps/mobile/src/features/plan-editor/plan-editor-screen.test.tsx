import { ACTIVE_PLAN_RECORD_ID, type Plan } from '@hangboard/core';
import { buildExercise, buildPlan, buildSession, buildWorkout } from '@hangboard/core/testing';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { TestServices } from '../../../test/create-test-services';
import {
  advanceTime,
  flushUpdates,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/render-app';
import { findRecord, listRecords, saveRecord } from '../../database/record-store';
import { readDraft } from './draft-store';

const exercises = [buildExercise({ hangSec: 7, addedKg: 5 }), buildExercise({ hangSec: 10 })];
const plan = buildPlan({
  weeks: 2,
  sessions: [buildSession({ exercises }), buildSession({ week: 2, title: 'Max hangs' })],
});

function openEditor(records = {}) {
  return renderApp({ url: `/plan-editor/${plan.id}`, records: { plans: [plan], ...records } });
}

async function saveAndRead({ database }: TestServices) {
  await press('Save plan');
  return (await findRecord(database, 'plans', plan.id)) as Plan;
}

async function listPlanNames({ database }: TestServices) {
  return (await listRecords(database, 'plans')).map(({ name }) => name).sort();
}

async function createPlan() {
  const services = await renderApp({ url: '/plans' });
  await press('Create');
  await press('Add exercise');
  await press('Save exercise');
  return services;
}

describe('a new plan', () => {
  it('is stored only on Save', async () => {
    const services = await createPlan();
    await advanceTime(1_000);
    expect(await listPlanNames(services)).toEqual([]);
  });

  it('becomes active when it is the first', async () => {
    const { database } = await createPlan();
    await press('Save plan');
    const [storedPlan] = await listRecords(database, 'plans');
    expect(await findRecord(database, 'activePlan', ACTIVE_PLAN_RECORD_ID)).toMatchObject({
      activePlanId: storedPlan.id,
    });
    expect(screen).toHavePathname(`/plans/${storedPlan.id}`);
  });

  it('repeats its first week in the empty weeks with one tap', async () => {
    const { database } = await createPlan();
    await press('Repeat week 1 there');
    await press('Save plan');
    const [{ sessions }] = await listRecords(database, 'plans');
    expect(sessions.map((session) => session.exercises.length)).toEqual([1, 0, 1, 0, 1, 0, 1, 0]);
  });
});

describe('editing', () => {
  it('blocks Save without a name', async () => {
    const services = await openEditor();
    await typeText('Plan name', '  ');
    expect((await saveAndRead(services)).name).toBe('Winter strength');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('reorders exercises', async () => {
    const services = await openEditor();
    await press('Options for exercise 2');
    await press('Move up');
    expect((await saveAndRead(services)).sessions[0].exercises).toMatchObject([
      { hangSec: 10 },
      { hangSec: 7 },
    ]);
  });

  it('undoes a deletion', async () => {
    await openEditor();
    await press('Options for Repeaters');
    await press('Delete session');
    await press('Undo');
    expect(screen.getByText('Repeaters')).toBeOnTheScreen();
  });

  it('copies a week with a step in weight', async () => {
    const services = await openEditor();
    await press('Copy week');
    await press('Week 2', 'checkbox');
    await typeText('Weight step', '2,5');
    await press('Copy to 1 week');
    expect((await saveAndRead(services)).sessions[1].exercises).toMatchObject([
      { addedKg: 7.5 },
      { addedKg: 2.5 },
    ]);
  });

  it('adds a ready-made workout with grips of the board', async () => {
    const services = await openEditor();
    await press('Add workout');
    await press(/^7-53/);
    await press('Add to session');
    expect((await saveAndRead(services)).sessions[0].exercises.at(-1)?.leftGripId).toEqual(
      expect.any(String),
    );
  });
});

describe('reducing weeks', () => {
  async function reduceWeeks() {
    await press(/^Length/);
    await press('Decrease Weeks');
    await press('Apply');
  }

  it('asks before it removes sessions', async () => {
    await openEditor();
    await reduceWeeks();
    expect(screen.getByText('Remove 1 session?')).toBeOnTheScreen();
  });

  it('archives the removed session and keeps its log', async () => {
    const workout = buildWorkout({ planId: plan.id, sessionId: plan.sessions[1].id });
    const services = await openEditor({ workouts: [workout] });
    await reduceWeeks();
    await press('Remove');
    expect((await saveAndRead(services)).archivedSessions).toEqual([plan.sessions[1]]);
    expect(await listRecords(services.database, 'workouts')).toEqual([workout]);
  });
});

describe('an unsaved draft', () => {
  it('survives termination', async () => {
    const services = await openEditor();
    await typeText('Plan name', 'Spring strength');
    await advanceTime(500);
    await restartApp(services, '/plans');
    await press('Continue editing');
    expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Spring strength');
  });

  it('is written at once when the app leaves the foreground', async () => {
    const { appState, database } = await openEditor();
    await typeText('Plan name', 'Spring strength');
    act(() => appState.setForeground(false));
    await flushUpdates();
    expect((await readDraft(database, plan.id))?.plan.name).toBe('Spring strength');
  });

  it('does not outlive Save', async () => {
    const services = await openEditor();
    await typeText('Plan name', 'Spring strength');
    await press('Save plan');
    await advanceTime(1_000);
    expect(await readDraft(services.database, plan.id)).toBeNull();
  });

  it('is deleted by a confirmed discard', async () => {
    const { database } = await renderApp({ url: `/plans/${plan.id}`, records: { plans: [plan] } });
    await press('Edit plan');
    await typeText('Plan name', 'Spring strength');
    await advanceTime(500);
    await press('Close');
    await press('Discard');
    expect(await readDraft(database, plan.id)).toBeNull();
    expect(screen).toHavePathname(`/plans/${plan.id}`);
  });

  it('stays in the editor when saving fails', async () => {
    const services = await openEditor();
    await typeText('Plan name', 'Spring strength');
    services.connection.failStatements(/insert into "records"/);
    await press('Save plan');
    await press('OK');
    services.connection.failStatements(null);
    expect((await saveAndRead(services)).name).toBe('Spring strength');
  });

  it('is saved once by a double tap', async () => {
    const services = await createPlan();
    const saveButton = screen.getByRole('button', { name: 'Save plan' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(screen.queryByText(/changed while you were editing/)).toBeNull();
    expect(await listPlanNames(services)).toEqual(['My plan']);
  });
});

describe('a plan that changed while its draft was open', () => {
  it.each([
    ['Keep both versions', ['Mine', 'Theirs']],
    ['Replace it with mine', ['Mine']],
    ['Keep editing', ['Theirs']],
  ])('asks, and "%s" leaves %j', async (choice, expectedNames) => {
    const services = await openEditor();
    await typeText('Plan name', 'Mine');
    await act(() =>
      services.database.write((transaction) =>
        saveRecord(transaction, 'plans', { ...plan, name: 'Theirs' }),
      ),
    );
    await press('Save plan');
    await press(choice);
    expect(await listPlanNames(services)).toEqual(expectedNames);
  });
});
