import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  addCourse,
  addElephant,
  addFence,
  addHaySchedule,
  addItem,
  addRanger,
  addShift,
  addTask,
  openProfile,
  startIncident,
} from './support/steps';

async function editRecord(app, openControl, fields, saveLabel) {
  await app.tapControl(openControl);
  await app.fillFields(fields);
  await app.tapControl(saveLabel);
  await expect(app.getControl(saveLabel)).toBeHidden();
}

async function deleteRecord(app, emptyText) {
  await app.tapControl('Delete');
  await app.tapInDialog('Delete');
  await app.expectText(emptyText);
}

test.describe('check 9: create, edit and delete succeed offline', () => {
  test.beforeEach(async ({ app, context }) => {
    await app.page.evaluate(() => document.fonts.ready);
    await context.setOffline(true);
  });

  test('elephant', async ({ app }) => {
    await addElephant(app);
    await app.tapControl(/^Tembeli/);
    await editRecord(
      app,
      'Edit',
      { Notes: 'Calm with keepers' },
      'Save elephant',
    );
    await app.expectText('Calm with keepers');
    await deleteRecord(app, 'No elephants yet');
  });

  test('medical record', async ({ app }) => {
    await addElephant(app);
    await openProfile(app, 'Tembeli', 'Health');
    await app.tapButtons('Add medical record', 'Save record', /^Checkup/);
    await editRecord(app, 'Edit', { Weight: '410' }, 'Save record');
    await app.expectText('410 kg');
    await deleteRecord(app, 'No medical records yet');
  });

  test('sighting', async ({ app }) => {
    await addElephant(app);
    await app.tapButtons(/^Tembeli/, 'Add sighting', 'Save sighting');
    await editRecord(
      app,
      /^Today, 06:/,
      { Location: 'East Dam' },
      'Save sighting',
    );
    await app.tapControl(/East Dam/);
    await deleteRecord(app, 'No sightings yet');
  });

  test('feeding schedule', async ({ app }) => {
    await addHaySchedule(app);
    await editRecord(app, /^Hay 4 kg/, { Quantity: '3' }, 'Save schedule');
    await app.tapControl(/^Hay 3 kg/);
    await deleteRecord(app, 'No feeding schedules yet');
  });

  test('treatment course', async ({ app }) => {
    await addCourse(app);
    await editRecord(app, /^Amoxicillin 15 ml/, { Dose: '20' }, 'Save course');
    await app.tapControl(/^Amoxicillin 20 ml/);
    await deleteRecord(app, 'Current status');
    await expect(app.getText('Amoxicillin')).toHaveCount(0);
  });

  test('item and stock', async ({ app }) => {
    await addItem(app);
    await app.tapControl(/^Hay/);
    await editRecord(app, 'Edit', { Name: 'Lucerne' }, 'Save item');
    await editRecord(
      app,
      'Adjust stock',
      { Quantity: '2,5' },
      'Save adjustment',
    );
    await app.expectText('Lucerne');
    await app.expectText('Balance 7.5 kg');
    await deleteRecord(app, 'No stock yet');
  });

  test('staff member', async ({ app }) => {
    await addRanger(app);
    await app.tapControl(/^Kilo 1/);
    await editRecord(app, 'Edit', { 'Call sign': 'K9' }, 'Save staff');
    await app.expectText('Ranger · K9');
    await deleteRecord(app, 'No staff yet');
  });

  test('task', async ({ app }) => {
    await addRanger(app);
    await addTask(app);
    await app.tapControl(/^Sweep for snares/);
    await editRecord(
      app,
      'Edit',
      { Description: 'Along the river' },
      'Save task',
    );
    await app.expectText('Along the river');
    await deleteRecord(app, 'No open tasks');
  });

  test('shift', async ({ app }) => {
    await addRanger(app);
    await addShift(app, 'Kilo 1', '9 Jan');
    await editRecord(
      app,
      /^Kilo 1 · Tomorrow/,
      { Area: 'Main Gate' },
      'Save shift',
    );
    await app.tapControl(/Main Gate/);
    await deleteRecord(app, '0 h');
  });

  test('incident and carcass record', async ({ app }) => {
    await startIncident(app, 'Death');
    await app.tapButtons('Save incident', 'Add carcass record');
    await app.tapControl('Fresh', 'radio');
    await app.tapControl('Save record');
    await editRecord(
      app,
      'Edit carcass record',
      { 'Cause of death': 'Drought' },
      'Save record',
    );
    await editRecord(app, 'Edit', { Location: 'Salt Pan' }, 'Save incident');
    await app.expectText('Drought');
    await app.expectText('Salt Pan');
    await app.tapControl('Edit carcass record');
    await deleteRecord(app, 'Add carcass record');
    await deleteRecord(app, 'Nothing open');
  });

  test('fence section and inspection', async ({ app }) => {
    await addFence(app);
    await app.tapButtons(/^North Ridge/, 'Log inspection', 'Save inspection');
    await editRecord(app, 'Edit', { Length: '3' }, 'Save section');
    await editRecord(app, /^Today, 06:/, { Voltage: '7.2' }, 'Save inspection');
    await app.expectText('3 km');
    await app.tapControl(/^Today.* 7.2 kV/);
    await deleteRecord(app, 'Never inspected');
    await deleteRecord(app, 'No fence sections yet');
  });
});
