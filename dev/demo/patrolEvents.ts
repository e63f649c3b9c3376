import { getInspectionDueAt } from '../../src/rules/fences';
import {
  saveCarcass,
  saveIncident,
  setIncidentStatus,
} from '../../src/services/incidents/commands';
import { saveSighting } from '../../src/services/sightings/commands';
import { FENCE_STATUSES, type FenceInspection } from '../../src/types/fences';
import { addMilliseconds, MINUTE_MS } from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';
import type { Simulation } from './Simulation';
import { INCIDENT_CASES, LOCATIONS } from './vocabulary';

const DAYS_BETWEEN_DEATHS = 60;

export async function simulateFenceRound(
  simulation: Simulation,
): Promise<void> {
  const { repo, random, now } = simulation;
  const inspections = simulation.fences.map((fence): FenceInspection => {
    const status = random.nextBoolean(
      simulation.remainingDays <= 1 ? 0.1 : 0.01,
    )
      ? random.pickItem(FENCE_STATUSES.slice(1))
      : 'ok';
    const voltageKv =
      status === 'ok' && random.nextBoolean(0.995)
        ? random.nextInteger(62, 84) / 10
        : random.nextInteger(0, 45) / 10;
    Object.assign(fence, {
      currentStatus: status,
      lastInspectedAt: now,
      lastVoltageKv: voltageKv,
    });
    fence.inspectionDueAt = getInspectionDueAt(fence);
    return {
      id: createId(),
      fenceId: fence.id,
      status,
      voltageKv,
      note: '',
      at: now,
      byId: simulation.pickRanger().id,
    };
  });
  await repo.fenceInspections.insertMany(inspections);
  await repo.fences.updateMany(simulation.fences);
}

async function reportCarcass(simulation: Simulation): Promise<void> {
  const { random, now, today } = simulation;
  const [incidentId, location] = [createId(), random.pickItem(LOCATIONS)];
  const isIllegal = random.nextBoolean(0.4);
  await simulation.runCommand(saveIncident, {
    id: incidentId,
    type: 'death',
    severity: 'high',
    occurredAt: now,
    location,
    elephantId: null,
    fenceId: null,
    description: 'Vultures led the patrol to a carcass.',
    photoUris: [],
  });
  await simulation.runCommand(saveCarcass, {
    incidentId,
    elephantId: null,
    foundOn: today,
    location,
    sex: 'M',
    ageClass: 'adult',
    decay: 'recent',
    deathType: isIllegal ? 'illegal' : 'natural',
    cause: isIllegal ? 'Gunshot' : 'Old age',
    ivory: isIllegal ? 'missing' : 'recovered',
  });
}

export async function simulatePatrol(simulation: Simulation): Promise<void> {
  const { repo, random, now, wildElephants } = simulation;
  const { rows: openIncidents } = await repo.incidents.listPage(
    { isOpen: true },
    { limit: 1000 },
  );
  for (const { id, status } of openIncidents.filter(() =>
    random.nextBoolean(0.35),
  )) {
    await simulation.runCommand(setIncidentStatus, {
      id,
      status: status === 'open' ? 'investigating' : 'resolved',
    });
  }
  await simulation.repeatEvent(2, () => {
    const incidentCase = random.pickItem(INCIDENT_CASES);
    const links = {
      elephantId:
        incidentCase.type === 'injury'
          ? random.pickItem(wildElephants).id
          : null,
      fenceId:
        incidentCase.type === 'fence_breach'
          ? random.pickItem(simulation.fences).id
          : null,
    };
    return simulation.runCommand(
      saveIncident,
      {
        ...incidentCase,
        ...links,
        id: createId(),
        occurredAt: addMilliseconds(
          now,
          -random.nextInteger(0, 300) * MINUTE_MS,
        ),
        location: random.pickItem(LOCATIONS),
        photoUris: [],
      },
      simulation.pickRanger(),
    );
  });
  await simulation.repeatEvent(3, () =>
    simulation.runCommand(
      saveSighting,
      {
        id: createId(),
        elephantIds: [random.pickItem(wildElephants).id],
        at: now,
        location: random.pickItem(LOCATIONS),
        note: '',
      },
      simulation.pickRanger(),
    ),
  );
  if (simulation.remainingDays % DAYS_BETWEEN_DEATHS === 1) {
    await reportCarcass(simulation);
  }
}
