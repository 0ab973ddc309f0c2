import { findBuiltInBoard, INITIAL_BOARD_ID } from '@hangboard/boards';
import type { CustomBoard, Grip, Plan } from '@hangboard/core';
import {
  buildExercise,
  buildGrip,
  buildPlan,
  buildSession,
  createTestId,
} from '@hangboard/core/testing';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { navigateTo } from './open-app';

function buildPlanOnGrips(boardId: string, grips: Grip[]): Plan {
  const gripIds = { leftGripId: grips[0]?.id, rightGripId: grips.at(-1)?.id };
  const sessions = [1, 2, 3].map((week) =>
    buildSession({
      week,
      title: 'Max hangs',
      exercises: [
        buildExercise({ ...gripIds, isWarmUp: true, reps: 3, sets: 2, addedKg: -15 }),
        buildExercise({ ...gripIds, gripPosition: 'halfCrimp', reps: 3, addedKg: 2.5 * week }),
      ],
    }),
  );
  return buildPlan({ boardId, weeks: 3, sessions });
}

const edgeGrips = findBuiltInBoard(INITIAL_BOARD_ID)?.grips.filter(({ number }) => number === 10);
export const BUILT_IN_BOARD_PLAN = buildPlanOnGrips(INITIAL_BOARD_ID, edgeGrips ?? []);

export const PHOTOGRAPHED_BOARD: CustomBoard = {
  id: createTestId(),
  updatedAt: BUILT_IN_BOARD_PLAN.updatedAt,
  createdAt: BUILT_IN_BOARD_PLAN.createdAt,
  deleted: false,
  name: 'Garage rail',
  maker: null,
  photoFileName: `${createTestId()}.jpg`,
  aspectRatio: 2,
  grips: [buildGrip()],
};
export const PHOTOGRAPHED_BOARD_PLAN = buildPlanOnGrips(
  PHOTOGRAPHED_BOARD.id,
  PHOTOGRAPHED_BOARD.grips,
);

/** Stores a JPEG as the photo of `PHOTOGRAPHED_BOARD`, and returns its bytes. */
export async function storeBoardPhoto(page: Page): Promise<number[]> {
  const jpeg = await sharp('packages/boards/images/lattice-triple-rung.webp')
    .resize(800, 400, { fit: 'contain', background: '#8A8F94' })
    .flatten({ background: '#8A8F94' })
    .jpeg()
    .toBuffer();
  const photo = { fileName: PHOTOGRAPHED_BOARD.photoFileName, bytes: [...jpeg] };
  await page.evaluate(async ({ fileName, bytes }) => {
    const { photoStore } = await previewControls.loadServices();
    await photoStore.writePhoto(fileName, new Uint8Array(bytes));
  }, photo);
  return photo.bytes;
}

/** Shares `plan` through the screens of a signed-in page, and returns the code shown. */
export async function sharePlan(page: Page, plan: Plan): Promise<string> {
  await navigateTo(page, `/plans/${plan.id}/share`);
  await page.getByRole('button', { name: 'Create share code' }).click();
  const code = page.getByTestId('share-code');
  await expect(code).toHaveText(/^\w{4}-\w{4}$/);
  return code.innerText();
}
