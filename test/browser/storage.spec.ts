import { expect } from '@playwright/test';
import { createReserve } from '../../src/services/reserve/commands';
import { createBackup } from '../../src/services/storage/createBackup';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { PIN } from './support/AppDriver';
import { openNodeServices, test } from './support/fixtures';
import { addElephant, PHOTO_FILE, startIncident } from './support/steps';

const PASSPHRASE = "l'éléphant du marula";

async function downloadBackup(app) {
  await app.tapButtons('Home', 'Settings', 'Back up');
  await app.fillFields({
    Passphrase: PASSPHRASE,
    'Confirm passphrase': PASSPHRASE,
  });
  const path = await app.downloadFile('Save to file');
  await app.expectText('Last backup: Today');
  return path;
}

async function chooseBackup(app, file) {
  await app.tapButtons(
    'Home',
    'Settings',
    'Restore from a backup',
    'Choose backup file',
  );
  await app.fillFields({ PIN });
  await app.chooseFile('Unlock', file);
}

async function restoreBackup(app, path) {
  await chooseBackup(app, path);
  await app.fillFields({ Passphrase: PASSPHRASE });
  await app.tapButtons('Open backup', 'Restore this backup');
  await app.tapInDialog('Replace all data');
  await app.expectText('The backup is restored');
}

test('a record and its photo are there after a reload', async ({
  app,
  page,
}) => {
  await startIncident(app);
  await app.chooseFile('Gallery', PHOTO_FILE);
  await expect(app.getControl('View photo')).toBeVisible();
  await app.tapButtons('Save incident', 'Home');
  await page.reload();
  await app.tapButtons(/^1 Open incidents/, /^Poaching sign/);

  await expect(app.getControl('View photo').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});

test('a draft and its photo are offered after a restart', async ({
  app,
  page,
}) => {
  await startIncident(app);
  await app.fillFields({ Description: 'Three snares' });
  await app.chooseFile('Camera', PHOTO_FILE);
  await expect(app.getControl('View photo')).toBeVisible();
  await page.reload();
  await app.tapControl('Continue');

  await expect(app.getField('Description')).toHaveValue('Three snares');
  await expect(app.getControl('View photo')).toBeVisible();
});

test('a restore replaces the records made since the backup', async ({
  app,
}) => {
  await addElephant(app, 'Tembeli', 'E-01');
  const path = await downloadBackup(app);
  await addElephant(app, 'Nalumbe', 'E-02');
  await restoreBackup(app, path);
  await app.tapControl(/^1 elephant/);

  await app.expectText('Tembeli');
});

test('a backup made in the browser opens with real SQLCipher', async ({
  app,
}, testInfo) => {
  await addElephant(app);
  const path = await downloadBackup(app);
  const { storage } = await openNodeServices(testInfo.outputPath('phone'));

  expect(
    await storage.stageRestore(VERIFIED_MANAGER, {
      path,
      passphrase: PASSPHRASE,
    }),
  ).toMatchObject({
    status: 'valid',
    summary: { reserveName: 'Marula Bend', elephantCount: 1 },
  });
});

test('a backup made with real SQLCipher opens in the browser', async ({
  app,
}, testInfo) => {
  const services = await openNodeServices(testInfo.outputPath('phone'));
  await services.runner.runCommand(VERIFIED_MANAGER, createReserve, {
    name: 'Salt Pan Reserve',
    pin: '1111',
    repeatedPin: '1111',
  });
  const { path } = await createBackup(services, VERIFIED_MANAGER, PASSPHRASE);
  await restoreBackup(app, path);

  await app.expectText('Salt Pan Reserve');
});

test('a wrong passphrase says "Not a valid backup" and why', async ({
  app,
}) => {
  await chooseBackup(app, await downloadBackup(app));
  await app.fillFields({ Passphrase: 'something else' });
  await app.tapControl('Open backup');

  await app.expectText('Not a valid backup');
  await app.expectText('The passphrase is wrong');
});

test('a photo is refused as a backup without asking for a passphrase', async ({
  app,
}) => {
  await chooseBackup(app, PHOTO_FILE);

  await app.expectText('Not a valid backup');
  await expect(app.getField('Passphrase')).toHaveCount(0);
});

test('erasing needs the typed name, and leads back to first run for good', async ({
  app,
  page,
}) => {
  await app.tapButtons('Settings', 'Erase all data');
  await app.enterPin();
  await expect(app.getControl('Erase everything')).toBeDisabled();
  await expect(app.dialog).toContainText('No backup has been made yet');
  await app.fillFields({ 'Type “Marula Bend” to confirm': 'Marula Bend' });
  await app.tapInDialog('Erase everything');
  await app.expectText('Welcome to Tuskline');

  await page.reload();
  await app.expectText('Welcome to Tuskline');
});

test('a lost key leads to the recovery screen, from which a backup restores', async ({
  app,
  page,
}) => {
  await addElephant(app);
  const path = await downloadBackup(app);
  await page.evaluate(() => localStorage.removeItem('tuskline/keystore/key'));
  await page.reload();
  await app.tapControl('Set aside and restore');
  await app.chooseFile('Choose backup file', path);
  await app.fillFields({ Passphrase: PASSPHRASE });
  await app.tapButtons('Open backup', 'Restore this backup');
  await app.completePinSetup();

  await app.expectText('1 elephant');
});

test('the recovery code resets a forgotten PIN', async ({ app }) => {
  await app.tapControl('Make a recovery code');
  await app.enterPin();
  const code = await app.dialog.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await app.tapInDialog('I have written it down');
  await app.tapButtons(/^Who's On/, /^Manager Needs/, 'Forgot the PIN?');
  await app.fillFields({
    'Recovery code': code.toLowerCase(),
    'New PIN': '777777',
    'Confirm PIN': '777777',
  });
  await app.tapInDialog('Reset PIN');
  await app.tapControl('Make a recovery code');
  await app.enterPin('777777');

  await app.expectText('Write this down');
});

test('the demo has a database of its own', async ({ freshApp: app, page }) => {
  await page.goto('/?demo');
  await expect(app.getText('42 elephants')).toBeVisible({ timeout: 120_000 });

  await page.goto('/');
  await app.expectText('Welcome to Tuskline');
});
