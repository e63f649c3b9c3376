import fs from 'node:fs';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { ForbiddenError } from '../../src/rules/permissions';
import { addDraftPhoto } from '../../src/services/drafts/commands';
import { createExport } from '../../src/services/export/createExport';
import { createRecoveryCode } from '../../src/services/reserve/commands';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { toInstant } from '../../src/utils/dates';
import { addFedElephant, markDone, toOccurrenceKey } from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import {
  addAdjustment,
  addCarcass,
  addCourse,
  addDraft,
  addElephant,
  addFence,
  addIncident,
  addInspection,
  addItem,
  addMedicalRecord,
  addMedicine,
  addShift,
  addSighting,
  addStaff,
  addTask,
} from '../support/records';
import { MANAGER, TestReserve } from '../support/TestReserve';

const ENTITY_FILES = [
  'alerts',
  'carcasses',
  'doses',
  'elephants',
  'feeding_logs',
  'feeding_schedules',
  'fence_inspections',
  'fence_sections',
  'incidents',
  'inventory_items',
  'medical_records',
  'medicine_uses',
  'reserve',
  'shifts',
  'sightings',
  'staff',
  'stock_movements',
  'tasks',
  'treatment_courses',
].map((name) => `${name}.csv`);

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

/** The text of each file in the ZIP, by file name. */
async function exportTexts(period = null) {
  const { path } = await createExport(
    reserve.services,
    VERIFIED_MANAGER,
    period,
  );
  const zip = await JSZip.loadAsync(fs.readFileSync(path), {
    checkCRC32: true,
  });
  const texts = {};
  for (const file of Object.values(zip.files)) {
    texts[file.name] = (await file.async('nodebuffer')).toString('utf8');
  }
  return texts;
}

function parseCsv(text) {
  return Papa.parse(text, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

async function exportRows(entity, period) {
  return parseCsv((await exportTexts(period))[`${entity}.csv`]);
}

async function addOneOfEachEntity() {
  const {
    elephant: { id: elephantId },
  } = await addFedElephant(reserve);
  const { id: itemId } = await addMedicine(reserve);
  const { id: staffId } = await addStaff(reserve);
  await addMedicalRecord(reserve, {
    elephantId,
    medicines: [{ itemId, qty: '1' }],
  });
  await addCourse(reserve, { elephantId, itemId });
  await addSighting(reserve, { elephantIds: [elephantId] });
  await addShift(reserve, { staffId });
  await addTask(reserve, { assigneeId: staffId });
  await addInspection(reserve, {
    fenceId: (await addFence(reserve)).id,
    status: 'breached',
  });
  await addCarcass(reserve, {
    incidentId: (await addIncident(reserve, { type: 'death' })).id,
  });
}

async function listFilesWithRows(period) {
  const texts = await exportTexts(period);
  return ENTITY_FILES.filter((name) => parseCsv(texts[name]).length > 0);
}

describe('the archive', () => {
  test('has one CSV per entity, each with a BOM and headers even when empty', async () => {
    const expectedText = expect.stringMatching(/^\ufeffid,\w+/);

    expect(await exportTexts()).toEqual(
      Object.fromEntries(ENTITY_FILES.map((name) => [name, expectedText])),
    );
  });

  test('holds no secret', async () => {
    await reserve.saveCommand(
      createRecoveryCode,
      {},
      { actor: VERIFIED_MANAGER },
    );
    const [secrets] = reserve.selectRows(
      'SELECT pinHash, pinSalt, recoveryHash, recoverySalt FROM reserve',
    );

    const text = Object.values(await exportTexts()).join();

    expect(
      Object.entries(secrets)
        .flat()
        .filter((secret) => text.includes(secret)),
    ).toEqual([]);
  });

  test('holds no photo bytes', async () => {
    const photoUri = await reserve.saveCommand(addDraftPhoto, {
      draftId: (await addDraft(reserve)).id,
      dataUri: 'data:image/jpeg;base64,UEhPVE8',
    });
    await addIncident(reserve, { photoUris: [photoUri] });

    expect(Object.values(await exportTexts()).join()).not.toContain('UEhPVE8');
  });

  test('needs the PIN again', async () => {
    await expect(createExport(reserve.services, MANAGER, null)).rejects.toThrow(
      ForbiddenError,
    );
  });
});

describe('values', () => {
  test('names stand beside ids, with quantities in units and local times', async () => {
    const { elephant, schedule } = await addFedElephant(reserve, {
      qty: '2,5',
    });
    await markDone(reserve, toOccurrenceKey(schedule));

    expect(await exportRows('feeding_logs')).toMatchObject([
      {
        elephantId: elephant.id,
        elephantName: 'Tembeli',
        itemName: 'Hay',
        qty: '2.5',
        unit: 'kg',
        dueAt: '2027-01-04 07:00:00',
        skipped: 'no',
        byName: 'Manager',
      },
    ]);
  });

  test('a negative number stays a number', async () => {
    await addAdjustment(reserve, {
      itemId: (await addItem(reserve)).id,
      qty: '4',
    });

    expect(await exportRows('stock_movements')).toMatchObject([
      { delta: '100' },
      { delta: '-4', balance: '96' },
    ]);
  });

  test('0 differs from blank', async () => {
    const { id: fenceId } = await addFence(reserve);
    await addInspection(reserve, { fenceId, voltageKv: '0' });
    await addInspection(reserve, { fenceId });

    expect(await exportRows('fence_inspections')).toMatchObject([
      { voltageKv: '0' },
      { voltageKv: '' },
    ]);
  });

  test.each(['=1+1', '+1', '-4', '@SUM(A1)', '=1+1\nsecond line'])(
    'the name %j stays text wherever it appears',
    async (name) => {
      await addIncident(reserve, {
        elephantId: (await addElephant(reserve, { name })).id,
        description: name,
      });

      expect(await exportRows('incidents')).toMatchObject([
        { elephantName: `'${name}`, description: `'${name}` },
      ]);
    },
  );

  test('quotes, commas, line breaks and other scripts are kept', async () => {
    const description = 'Said "go", then\r\nleft;\nслон 大象 فيل \\n';
    await addIncident(reserve, { description });

    expect(await exportRows('incidents')).toMatchObject([{ description }]);
  });

  test('emoji are kept across chunk boundaries', async () => {
    const descriptions = Array.from(
      { length: 520 },
      (_, index) => `${index}${'🐘'.repeat(400 + index)}`,
    );
    for (const description of descriptions) {
      await addIncident(reserve, { description });
    }

    const rows = await exportRows('incidents');

    expect(rows.map(({ description }) => description)).toEqual(descriptions);
  });
});

describe('the period', () => {
  test.each([null, { from: START_DATE, to: START_DATE }])(
    '%j includes today’s records of every entity',
    async (period) => {
      await addOneOfEachEntity();

      expect(await listFilesWithRows(period)).toEqual(ENTITY_FILES);
    },
  );

  test('limits events, and not the records that they refer to', async () => {
    await addOneOfEachEntity();

    expect(
      await listFilesWithRows({ from: '2026-12-01', to: '2027-01-03' }),
    ).toEqual([
      'elephants.csv',
      'feeding_schedules.csv',
      'fence_sections.csv',
      'inventory_items.csv',
      'reserve.csv',
      'staff.csv',
      'treatment_courses.csv',
    ]);
  });

  test.each(['Asia/Colombo', 'Europe/Berlin'])(
    'is whole local days in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      for (const dateTime of [
        '2026-10-24 23:59',
        '2026-10-25 00:00',
        '2026-10-25 23:59',
        '2026-10-26 00:00',
      ]) {
        await addIncident(reserve, {
          occurredAt: toInstant(...dateTime.split(' ')),
        });
      }

      expect(
        await exportRows('incidents', { from: '2026-10-25', to: '2026-10-25' }),
      ).toMatchObject([
        { occurredAt: '2026-10-25 00:00:00' },
        { occurredAt: '2026-10-25 23:59:00' },
      ]);
    },
  );
});
