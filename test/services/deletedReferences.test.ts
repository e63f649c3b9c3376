import { RecordNotFoundError } from '../../src/repo/errors';
import { deleteElephant } from '../../src/services/elephants/commands';
import { deleteFence } from '../../src/services/fences/commands';
import { deleteItem } from '../../src/services/inventory/commands';
import { deleteStaff } from '../../src/services/staff/commands';
import {
  addElephant,
  addFence,
  addIncident,
  addItem,
  addMedicalRecord,
  addSighting,
  addStaff,
  addTask,
  editRecord,
} from '../support/records';
import { expectFieldErrors, TestReserve } from '../support/TestReserve';

const ELEPHANT_DELETED =
  'An elephant chosen here has been deleted. Choose again.';

let reserve;
let elephant;

beforeEach(async () => {
  reserve = await TestReserve.create();
  elephant = await addElephant(reserve);
  await reserve.saveConfirmed(deleteElephant, elephant);
});

test.each([
  ['person', addStaff, deleteStaff],
  ['item', addItem, deleteItem],
  ['fence section', addFence, deleteFence],
])(
  'saving the form of a deleted %s reports that it no longer exists',
  async (_, addRecord, deleteCommand) => {
    const record = await addRecord(reserve);
    await reserve.saveConfirmed(deleteCommand, record);

    await expect(
      editRecord(reserve, record, { name: 'Renamed' }),
    ).rejects.toThrow(RecordNotFoundError);
  },
);

test.each([
  [
    'an incident',
    'elephantId',
    (id) => addIncident(reserve, { elephantId: id }),
  ],
  [
    'a task',
    'elephantId',
    async (id) =>
      addTask(reserve, {
        elephantId: id,
        assigneeId: (await addStaff(reserve)).id,
      }),
  ],
  [
    'a sighting',
    'elephantIds',
    (id) => addSighting(reserve, { elephantIds: [id] }),
  ],
  ['a calf', 'motherId', (id) => addElephant(reserve, { motherId: id })],
])(
  '%s that names a deleted elephant shows an error at %s',
  async (_, field, addLinkedRecord) => {
    await expectFieldErrors(addLinkedRecord(elephant.id), {
      [field]: ELEPHANT_DELETED,
    });
  },
);

test('a medical record for a deleted elephant reports that it no longer exists', async () => {
  await expect(
    addMedicalRecord(reserve, { elephantId: elephant.id }),
  ).rejects.toThrow(RecordNotFoundError);
});
