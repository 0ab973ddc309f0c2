import { buildCheckIns, buildTrainHabit } from '@hangboard/core/testing';
import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

// A browser cannot draw the native widgets. These show the app's preview of the same state.
const STATES = [
  { name: 'widget', text: 'Check in: Train', seed: { sampleData: 'month' } },
  {
    name: 'widget-checked-in',
    text: 'Checked in: Train',
    seed: { sampleData: 'month', records: { checkIns: buildCheckIns(['2027-01-15']) } },
  },
  { name: 'widget-no-plan', text: 'No plan yet', seed: {} },
  {
    name: 'widget-no-habit',
    text: 'Add a habit',
    seed: { records: { habits: [buildTrainHabit({ deleted: true })] } },
  },
];

for (const { name, text, seed } of STATES) {
  test(name, async ({ page }) => {
    await openApp(page, { path: '/widget', tier: 'yearly', ...seed });
    await expect(page.getByRole('img', { name: text })).toBeVisible();
    await captureScreen(page, name);
  });
}
