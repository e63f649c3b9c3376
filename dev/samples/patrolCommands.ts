import { toFenceValues } from '../../src/rules/fences';
import * as fences from '../../src/services/fences/commands';
import * as incidents from '../../src/services/incidents/commands';
import { createId } from '../../src/utils/ids';
import {
  defineSample,
  defineSampleOnRecord,
  saveSample,
} from './CommandSample';

const saveFence = defineSample(fences.saveFence, () => ({
  ...toFenceValues(null),
  name: 'North Ridge',
  lengthKm: '2',
}));

const saveInspection = defineSample(fences.saveInspection, ({ ids }) => ({
  id: createId(),
  fenceId: ids.fenceId,
  status: 'damaged' as const,
  voltageKv: '6.5',
  note: 'Two posts leaning.',
  createsIncident: false,
  repairAssigneeId: null,
}));

const saveIncident = defineSample(incidents.saveIncident, ({ ids, now }) => ({
  id: createId(),
  type: 'death' as const,
  severity: 'high' as const,
  occurredAt: now,
  location: 'East Dam',
  elephantId: ids.adultId,
  fenceId: null,
  description: 'Vultures led the patrol to a carcass.',
  photoUris: [],
}));

const saveCarcass = defineSample(incidents.saveCarcass, async (reserve) => ({
  incidentId: (await saveSample(reserve, saveIncident)).id,
  elephantId: null,
  foundOn: reserve.today,
  location: 'East Dam',
  sex: 'M' as const,
  ageClass: 'adult' as const,
  decay: 'recent' as const,
  deathType: 'natural' as const,
  cause: 'Old age',
  ivory: 'recovered' as const,
}));

export const PATROL_COMMAND_SAMPLES = {
  saveFence,
  deleteFence: defineSampleOnRecord(fences.deleteFence, saveFence),
  saveInspection,
  deleteInspection: defineSampleOnRecord(
    fences.deleteInspection,
    saveInspection,
  ),
  saveIncident,
  setIncidentStatus: defineSample(
    incidents.setIncidentStatus,
    async (reserve) => {
      const { id } = await saveSample(reserve, saveIncident);
      return { id, status: 'investigating' as const };
    },
  ),
  deleteIncident: defineSampleOnRecord(incidents.deleteIncident, saveIncident),
  saveCarcass,
  deleteCarcass: defineSample(incidents.deleteCarcass, async (reserve) => {
    const { incidentId } = await saveSample(reserve, saveCarcass);
    const carcass = await reserve.runRepoJob((repo) =>
      repo.carcasses.findByIncident(incidentId),
    );
    if (!carcass) {
      throw new Error(`No carcass was saved for incidentId=${incidentId}`);
    }
    return { id: carcass.id };
  }),
};
