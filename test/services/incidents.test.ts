import { setIncidentStatus } from '../../src/services/incidents/commands';
import {
  findIncident,
  listIncidents,
  listRecentLocations,
} from '../../src/services/incidents/queries';
import { HOUR_MS, MINUTE_MS, toInstant } from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import { listColumn } from '../support/queries';
import {
  addElephant,
  addFence,
  addIncident,
  addRanger,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  TestReserve,
} from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

function setStatus({ id }, status, actor) {
  return reserve.saveCommand(setIncidentStatus, { id, status }, { actor });
}

test('a new incident is open, and names its reporter and links', async () => {
  const links = {
    elephantId: (await addElephant(reserve)).id,
    fenceId: (await addFence(reserve)).id,
  };
  await addIncident(reserve, links, { actor: await addRanger(reserve) });
  await addIncident(reserve);

  expect(
    await reserve.listRows(listIncidents, { elephantId: links.elephantId }),
  ).toMatchObject([
    {
      status: 'open',
      reporterName: 'Kilo 1',
      elephantName: 'Tembeli',
      fenceName: 'North Ridge',
    },
  ]);
});

test.each([
  [{ type: null }, { type: 'Choose what happened' }],
  [
    { occurredAt: '2027-01-04T03:01:00.000Z' },
    { occurredAt: 'Cannot be in the future' },
  ],
])('an incident with %j is refused', async (fields, expectedErrors) => {
  await expectFieldErrors(addIncident(reserve, fields), expectedErrors);
});

describe('a ranger', () => {
  test('starts an investigation, which still counts as open', async () => {
    await setStatus(
      await addIncident(reserve),
      'investigating',
      await addRanger(reserve),
    );

    expect(
      await listColumn(reserve, 'status', listIncidents, { isOpen: true }),
    ).toEqual(['investigating']);
  });

  test.each([
    ['open', 'resolved'],
    ['investigating', 'resolved'],
    ['investigating', 'open'],
    ['resolved', 'investigating'],
  ])('cannot move an incident from %s to %s', async (fromStatus, toStatus) => {
    const incident = await addIncident(reserve);
    await setStatus(incident, fromStatus);

    await expectForbidden(
      setStatus(incident, toStatus, await addRanger(reserve)),
    );
  });

  test('cannot edit an incident', async () => {
    await expectForbidden(
      editRecord(
        reserve,
        await addIncident(reserve),
        { severity: 'high' },
        { actor: await addRanger(reserve) },
      ),
    );
  });
});

describe('a resolved incident', () => {
  let incident;

  beforeEach(async () => {
    incident = await addIncident(reserve);
    await setStatus(incident, 'resolved');
    reserve.clock.advance(HOUR_MS);
  });

  test('keeps its status and time of resolution through an edit', async () => {
    await editRecord(reserve, incident, { description: 'Snare removed' });

    expect(await reserve.runQuery(findIncident, incident.id)).toMatchObject({
      status: 'resolved',
      resolvedAt: toInstant(START_DATE, '06:00'),
    });
  });

  test('loses its time of resolution when reopened', async () => {
    await setStatus(incident, 'open');

    expect(
      (await reserve.runQuery(findIncident, incident.id)).resolvedAt,
    ).toBeNull();
  });
});

test('recent locations are distinct and newest first', async () => {
  for (const location of ['East Dam', 'North Gate', '', 'East Dam']) {
    reserve.clock.advance(MINUTE_MS);
    await addIncident(reserve, { location });
  }

  expect(await reserve.runQuery(listRecentLocations)).toEqual([
    'East Dam',
    'North Gate',
  ]);
});
