import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { startIncident } from './support/steps';

test('a round of 30 calves, all as planned, takes 3 taps', async ({
  fullApp: app,
}) => {
  await app.tapButtons(/feedings due/, /^09:00 0 of 30/, 'Mark all fed');

  await app.expectText('30 of 30 logged');
  expect(app.tapCount).toBeLessThanOrEqual(3);
});

test('a round with three exceptions takes at most 10 taps', async ({
  fullApp: app,
}) => {
  await app.tapButtons(
    /feedings due/,
    /^09:00 0 of 30/,
    /^Amaroo/,
    '½ eaten',
    /^Ashaka/,
    'Skip',
    /^Bondela/,
    'Diarrhoea',
    /^Mark all fed/,
  );

  await app.expectText('30 of 30 logged');
  await expect(app.getControl(/^Amaroo .* ½ eaten/)).toBeVisible();
  await expect(app.getControl(/^Ashaka .* Skipped/)).toBeVisible();
  await expect(app.getControl(/^Bondela .* Diarrhoea/)).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(10);
});

test('an incident with type, severity and a recent place takes 5 taps', async ({
  fullApp: app,
}) => {
  await startIncident(app);
  await app.tapControl('High', 'radio');
  const location = await app
    .getControl('Recent places', 'group')
    .getByRole('button')
    .first()
    .textContent();
  await app.tapButtons(location, 'Save incident');

  await expect(app.getControl('Mark resolved')).toBeVisible();
  await app.expectText(new RegExp(`^${location}$`));
  expect(app.tapCount).toBeLessThanOrEqual(5);
});

test('a fence round of 24 sections, all ok, takes at most 28 taps', async ({
  fullApp: app,
}) => {
  await app.tapButtons(/Fences not OK/, 'Start round');
  for (let position = 1; position <= 24; position += 1) {
    await app.expectText(`Section ${position} of 24`);
    await app.tapControl('OK');
  }

  await app.expectText('24 sections inspected');
  expect(app.tapCount).toBeLessThanOrEqual(28);
  await app.tapControl('Home');
  await app.expectText('All sections are OK');
});

test('a breach with its incident and repair task takes at most 10 taps', async ({
  fullApp: app,
}) => {
  await app.tapButtons(/Fences not OK/, / km · Today/, 'Log inspection');
  await app.tapControl('Breached', 'radio');
  await app.tapControl('Also report an incident', 'checkbox');
  await app.pickRecord('Repair task for', 'Bravo 2');
  await app.tapControl('Save inspection');
  expect(app.tapCount).toBeLessThanOrEqual(10);

  await app.openFromHub('Patrol', 'Incidents');
  await expect(app.getControl(/^Fence breach Today, 09:0/)).toBeVisible();
  await app.tapButtons('Home', /^Search/);
  await app.fillFields({ 'Search everything': 'repair' });
  await expect(app.getControl(/^Repair .* Bravo 2/)).toBeVisible();
});

test("last week's roster is copied for 40 rangers in 5 taps", async ({
  fullApp: app,
}) => {
  await app.tapButtons('Team', /^Schedule/, 'Next week', 'Copy last week');
  await app.tapInDialog('Copy shifts');

  await app.expectText('200 shifts added');
  expect(app.tapCount).toBeLessThanOrEqual(5);
});
