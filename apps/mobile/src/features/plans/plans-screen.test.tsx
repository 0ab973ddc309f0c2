import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import { createDeterministicId } from '@hangboard/core';
import { buildExercise, buildPlan, buildSession, buildWorkout } from '@hangboard/core/testing';
import { screen } from 'expo-router/testing-library';

import type { TestServices } from '../../../test/create-test-services';
import { press, renderApp, typeText } from '../../../test/render-app';
import { listRecords } from '../../database/record-store';
import { readActiveSchedule } from '../schedule/schedule-queries';
import { activatePlan } from '../schedule/schedule-repository';

const TODAY = '2027-01-11';
const edgeId = findBuiltInBoard(INITIAL_BOARD_ID)?.grips.find((grip) => grip.depthMm === 20)?.id;
const plan = buildPlan({
  sessionsPerWeek: 2,
  sessions: [
    buildSession({ exercises: [buildExercise({ leftGripId: edgeId, rightGripId: edgeId })] }),
    buildSession({ title: 'Max hangs' }),
  ],
});

function openActivePlan(url: string) {
  return renderApp({
    url,
    tier: 'yearly',
    records: { plans: [plan] },
    prepare: ({ database }) =>
      database.write((transaction) => activatePlan(transaction, { planId: plan.id, today: TODAY })),
  });
}

async function choosePlanAction(action: string, records = {}) {
  const services = await renderApp({ url: '/plans', records: { plans: [plan], ...records } });
  await press('Options for Winter strength');
  await press(action);
  return services;
}

async function listUpcoming({ database }: TestServices) {
  const active = await readActiveSchedule(database, TODAY);
  return active?.upcomingSessions.map(({ session, date }) => [session.title, date]);
}

describe('Plans tab', () => {
  it('acceptance 1: a fresh install shows the empty message with Create and Generate', async () => {
    await renderApp({ url: '/plans' });
    expect(screen.getByText('Create or generate your first plan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
  });

  it('sets a plan active from today', async () => {
    expect(await listUpcoming(await choosePlanAction('Set active'))).toEqual([
      ['Repeaters', TODAY],
      ['Max hangs', '2027-01-14'],
    ]);
  });

  it('lists a duplicate under a new name', async () => {
    await choosePlanAction('Duplicate');
    expect(screen.getByText('Winter strength (2)')).toBeOnTheScreen();
  });

  it('keeps a plan when its deletion is cancelled', async () => {
    const { database } = await choosePlanAction('Delete');
    await press('Cancel');
    expect(await listRecords(database, 'plans')).toEqual([plan]);
  });

  it('deletes a plan and keeps its workouts', async () => {
    const workouts = [buildWorkout({ planId: plan.id, sessionId: plan.sessions[0].id })];
    const { database } = await choosePlanAction('Delete', { workouts });
    await press('Delete plan');
    expect(await listRecords(database, 'plans')).toEqual([]);
    expect(await listRecords(database, 'workouts')).toEqual(workouts);
  });

  it('keeps a plan whose deletion fails', async () => {
    const { connection } = await choosePlanAction('Delete');
    connection.failStatements(/insert into "outbox"/);
    await press('Delete plan');
    await press('OK');
    expect(screen.getByText('Winter strength')).toBeOnTheScreen();
  });

  it('moves a plan to another board after a review', async () => {
    const boardId = createDeterministicId('board', 'beastmaker-2000');
    const { database } = await choosePlanAction('Change board');
    await typeText('Search boards', 'Beastmaker 2000');
    await press(/^Beastmaker 2000/, 'radio');
    await press('Use this board');
    const [storedPlan] = await listRecords(database, 'plans');
    expect(storedPlan.boardId).toBe(boardId);
    expect(findBuiltInBoard(boardId)?.grips.map(({ id }) => id)).toContain(
      storedPlan.sessions[0].exercises[0].leftGripId,
    );
  });
});

describe('plan details', () => {
  it('changes the training days and the start date', async () => {
    const services = await openActivePlan(`/plans/${plan.id}`);
    await press(/Training days/);
    await press('Saturday', 'checkbox');
    await press('Start a day later');
    await press('Save schedule');
    expect(await listUpcoming(services)).toEqual([
      ['Repeaters', '2027-01-14'],
      ['Max hangs', '2027-01-16'],
    ]);
  });

  it('keeps the chosen days when saving the schedule fails', async () => {
    const { connection } = await openActivePlan(`/plans/${plan.id}`);
    await press(/Training days/);
    await press('Saturday', 'checkbox');
    connection.failStatements(/insert into "records"/);
    await press('Save schedule');
    await press('OK');
    expect(screen.getByRole('checkbox', { name: 'Saturday' })).toBeChecked();
  });

  it('requires a training day', async () => {
    await openActivePlan(`/plans/${plan.id}`);
    await press(/Training days/);
    await press('Monday', 'checkbox');
    await press('Thursday', 'checkbox');
    await press('Save schedule');
    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('starts a session out of order', async () => {
    await openActivePlan(`/plans/${plan.id}`);
    await press(/^Max hangs/);
    await press('Start session');
    expect(screen).toHavePathname('/workout');
  });

  it('puts a skipped session back', async () => {
    const services = await openActivePlan(`/plans/${plan.id}/sessions/${plan.sessions[0].id}`);
    await press('Skip this session');
    await press('Put back in the plan');
    expect(await listUpcoming(services)).toHaveLength(2);
  });

  it('shows the plan for a link to a removed session', async () => {
    await openActivePlan(`/plans/${plan.id}/sessions/${buildSession().id}`);
    expect(screen).toHavePathname(`/plans/${plan.id}`);
  });
});
