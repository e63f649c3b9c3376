import { matchColumns } from '../../src/rules/import/headings';
import { IMPORT_LIST_NAMES, IMPORT_LISTS } from '../../src/rules/import/lists';
import { detectList, remapColumn } from '../../src/rules/import/request';
import { createTemplate } from '../../src/services/import/createTemplate';
import { TestReserve } from '../support/TestReserve';
import { buildRequest } from './importFile';

test.each([
  ['elephants', 'ID', 'idTag'],
  ['elephants', 'Tag no.', 'idTag'],
  ['elephants', 'Tag #', 'idTag'],
  ['elephants', 'individual_id', 'idTag'],
  ['elephants', 'individual-local-identifier', 'idTag'],
  ['elephants', 'Elephant’s name', 'name'],
  ['elephants', 'Gender', 'sex'],
  ['elephants', 'Sex (M/F)', 'sex'],
  ['elephants', 'YOB', 'birthYear'],
  ['elephants', 'D.O.B.', 'birthDate'],
  ['elephants', 'Est. age in years', 'age'],
  ['elephants', 'Family', 'herd'],
  ['elephants', 'Dam', 'motherId'],
  ['elephants', 'SEEK', 'seekCode'],
  ['elephants', 'park_id', null],
  ['elephants', 'Age class', null],
  ['elephants', 'No.', null],
  ['staff', 'CALLSIGN', 'callSign'],
  ['staff', 'ID', null],
  ['items', 'Qty on hand', 'qty'],
  ['items', 'Unit price', null],
  ['fences', 'length_m', 'lengthKm'],
])('in %s, the heading %s matches %s', (listName, heading, fieldName) => {
  expect(matchColumns([heading], IMPORT_LISTS[listName])).toEqual([fieldName]);
});

test('the more specific of two headings gets the field', () => {
  expect(matchColumns(['ID', 'Tag no.'], IMPORT_LISTS.elephants)).toEqual([
    null,
    'idTag',
  ]);
});

test.each([
  ['Name,Sex,Notes', 'elephants'],
  ['Name,Position,Status', 'staff'],
  ['ID,Name,Role', 'staff'],
  ['Item,Qty,Unit', 'items'],
  ['Code,Description,Group,Qty,Notes', 'items'],
  ['ID,Name,Length,Status,Notes', 'fences'],
])('the header %s is a list of %s', (header, listName) => {
  expect(detectList(header.split(','))).toBe(listName);
});

test('matching a field to another column frees its previous column', async () => {
  const request = await buildRequest(await TestReserve.create(), [
    'ID,Collar,Sex',
    '1,E-01,F',
  ]);

  expect(remapColumn(request, 1, 'idTag').mapping).toEqual([
    null,
    'idTag',
    'sex',
  ]);
});

test('a header of unknown headings is found under a title', async () => {
  const request = await buildRequest(await TestReserve.create(), [
    'Kudde 2027',
    '',
    'Olifant;Geslag;Jaar',
    'Amaroo;V;1985',
  ]);

  expect(request).toMatchObject({
    headerIndex: 2,
    mapping: [null, null, null],
  });
});

test.each(IMPORT_LIST_NAMES)(
  'every column of the %s template matches',
  async (listName) => {
    const reserve = await TestReserve.create();
    const { path } = await createTemplate(reserve.device.files, listName);

    const request = await buildRequest(
      reserve,
      await reserve.device.files.readBytes(path),
    );

    expect(request).toMatchObject({
      listName,
      mapping: IMPORT_LISTS[listName].templateFields,
    });
  },
);
