import { randomUUID } from 'node:crypto';

import { buildPlan, buildWorkout } from '@hangboard/core/testing';
import { describe, expect, it } from 'vitest';

import { pullPage, putRecord, uploadBatch } from '../../test/requests';
import { createTestServer } from '../../test/test-server';

async function signIn() {
  return (await createTestServer()).signIn();
}

function editPlan(plan, name, time) {
  return { ...plan, name, updatedAt: `2027-01-05T${time}:00.000Z` };
}

function buildWorkoutUploads(count, overrides) {
  return Array.from({ length: count }, () => ({
    collection: 'workouts',
    record: buildWorkout({ exercises: [], ...overrides }),
  }));
}

async function pullAllPages(user) {
  const pages = [await pullPage(user)];
  while (pages.at(-1).hasMore) pages.push(await pullPage(user, { since: pages.at(-1).cursor }));
  return pages;
}

const listRecords = (page) => page.records.map(({ record }) => record);

describe('PUT /plans/:id and GET /plans', () => {
  it('returns the uploaded plans and nothing else', async () => {
    const user = await signIn();
    const plan = buildPlan();
    await putRecord(user, 'plans', plan);
    await putRecord(user, 'workouts', buildWorkout());

    const response = await user.request({ url: '/plans?since=' });

    expect(listRecords(response.json())).toEqual([plan]);
  });

  it('keeps the later edit when the earlier one arrives last', async () => {
    const user = await signIn();
    const plan = buildPlan();
    await putRecord(user, 'plans', editPlan(plan, 'Later', '11:00'));

    const response = await putRecord(user, 'plans', editPlan(plan, 'Earlier', '10:00'));

    expect(response.json()).toMatchObject({
      status: 'superseded',
      current: { record: { name: 'Later' } },
    });
  });

  it('keeps fields that the server does not know', async () => {
    const user = await signIn();
    const plan = buildPlan({ coach: 'Club' });
    plan.sessions[0].exercises[0].tempo = '3-1-3';

    await putRecord(user, 'plans', plan);

    expect(listRecords(await pullPage(user))).toEqual([plan]);
  });

  it('refuses a body whose id differs from the path', async () => {
    const user = await signIn();
    const request = { method: 'PUT', url: `/plans/${randomUUID()}`, body: buildPlan() };

    expect((await user.request(request)).statusCode).toBe(400);
  });
});

describe('cursor', () => {
  it('delivers an edit that is uploaded after a later one', async () => {
    const user = await signIn();
    await putRecord(user, 'plans', editPlan(buildPlan(), 'Synced at once', '11:00'));
    const { cursor } = await pullPage(user);
    const offlineEdit = editPlan(buildPlan(), 'Edited offline', '10:00');

    await putRecord(user, 'plans', offlineEdit);

    expect(listRecords(await pullPage(user, { since: cursor }))).toEqual([offlineEdit]);
  });

  it('delivers nothing new after a repeated upload', async () => {
    const user = await signIn();
    const uploads = buildWorkoutUploads(3);
    await uploadBatch(user, uploads);
    const { cursor } = await pullPage(user);

    await uploadBatch(user, uploads);

    expect((await pullPage(user, { since: cursor })).records).toEqual([]);
  });

  it('skips no record while two servers commit concurrently', async () => {
    const first = await signIn();
    const second = await (await createTestServer()).signIn(first.email);
    let isUploading = true;
    const uploads = Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        uploadBatch(index % 2 ? first : second, buildWorkoutUploads(3)),
      ),
    ).finally(() => (isUploading = false));
    const reader = await (await createTestServer()).signIn(first.email);

    const ids = [];
    let since = '';
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isUploading;
      const page = await pullPage(reader, { since });
      ids.push(...page.records.map(({ id }) => id));
      since = page.cursor;
    }
    await uploads;

    expect(ids).toHaveLength(90);
  });

  it('ends a page at 500 records', async () => {
    const user = await signIn();
    for (let batch = 0; batch < 3; batch++) await uploadBatch(user, buildWorkoutUploads(200));

    expect((await pullAllPages(user)).map((page) => page.records.length)).toEqual([500, 100]);
  });

  it('ends a page of large records early', async () => {
    const user = await signIn();
    await uploadBatch(user, buildWorkoutUploads(3, { padding: 'x'.repeat(300_000) }));

    expect((await pullAllPages(user)).map((page) => page.records.length)).toEqual([2, 1]);
  });
});

describe('conflicts', () => {
  async function uploadConflict(user, plan) {
    for (const record of [editPlan(plan, 'A', '11:00'), editPlan(plan, 'B', '10:00')]) {
      await uploadBatch(user, [{ collection: 'plans', record, baseVersion: null }]);
    }
  }

  it('delivers the losing edit as a marked copy', async () => {
    const user = await signIn();

    await uploadConflict(user, buildPlan());

    expect((await pullPage(user)).records).toMatchObject([
      { record: { name: 'A' }, isConflictCopy: false },
      { record: { name: 'B (other version)' }, isConflictCopy: true },
    ]);
  });

  it('does not restore a deleted copy when the losing upload is repeated', async () => {
    const user = await signIn();
    const plan = buildPlan();
    await uploadConflict(user, plan);
    const copy = listRecords(await pullPage(user))[1];
    await putRecord(user, 'plans', { ...editPlan(copy, copy.name, '12:00'), deleted: true });

    await uploadConflict(user, plan);

    expect(listRecords(await pullPage(user)).map(({ deleted }) => deleted)).toEqual([false, true]);
  });

  it('applies two edits of one record in one batch', async () => {
    const user = await signIn();
    const plan = buildPlan();
    const records = [editPlan(plan, 'First', '10:00'), editPlan(plan, 'Second', '11:00')];

    await uploadBatch(
      user,
      records.map((record) => ({ collection: 'plans', record })),
    );

    expect(listRecords(await pullPage(user))).toEqual([records[1]]);
  });
});

describe('checkpoint', () => {
  it('accepts the checkpoint of an earlier commit', async () => {
    const user = await signIn();
    const { checkpoint } = await uploadBatch(user, buildWorkoutUploads(1));
    await uploadBatch(user, buildWorkoutUploads(1));

    expect((await pullPage(user, { checkpoint })).records).toHaveLength(2);
  });

  it('refuses a pull with an unknown checkpoint', async () => {
    const page = await pullPage(await signIn(), { checkpoint: randomUUID() });

    expect(page.code).toBe('unknownCheckpoint');
  });

  it('refuses an upload with an unknown checkpoint', async () => {
    const result = await uploadBatch(await signIn(), [], { checkpoint: randomUUID() });

    expect(result.code).toBe('unknownCheckpoint');
  });
});

describe('isolation', () => {
  it('keeps the records of two accounts apart, even with the same id', async () => {
    const [owner, stranger] = [await signIn(), await signIn()];
    const plan = buildPlan();
    const strangerPlan = editPlan(plan, 'Overwritten', '10:00');
    await putRecord(owner, 'plans', plan);

    await putRecord(stranger, 'plans', strangerPlan);

    expect(listRecords(await pullPage(owner))).toEqual([plan]);
    expect(listRecords(await pullPage(stranger))).toEqual([strangerPlan]);
  });
});
