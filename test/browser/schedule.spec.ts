import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { addRanger, addShift } from './support/steps';

const HOLD_MS = 600;

async function getCentre(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function dragBetween(app, fromName, toName, holdMs) {
  const { mouse } = app.page;
  const target = await getCentre(app.getControl(toName));
  await mouse.move(...(await getCentre(app.getControl(fromName))));
  await mouse.down();
  await app.page.waitForTimeout(holdMs);
  await mouse.move(...target, { steps: 12 });
  await mouse.up();
}

test.beforeEach(async ({ app }) => {
  await addRanger(app, 'Kilo 1');
  await addRanger(app, 'Tango 2');
  await addShift(app, 'Kilo 1', '9 Jan');
  await app.expectText('8 h');
});

test('holding and dragging moves a shift to another day and ranger', async ({
  app,
}) => {
  await dragBetween(
    app,
    /^Kilo 1 · Tomorrow/,
    'New shift: Tango 2, 6 Jan',
    HOLD_MS,
  );

  await expect(
    app.getControl('Tango 2 · Wed 6 Jan, 06:00 – 14:00'),
  ).toBeVisible();
});

test('swiping left shows the next week', async ({ app }) => {
  await dragBetween(
    app,
    'New shift: Tango 2, 9 Jan',
    'New shift: Tango 2, 5 Jan',
    0,
  );

  await app.expectText('11 Jan – 17 Jan 2027');
});

test('an overlap is refused with the clashing shift named', async ({ app }) => {
  await app.tapButtons('New shift: Kilo 1, 8 Jan', /^Start, day/);
  await app.tapInDialog('9 Jan 2027');
  await app.tapControl('Save shift');

  await app.expectText('Overlaps a shift of Kilo 1: Tomorrow, 06:00 – 14:00');
});

test('an overnight shift is drawn on both of its days', async ({ app }) => {
  await app.tapButtons(/^Kilo 1 · Tomorrow/, /^End, day/);
  await app.tapInDialog('10 Jan 2027');
  await app.tapControl('Save shift');

  await expect(app.getControl(/^Kilo 1 · Tomorrow/)).toHaveCount(2);
});

test('a repeated shift lists its clashes and leaves them out', async ({
  app,
}) => {
  await app.tapButtons('Repeat a shift', /^Rangers:/);
  await app.tapInDialog('Select all');
  await app.tapInDialog('Done (2)');
  await app.tapControl('Sat', 'checkbox');
  await app.tapControl('Save shifts');
  await expect(app.dialog).toContainText('Kilo 1: Tomorrow, 06:00 – 14:00');

  await app.tapInDialog('Add the other 11');
  await expect(app.getText('48 h')).toHaveCount(2);
});

test('a ranger sees only their own shifts', async ({ app }) => {
  await app.switchToRanger('Kilo 1');
  await app.openFromHub('Team', 'Schedule');

  await app.expectText('Tomorrow, 06:00 – 14:00');
  await expect(app.getText('Tango 2')).toHaveCount(0);
});
