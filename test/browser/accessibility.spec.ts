import { expect } from '@playwright/test';
import axe from 'axe-core';
import { ROUTE_PATHS } from '../../dev/routePaths';
import { test } from './support/fixtures';

const MIN_TOUCH_SIZE = 48;
const SETTLE_MS = 500;

/** Tabs, folded fields and dialogs, which are not routes of their own. */
const STATE_PATHS = {
  FeedingTab: [...ROUTE_PATHS.ElephantProfile, 'Feeding'],
  HealthTab: [...ROUTE_PATHS.ElephantProfile, 'Health'],
  Shortlist: [
    ...ROUTE_PATHS.Identify,
    'Right ear, 8 o’clock',
    'Age and other marks',
  ],
  OrderList: [...ROUTE_PATHS.StockOutlook, 'Order list'],
  FieldErrors: [...ROUTE_PATHS.ElephantForm, 'More', 'Save elephant'],
  FilterDialog: [...ROUTE_PATHS.Elephants, 'Health: All'],
  DeleteDialog: [...ROUTE_PATHS.ElephantProfile, 'Delete'],
  PinDialog: [...ROUTE_PATHS.Settings, 'Erase all data'],
  DateDialog: [...ROUTE_PATHS.ShiftForm, /^Start, day/],
  TimeDialog: [...ROUTE_PATHS.ShiftForm, /^Start, time/],
  RecordDialog: [...ROUTE_PATHS.ShiftPatternForm, /^Rangers:/],
};

async function listProblems(minSize) {
  const { violations } = await window.axe.run();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const smallTargets = [
    ...document.querySelectorAll(
      'button, input, textarea, [role=radio], [role=checkbox], [role=tab]',
    ),
  ]
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
    )
    .map((target) => `small target: ${target.ariaLabel ?? target.textContent}`);
  return [...seriousViolations, ...smallTargets];
}

async function auditScreen({ page }, name) {
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(axe.source);
  expect
    .soft(await page.evaluate(listProblems, MIN_TOUCH_SIZE), name)
    .toEqual([]);
}

async function returnToDashboard(app) {
  if (await app.dialog.isVisible()) {
    await app.tapInDialog('Close');
  }
  while (!(await app.getControl('Home').isVisible())) {
    await app.tapControl('Back');
  }
  await app.tapControl('Home');
}

async function auditPaths(app, paths) {
  for (const [name, path] of Object.entries(paths)) {
    for (const controlName of path) {
      await app
        .getControl(controlName)
        .or(app.getControl(controlName, 'tab'))
        .first()
        .click();
    }
    await auditScreen(app, name);
    await returnToDashboard(app);
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`no serious violation or small target in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    test.setTimeout(600_000);

    test('on any route', ({ fullApp }) => auditPaths(fullApp, ROUTE_PATHS));

    test('in any tab or dialog', ({ fullApp }) =>
      auditPaths(fullApp, STATE_PATHS));

    test('before a reserve is open', async ({
      freshApp: app,
      page,
      fullBackupPath,
    }) => {
      await app.openAt('10:00');
      await app.expectText('Welcome to Tuskline');
      await auditScreen(app, 'FirstRun');

      await app.restoreOnNewPhone(fullBackupPath);
      await auditScreen(app, 'PinSetup');

      await page.evaluate(() =>
        localStorage.removeItem('tuskline/keystore/key'),
      );
      await page.reload();
      await app.expectText('The records did not open');
      await auditScreen(app, 'Recovery');
    });
  });
}
