import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { test } from './support/fixtures';
import {
  addElephant,
  addFence,
  addHaySchedule,
  addRanger,
  addTask,
  openProfile,
  startIncident,
} from './support/steps';

test('check 1: a fresh install shows zeros, a prompt and no sample records', async ({
  app,
}) => {
  for (const label of [
    'elephants',
    'Healthy',
    'Monitor',
    'Sick',
    'Injured',
    'Critical',
    'feedings due',
    'Open incidents',
    'Fences not OK',
    'Low stock',
    'My open tasks',
  ]) {
    await expect(app.getControl(new RegExp(`^0 ${label}`))).toBeVisible();
  }
  await app.expectText('No elephants yet – add one');
  await app.expectText('No stock yet');
  await app.openFromHub('Team', 'Staff');
  await app.expectText('No staff yet');
});

test('check 2: a second elephant with the same ID tag is refused', async ({
  app,
}) => {
  await addElephant(app, 'Tembeli', 'E-01');
  await addElephant(app, 'Nalumbe', 'E-01');

  await app.expectText('ID tag already used');
  await expect(app.getField('Name')).toHaveValue('Nalumbe');
});

test('check 3: a critical medical record shows on the profile and raises one alert', async ({
  app,
}) => {
  await addElephant(app);
  await openProfile(app, 'Tembeli', 'Health');
  await app.tapControl('Add medical record');
  await app.tapControl('Critical', 'radio');
  await app.tapControl('Save record');
  await app.tapControl('Overview', 'tab');
  await app.expectText(/^Critical$/);

  await app.tapControl(/^Alerts, unread: 1\./);
  await expect(app.getControl(/^Critical health Tembeli/)).toHaveCount(1);
});

test('check 4: a feeding marked done takes stock from 5 kg to 1 kg and raises a low-stock alert', async ({
  app,
}) => {
  await addHaySchedule(app);
  await app.tapButtons(
    'Home',
    /^1 feeding due/,
    /^07:00/,
    'Mark done: Tembeli',
    /^Alerts, unread: 1\./,
    /^Low stock Hay/,
  );

  await app.expectText(/^1 kg$/);
});

test('check 5: a missed feeding raises one alert at 08:01, however often the app opens', async ({
  app,
}) => {
  await addHaySchedule(app);
  for (const time of ['08:01', '08:02']) {
    await app.reopenAt(time);
    await app.tapControl(/^Alerts, unread: 1\./);
    await expect(app.getControl(/^Overdue feeding Tembeli/)).toHaveCount(1);
  }
});

test('check 6: a ranger is not offered delete', async ({ app }) => {
  await addElephant(app);
  await addRanger(app);
  await openProfile(app, 'Tembeli');
  await expect(app.getControl('Delete')).toBeVisible();

  await app.switchToRanger('Kilo 1');
  await openProfile(app, 'Tembeli');
  await app.expectText('Last seen');
  await expect(app.getControl('Delete')).toHaveCount(0);
});

test('check 7: a breached inspection shows in the list and raises a fence alert', async ({
  app,
}) => {
  await addFence(app);
  await app.tapButtons(
    /^North Ridge 2.5 km · Never inspected OK/,
    'Log inspection',
  );
  await app.tapControl('Breached', 'radio');
  await app.tapControl('Save inspection');
  await app.openFromHub('Patrol', 'Fences');
  await expect(app.getControl(/^North Ridge .* Breached/)).toBeVisible();

  await app.tapControl(/^Alerts, unread: 1\./);
  await expect(app.getControl(/^Fence breached North Ridge/)).toBeVisible();
});

test('check 8: deleting a ranger with an open task is blocked until it is reassigned', async ({
  app,
}) => {
  await addRanger(app, 'Kilo 1');
  await addRanger(app, 'Tango 2');
  await addTask(app, 'Kilo 1');
  await app.openFromHub('Team', 'Staff');
  await app.tapButtons(/^Kilo 1/, 'Delete');
  await expect(app.dialog).toContainText(
    'Kilo 1 has 1 open task, which must be reassigned',
  );

  await app.tapInDialog('Reassign to Tango 2');
  await app.tapInDialog('Delete');
  await app.openFromHub('Team', 'Tasks');
  await expect(app.getControl(/^Sweep for snares .* Tango 2/)).toBeVisible();
});

test('check 10: 30 days of data are charted, and export as one CSV per entity', async ({
  fullApp: app,
}) => {
  await app.tapControl('Reports');
  for (const title of [
    'Health status',
    'Incidents by type and severity',
    'Feedings completed versus due',
    'Task completion rate',
    'Stock consumption',
  ]) {
    await expect(
      app.getControl(new RegExp(`^${title}: `), 'img').first(),
    ).toBeVisible();
  }
  const feedingSummary = await app
    .getControl(/^Feedings completed/, 'img')
    .getAttribute('aria-label');

  await app.tapControl('Export');
  const zip = await JSZip.loadAsync(
    readFileSync(await app.downloadFile('Share')),
    { checkCRC32: true },
  );
  const readRows = async (name) =>
    Papa.parse(await zip.file(`${name}.csv`).async('string'), {
      header: true,
      skipEmptyLines: true,
    }).data;
  const feedings = await readRows('feeding_logs');

  expect(Object.keys(zip.files).sort()).toEqual(
    [
      'alerts',
      'carcasses',
      'doses',
      'elephants',
      'feeding_logs',
      'feeding_schedules',
      'fence_inspections',
      'fence_sections',
      'incidents',
      'inventory_items',
      'medical_records',
      'medicine_uses',
      'reserve',
      'shifts',
      'sightings',
      'staff',
      'stock_movements',
      'tasks',
      'treatment_courses',
    ].map((name) => `${name}.csv`),
  );
  expect(await readRows('elephants')).toHaveLength(42);
  expect(feedings).toHaveLength(30 * 8 * 30);
  expect(feedings).toContainEqual(
    expect.objectContaining({
      elephantName: 'Amaroo',
      itemName: 'Milk formula, newborn',
      qty: '1.5',
      unit: 'L',
      dueAt: '2027-01-08 06:00:00',
    }),
  );
  expect(feedingSummary).toContain(
    `Done ${feedings.filter(({ doneAt }) => doneAt).length},`,
  );
});

test('check 11: with the camera denied, an incident saves without a photo after a notice', async ({
  app,
  context,
}) => {
  // Granting no permission denies them all.
  await context.grantPermissions([]);
  await startIncident(app);
  await app.tapControl('Camera');
  await app.expectText('Photos are unavailable');

  await app.tapControl('Save incident');
  await expect(app.getControl('Mark resolved')).toBeVisible();
  await expect(app.getControl('View photo')).toHaveCount(0);
});

test('check 12: five wrong PINs disable PIN entry for 60 seconds', async ({
  app,
  page,
}) => {
  await app.tapButtons(/^Who's On/, /^Manager Needs the PIN/);
  for (const triesLeft of [4, 3, 2, 1]) {
    await app.enterPin('9999');
    await app.expectText(`Wrong PIN. ${triesLeft} tr`);
  }
  await app.enterPin('9999');
  await app.expectText('Too many wrong entries');

  await page.clock.fastForward(45_000);
  await expect(app.getField('PIN')).not.toBeEditable();
  await page.clock.fastForward(15_000);
  await app.enterPin();
  await app.expectText('Open incidents');
});
