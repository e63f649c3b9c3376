import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { buildWorkbook } from '../import/buildWorkbook';
import { test } from './support/fixtures';
import { addElephant } from './support/steps';

function buildFile(content, name = 'list.csv') {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
}

async function chooseFromSettings(app, file) {
  await app.tapButtons('Home', 'Settings', /^Import a spreadsheet/);
  await app.chooseFile('Choose file', file);
}

test('a list of tags is imported in four taps from the Dashboard', async ({
  app,
}) => {
  app.tapCount = 0;

  await app.tapButtons(/^0 elephants/, 'Import a spreadsheet');
  await app.chooseFile(
    'Choose file',
    buildFile('individual_id,sex,park_id\n007,F,North\n0F08,M,North\n'),
  );
  await app.expectText('Name is filled in from ID tag in 2 rows.');
  await app.tapControl('Import 2');

  await expect(app.getControl(/^007 /)).toBeVisible();
  expect(app.tapCount).toBe(4);
});

test('a refused row shows its row, column and reason', async ({ app }) => {
  await chooseFromSettings(app, buildFile('Tag,YOB\nE-01,1985\nE-02,1850\n'));

  await expect(app.getControl('Refused: 1', 'group')).toBeVisible();
  await app.expectText('Row 3 · YOB');
  await app.expectText('Must be between 1940 and 2027');
});

test('an existing elephant is updated only by choice', async ({ app }) => {
  await addElephant(app);
  await chooseFromSettings(app, buildFile('Tag,Family\nE-01,River\n'));
  await expect(app.getControl('Nothing to import')).toBeDisabled();

  await app.tapControl(/^Update 1 existing record/, 'checkbox');
  await app.tapControl('Import 1');

  await expect(app.getControl(/^Tembeli .*River/)).toBeVisible();
});

test('an ambiguous date is asked about before the preview', async ({ app }) => {
  await chooseFromSettings(
    app,
    buildFile('Item,Unit,Expiry\nSaline,l,03/04/2027\n'),
  );
  await app.expectText('What does “03/04/2027” mean in this file?');

  await app.tapControl('4 Mar 2027', 'radio');

  await app.expectText('Expiry date: 4 Mar 2027');
});

test('a missing column can be matched by hand', async ({ app }) => {
  await chooseFromSettings(app, buildFile('Olifant,Sex\nAmaroo,F\n'));
  await app.expectText('No “Name” or “ID tag” column was found');

  await app.tapControl('Olifant: Not used');
  await app.tapInDialog('Name', 'radio');
  await app.tapControl('Import 1');

  await expect(app.getControl(/^Amaroo /)).toBeVisible();
});

test('unused columns can be kept in notes', async ({ app }) => {
  await chooseFromSettings(app, buildFile('Tag,Park\nE-01,North\n'));

  await app.tapControl('Keep unused columns in notes', 'checkbox');
  await app.tapButtons('Import 1', /^E-01 /);

  await app.expectText('Park: North');
});

test('the detected list can be changed', async ({ app }) => {
  await chooseFromSettings(app, buildFile('Name\nKilo 1\n'));

  await app.tapControl('Staff', 'radio');
  await app.tapControl('Import 1');

  await expect(app.getControl(/^Kilo 1 .*Ranger/)).toBeVisible();
});

test('another sheet of a workbook can be chosen', async ({ app }) => {
  const workbook = buildWorkbook({
    Herd: [
      ['Name', 'Tag', 'Sex'],
      ['Amaroo', 'E-01', 'F'],
    ],
    Boundary: [
      ['Section', 'Length (m)'],
      ['North gate', 2500],
    ],
  });
  await chooseFromSettings(app, buildFile(workbook, 'reserve.xlsx'));

  await app.pickRecord('Sheet', 'Boundary');
  await expect(app.getControl('Fences', 'radio')).toBeChecked();
  await app.tapControl('Import 1');

  await expect(app.getControl(/^North gate .*2\.5 km/)).toBeVisible();
});

test('a file that is not UTF-8 says how to save it', async ({ app }) => {
  await chooseFromSettings(
    app,
    buildFile(Buffer.from('Name\nZoë\n', 'latin1')),
  );

  await app.expectText('Save it as CSV UTF-8 or XLSX');
});

test('a template can be saved', async ({ app, page }) => {
  await app.tapButtons('Settings', /^Import a spreadsheet/, /^Staff template/);
  const download = page.waitForEvent('download');

  await app.tapInDialog('Save to file');

  expect(readFileSync(await (await download).path(), 'utf8')).toBe(
    '\ufeffName,Role,Call sign,Active\r\n',
  );
});
