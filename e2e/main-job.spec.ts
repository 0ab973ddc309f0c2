import { expect, test } from '@playwright/test';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Replaces the browser's voice, which headless Chromium lacks, with a recorder. */
function recordSpeech() {
  window.spokenTexts = [];
  speechSynthesis.speak = (utterance) => {
    window.spokenTexts.push(utterance.text);
    utterance.dispatchEvent(new Event('end'));
  };
}

async function chooseBoard(page) {
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Choose my board');
  await page.getByRole('radio', { name: /Beastmaker 2000/ }).click();
  await pressButton(page, 'Continue');
}

async function buildPlan(page) {
  await pressButton(page, 'Create');
  await page.getByLabel('Plan name').fill('Short hangs');
  await page.getByRole('button', { name: 'Add exercise' }).first().click();
  await page.getByRole('button', { name: /^Grip 6, left/ }).click({ force: true });
  for (const [label, value] of Object.entries({ Hang: '5', Rest: '3', Reps: '2', Sets: '1' })) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await pressButton(page, 'Save exercise');
  await pressButton(page, 'Save plan');
}

test('a climber builds a plan, hangs to the cues and finds the workout after a reload', async ({
  page,
}) => {
  await page.addInitScript(recordSpeech);
  await page.clock.install({ time: '2027-01-11T17:00:00Z' });
  await page.goto('/');
  await chooseBoard(page);
  await buildPlan(page);
  await pressButton(page, 'Use training days');

  await page
    .getByRole('button', { name: /^Start/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.runFor(24_000);
  const spokenTexts = await page.evaluate(() => window.spokenTexts);
  expect(spokenTexts.filter((text) => !/^\d$/.test(text))).toEqual([
    'Get ready',
    'Hang',
    'Rest',
    'Hang',
    'Set done',
  ]);

  await page.getByRole('radio', { name: /^3, / }).click();
  await page.getByLabel('Note').fill('Felt solid');
  await pressButton(page, 'Save workout');
  await expect(page.getByRole('heading', { name: 'First workout' })).toBeVisible();

  await page.reload();
  await pressButton(page, 'Nice');
  await expect(page.getByRole('heading', { name: 'Done today' })).toBeVisible();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('button', { name: /2 of 2 reps/ }).click();
  await expect(page.getByText('Felt solid')).toBeVisible();
  await expect(page.getByText(/Beastmaker 2000/).last()).toBeVisible();
});
