import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  addCourse,
  addElephant,
  openProfile,
  startIncident,
} from './support/steps';

async function editMoreFields(app, name, edit) {
  await openProfile(app, name);
  await app.tapButtons('Edit', 'More');
  await edit();
  await app.tapControl('Save elephant');
}

async function addMotherAndCalf(app) {
  await addElephant(app, 'Nalumbe', 'E-01', {
    'Birth year': '1995',
    Herd: 'River',
  });
  await addElephant(app, 'Tembeli', 'E-02', {
    'Birth year': '2025',
    Herd: 'River',
  });
  await editMoreFields(app, 'Tembeli', () =>
    app.pickRecord('Mother', 'Nalumbe'),
  );
}

test('marks recorded on the drawing put the elephant first on the shortlist', async ({
  app,
}) => {
  await addElephant(app, 'Nalumbe', 'E-01');
  await addElephant(app, 'Tembeli', 'E-02');
  await editMoreFields(app, 'Tembeli', async () => {
    await app.tapControl('Mark ears and tusks');
    for (const name of [
      'Right ear, 8 o’clock',
      'Left ear, 3 o’clock',
      'Left tusk: Unknown',
      'Use these marks',
    ]) {
      await app.tapInDialog(name);
    }
  });
  await app.expectText('___T_1E8___-3___X__S___');

  await app.openFromHub('Patrol', 'Identify');
  await app.tapControl('Right ear, 8 o’clock');

  await expect(app.getControl('1. Tembeli')).toBeVisible();
  await app.expectText('Matches: right ear tear');
});

test('a herd sighting marks its members as seen today', async ({ app }) => {
  await addElephant(app, 'Nalumbe', 'E-01', { Herd: 'River' });
  await addElephant(app, 'Tembeli', 'E-02');
  await app.openFromHub('Patrol', 'Herds');
  await app.tapButtons(/^River/, 'Log a herd sighting', 'Save sighting');
  await app.openFromHub('Patrol', 'Not seen lately');

  await expect(app.getControl(/E-0/)).toHaveText([
    /Tembeli.*Never seen/,
    /Nalumbe.*Today/,
  ]);
});

test('the family tree leads from a calf to its mother', async ({ app }) => {
  await addMotherAndCalf(app);
  await app.tapControl('Nalumbe · 32 yrs');

  await expect(app.getControl('Tembeli · 2 yrs')).toBeVisible();
});

test('a weight loss of 5% is charted and raises an alert', async ({ app }) => {
  await addElephant(app);
  await openProfile(app, 'Tembeli', 'Health');
  for (const weight of ['400', '380']) {
    await app.tapControl('Add medical record');
    await app.fillFields({ Weight: weight });
    await app.tapControl('Save record');
  }

  await expect(
    app.getControl(
      'Weight: latest 380 kg, lowest 380 kg, highest 400 kg',
      'img',
    ),
  ).toBeVisible();
  await app.expectText('Lost 5% or more of weight');
});

test('a dose of a treatment course falls due on the Dashboard and enters the register', async ({
  app,
}) => {
  await addCourse(app);
  await app.tapButtons('Home', /^1 dose due/, /^07:00/, 'Mark all given');
  await app.openFromHub('Care', 'Inventory');
  await app.tapControl(/^Amoxicillin/);

  await app.expectText('Treatment · Tembeli');
  await app.expectText('Balance 85 ml');
});

test('a death names the orphaned calf and counts towards PIKE', async ({
  app,
}) => {
  await addMotherAndCalf(app);
  await app.tapControl('Home');
  await startIncident(app, 'Death');
  await app.pickRecord('Elephant', 'Nalumbe');
  await app.tapButtons('Save incident', 'Add carcass record');
  await app.tapControl('Fresh', 'radio');
  await app.tapControl('Illegal killing', 'radio');
  await app.tapButtons('Save record', 'Mark deceased');
  await expect(app.dialog).toContainText('Tembeli, 2 yrs');
  await app.tapInDialog('Mark deceased');
  await app.tapButtons('Home', 'Reports');

  await app.expectText('1.00 (1 of 1)');
  await expect(
    app.getControl(/^Health status: .*Deceased 1/, 'img'),
  ).toBeVisible();
});
