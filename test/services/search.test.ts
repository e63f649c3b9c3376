import { deleteElephant } from '../../src/services/elephants/commands';
import { listElephants } from '../../src/services/elephants/queries';
import { deleteFence } from '../../src/services/fences/commands';
import { deleteIncident } from '../../src/services/incidents/commands';
import { deleteItem } from '../../src/services/inventory/commands';
import { searchRecords } from '../../src/services/reserve/queries';
import { deleteStaff } from '../../src/services/staff/commands';
import { deleteTask } from '../../src/services/tasks/commands';
import { SEARCH_KINDS } from '../../src/types/search';
import { listColumn } from '../support/queries';
import {
  addCarcass,
  addCourse,
  addElephant,
  addFence,
  addIncident,
  addMedicine,
  addRanger,
  addSighting,
  addStaff,
  addTask,
  editRecord,
} from '../support/records';
import { LOCKED_MANAGER, MANAGER, TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

async function searchTitles(text, actor = MANAGER) {
  const hits = await reserve.runQueryAs(actor, searchRecords, text, null);
  return hits.map(({ title }) => title);
}

describe('an elephant', () => {
  test.each([
    ['Zoë', 'ZOE'],
    ['Zoe', 'zoë'],
    ['Tembeli', 'mbel'],
    ['Big  Tusker', ' big tusker '],
    ["Ng'ombe", "ng'o"],
    ["Ng'ombe", 'ng’o'],
    ['The "Duke"', '"duke'],
    ['100% wild', '%'],
    ['Calf_7', '_'],
    ['Слон', 'слон'],
    ['Οδυσσέας', 'ΟΔΥΣ'],
    ['大象宝宝', '象宝'],
    ['लक्ष्मी', 'लक्ष'],
    ['พังแป้น', 'แป้น'],
    ['فيل كبير', 'كبير'],
  ])('named %j is found by %j', async (name, text) => {
    await addElephant(reserve, { name, idTag: 'E-01' });
    await addElephant(reserve, { name: 'Other', idTag: 'E-02' });

    expect(
      await listColumn(reserve, 'name', listElephants, { search: text }),
    ).toEqual([name]);
  });

  test('is found by any spelling of its ID tag', async () => {
    await addElephant(reserve, { idTag: 'E-01' });

    expect(await searchTitles('e – 0')).toEqual(['Tembeli']);
  });
});

describe('a task', () => {
  let ranger;

  beforeEach(async () => {
    ranger = await addRanger(reserve);
    await addTask(reserve, { assigneeId: ranger.id, title: 'Sweep' });
  });

  test.each([
    ['Check the east pump', 'PUM che'],
    ['Réparer la clôture', 'cloture'],
    ['Fix the gate', 'gâte'],
    ["Ranger's radio", 'ranger’s'],
    ['Cut 2" pipe', '2" pipe'],
    ['Tank at 50%', '50%'],
    ['Hay & salt', 'hay & salt'],
    ['Dart E-01', 'e-01'],
    ['Do NOT enter', 'NOT'],
    ['Проверить забор', 'ЗАБОР'],
    ['हाथी की जाँच', 'हाथी'],
  ])('titled %j is found by %j', async (title, text) => {
    await addTask(reserve, { assigneeId: ranger.id, title });

    expect(await searchTitles(text)).toEqual([title]);
  });

  test.each([
    '',
    '  ',
    '%',
    '_',
    '*',
    '"',
    "'",
    '\\',
    '(',
    '-',
    '🐘',
    'sweep OR gate',
    'sweep NOT gate',
    'NEAR(sweep)',
    'title:sweep',
    "' OR 'a'='a",
  ])('is not found by %j', async (text) => {
    expect(await searchTitles(text)).toEqual([]);
  });

  test('is found by its assignee', async () => {
    expect(await searchTitles('sweep', ranger)).toEqual(['Sweep']);
  });

  test('is hidden from other rangers and from a locked manager', async () => {
    expect(await searchTitles('sweep', await addRanger(reserve))).toEqual([]);
    expect(await searchTitles('sweep', LOCKED_MANAGER)).toEqual([]);
  });

  test('is found only by its current title', async () => {
    await editRecord(
      reserve,
      await addTask(reserve, { assigneeId: ranger.id, title: 'Pump' }),
      { title: 'Gate' },
    );

    expect([await searchTitles('pump'), await searchTitles('gate')]).toEqual([
      [],
      ['Gate'],
    ]);
  });
});

describe('with one record of each kind', () => {
  let deletions;

  beforeEach(async () => {
    const name = 'Baobab';
    const elephant = await addElephant(reserve, { name });
    const staff = await addStaff(reserve, { callSign: name });
    const item = await addMedicine(reserve, { name });
    const incident = await addIncident(reserve, {
      type: 'death',
      location: name,
    });
    await addCarcass(reserve, { incidentId: incident.id, location: name });
    await addSighting(reserve, { elephantIds: [elephant.id], note: name });
    await addCourse(reserve, { elephantId: elephant.id, itemId: item.id });
    deletions = [
      [
        deleteTask,
        await addTask(reserve, { assigneeId: staff.id, description: name }),
      ],
      [deleteFence, await addFence(reserve, { name })],
      [deleteElephant, elephant],
      [deleteStaff, staff],
      [deleteItem, item],
      [deleteIncident, incident],
    ];
  });

  test('one search finds them all', async () => {
    const hits = await reserve.runQuery(searchRecords, 'baob', null);

    expect(hits.map(({ kind }) => kind).sort()).toEqual(
      [...SEARCH_KINDS].sort(),
    );
  });

  test('none is found after deletion', async () => {
    for (const [command, record] of deletions) {
      await reserve.saveConfirmed(command, record);
    }

    expect(await searchTitles('baob')).toEqual([]);
  });
});
