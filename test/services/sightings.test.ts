import {
  findElephant,
  listElephantsByLastContact,
} from '../../src/services/elephants/queries';
import { deleteIncident } from '../../src/services/incidents/commands';
import { deleteMedicalRecord } from '../../src/services/medical/commands';
import { deleteSighting } from '../../src/services/sightings/commands';
import { listSightings } from '../../src/services/sightings/queries';
import { toInstant } from '../../src/utils/dates';
import {
  addFedElephant,
  markDone,
  markSkipped,
  toOccurrenceKey,
} from '../support/care';
import { listColumn } from '../support/queries';
import {
  addElephant,
  addIncident,
  addMedicalRecord,
  addRanger,
  addSighting,
  editRecord,
} from '../support/records';
import { expectFieldErrors, TestReserve } from '../support/TestReserve';

const CHRISTMAS = '2026-12-25T09:00:00.000Z';

let reserve;
let elephant;

beforeEach(async () => {
  reserve = await TestReserve.create();
  elephant = await addElephant(reserve);
  await addSighting(reserve, { elephantIds: [elephant.id], at: CHRISTMAS });
});

async function getLastSeen() {
  return (await reserve.runQuery(findElephant, elephant.id)).lastContactAt;
}

test('a herd sighting is logged once for each elephant, with its ranger', async () => {
  const { id } = await addElephant(reserve);

  await addSighting(
    reserve,
    { elephantIds: [elephant.id, id, id] },
    { actor: await addRanger(reserve) },
  );

  expect(await reserve.listRows(listSightings, id)).toMatchObject([
    { location: 'East Dam', byName: 'Kilo 1' },
  ]);
  expect(await getLastSeen()).toBe(reserve.clock.now);
});

test.each([
  [{ elephantIds: [] }, { elephantIds: 'Choose at least one elephant' }],
  [{ at: '2027-01-05T09:00:00.000Z' }, { at: 'Cannot be in the future' }],
])('a sighting with %j is refused', async (fields, expectedErrors) => {
  await expectFieldErrors(
    addSighting(reserve, { elephantIds: [elephant.id], ...fields }),
    expectedErrors,
  );
});

describe('last seen', () => {
  test.each([
    ['a sighting', addSighting, deleteSighting],
    ['a medical record', addMedicalRecord, deleteMedicalRecord],
    ['an incident', addIncident, deleteIncident],
  ])('follows %s until it is deleted', async (_, addRecord, deleteCommand) => {
    const record = await addRecord(reserve, {
      elephantId: elephant.id,
      elephantIds: [elephant.id],
    });
    expect(await getLastSeen()).toBe(reserve.clock.now);

    await reserve.saveConfirmed(deleteCommand, record);

    expect(await getLastSeen()).toBe(CHRISTMAS);
  });

  test('follows a feeding that is done, but not one that is skipped', async () => {
    const { schedule } = await addFedElephant(reserve, {
      elephantIds: [elephant.id],
      times: ['07:00', '10:00'],
    });
    await markSkipped(reserve, toOccurrenceKey(schedule, '07:00'));
    expect(await getLastSeen()).toBe(CHRISTMAS);

    await markDone(reserve, toOccurrenceKey(schedule, '10:00'));

    expect(await getLastSeen()).toBe(reserve.clock.now);
  });

  test('follows a corrected sighting', async () => {
    const at = toInstant('2026-12-31', '12:00');

    await editRecord(
      reserve,
      await addSighting(reserve, { elephantIds: [elephant.id] }),
      { at },
    );

    expect(await getLastSeen()).toBe(at);
  });

  test('ignores an earlier sighting that is entered later', async () => {
    await addSighting(reserve, {
      elephantIds: [elephant.id],
      at: toInstant('2026-12-01'),
    });

    expect(await getLastSeen()).toBe(CHRISTMAS);
  });
});

test('"Not seen lately" lists active elephants, longest unseen first', async () => {
  const { id } = await addElephant(reserve, { name: 'Seen today' });
  await addSighting(reserve, { elephantIds: [id] });
  await addElephant(reserve, { name: 'Never seen' });
  await addElephant(reserve, { name: 'Relocated', lifeStatus: 'relocated' });

  expect(await listColumn(reserve, 'name', listElephantsByLastContact)).toEqual(
    ['Never seen', 'Tembeli', 'Seen today'],
  );
});
