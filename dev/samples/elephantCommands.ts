import { toElephantValues } from '../../src/rules/elephants';
import { buildImportRequest } from '../../src/rules/import/request';
import * as elephants from '../../src/services/elephants/commands';
import { importRows } from '../../src/services/import/commands';
import * as medical from '../../src/services/medical/commands';
import * as sightings from '../../src/services/sightings/commands';
import { createId } from '../../src/utils/ids';
import {
  defineSample,
  defineSampleOnRecord,
  saveSample,
} from './CommandSample';

const saveElephant = defineSample(elephants.saveElephant, ({ ids }) => ({
  ...toElephantValues(null),
  name: 'Tembeli',
  idTag: createId(),
  birthYear: '2010',
  herd: ids.herd,
  seekCode: 'B10T11E7080-3040X00S000',
}));

const saveMedicalRecord = defineSample(
  medical.saveMedicalRecord,
  ({ ids, now }) => ({
    id: createId(),
    elephantId: ids.calfId,
    date: now,
    type: 'checkup' as const,
    statusAfter: 'monitor' as const,
    weightKg: '900',
    bodyCondition: 3,
    findings: 'Thorn wound on the left forefoot.',
    treatment: 'Cleaned and dressed.',
    vetName: 'Mobile vet unit',
    medicines: [{ itemId: ids.medicineId, qty: '0.01' }],
  }),
);

const saveSighting = defineSample(sightings.saveSighting, ({ ids, now }) => ({
  id: createId(),
  elephantIds: [ids.adultId],
  at: now,
  location: 'East Dam',
  note: '',
}));

export const ELEPHANT_COMMAND_SAMPLES = {
  saveElephant,
  markElephantDeceased: defineSample(
    elephants.markElephantDeceased,
    async (reserve) => {
      const { id } = await saveSample(reserve, saveElephant);
      return { id, deceasedOn: reserve.today };
    },
  ),
  deleteElephant: defineSampleOnRecord(elephants.deleteElephant, saveElephant),
  importRows: defineSample(importRows, () => ({
    request: buildImportRequest(
      {
        name: '',
        rows: [
          ['Tag', 'Name'],
          [createId(), 'Tembeli'],
        ],
      },
      'elephants',
    ),
  })),
  saveMedicalRecord,
  deleteMedicalRecord: defineSample(
    medical.deleteMedicalRecord,
    async (reserve) => {
      const { id } = await reserve.saveCommand(medical.saveMedicalRecord, {
        ...(await saveMedicalRecord.prepareInput(reserve)),
        medicines: [],
      });
      return { id };
    },
  ),
  saveSighting,
  deleteSighting: defineSampleOnRecord(sightings.deleteSighting, saveSighting),
};
