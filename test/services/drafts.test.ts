import {
  addDraftPhoto,
  discardDraft,
} from '../../src/services/drafts/commands';
import { findDraft, listMyDrafts } from '../../src/services/drafts/queries';
import { deleteElephant } from '../../src/services/elephants/commands';
import { listElephants } from '../../src/services/elephants/queries';
import { deleteIncident } from '../../src/services/incidents/commands';
import { listIncidents } from '../../src/services/incidents/queries';
import { findPhotoData } from '../../src/services/photos';
import { deleteStaff } from '../../src/services/staff/commands';
import {
  addDraft,
  addElephant,
  addIncident,
  addRanger,
  editRecord,
} from '../support/records';
import {
  getRefusal,
  LOCKED_MANAGER,
  TestReserve,
} from '../support/TestReserve';

const DATA_URI = 'data:image/jpeg;base64,UEhPVE8=';

let reserve;
let draft;

beforeEach(async () => {
  reserve = await TestReserve.create();
  draft = await addDraft(reserve);
});

function addPhoto(dataUri = DATA_URI) {
  return reserve.saveCommand(addDraftPhoto, { draftId: draft.id, dataUri });
}

function readPhoto(photoUri) {
  return reserve.runQuery(findPhotoData, photoUri);
}

describe('a draft', () => {
  test('is offered with its latest values after a restart', async () => {
    const formValues = {
      description: 'Snare "A"\nby the dam',
      elephantId: null,
      photoUris: [],
    };
    await editRecord(reserve, draft, { formValues }, { actor: LOCKED_MANAGER });

    const restarted = new TestReserve(reserve.device);
    await restarted.services.storage.open();

    expect(await restarted.runQuery(listMyDrafts)).toMatchObject([
      { formValues },
    ]);
  });

  test('is offered only to its author', async () => {
    expect(
      await reserve.runQueryAs(await addRanger(reserve), listMyDrafts),
    ).toEqual([]);
  });

  test('is removed when its author is deleted', async () => {
    const ranger = await addRanger(reserve);
    const { id } = await addDraft(reserve, {}, { actor: ranger });

    await reserve.saveConfirmed(deleteStaff, ranger);

    expect(await reserve.runQuery(findDraft, id)).toBeNull();
  });

  test('is discarded with its photos', async () => {
    const photoUri = await addPhoto();

    await reserve.saveCommand(discardDraft, draft);

    expect(await readPhoto(photoUri)).toBeNull();
  });

  test('keeps its photo when the record is refused', async () => {
    const photoUri = await addPhoto();

    await getRefusal(
      addElephant(reserve, { birthYear: '1900', photoUris: [photoUri] }),
    );

    expect(await readPhoto(photoUri)).toBe(DATA_URI);
  });

  test('takes only images as photos', async () => {
    expect((await getRefusal(addPhoto('data:text/plain,hay'))).status).toBe(
      'invalid',
    );
  });
});

describe.each([
  ['an elephant', addElephant, deleteElephant, listElephants],
  ['an incident', addIncident, deleteIncident, listIncidents],
])('the photo of %s', (_, addRecord, deleteCommand, listRecords) => {
  let photoUri;
  let record;

  beforeEach(async () => {
    photoUri = await addPhoto();
    record = await addRecord(reserve, { photoUris: [photoUri] });
  });

  test('survives the discarded draft and a later edit', async () => {
    await reserve.saveCommand(discardDraft, draft);
    await editRecord(reserve, record, {});

    expect(await readPhoto(photoUri)).toBe(DATA_URI);
  });

  test('is not loaded with the list', async () => {
    const listText = JSON.stringify(await reserve.listRows(listRecords, {}));

    expect(listText).toContain(photoUri);
    expect(listText).not.toContain(DATA_URI);
  });

  test('is removed when replaced', async () => {
    await editRecord(reserve, record, { photoUris: [await addPhoto()] });

    expect(await readPhoto(photoUri)).toBeNull();
  });

  test('is removed with its record', async () => {
    await reserve.saveConfirmed(deleteCommand, record);

    expect(await readPhoto(photoUri)).toBeNull();
  });
});
