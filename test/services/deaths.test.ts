import { markElephantDeceased } from '../../src/services/elephants/commands';
import { findElephant } from '../../src/services/elephants/queries';
import { deleteCarcass } from '../../src/services/incidents/commands';
import { findIncident } from '../../src/services/incidents/queries';
import { addFedElephant, listDueTimes } from '../support/care';
import {
  addCarcass,
  addElephant,
  addIncident,
  addRanger,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  getRefusal,
  TestReserve,
} from '../support/TestReserve';

let reserve;
let elephant;
let incident;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ({ elephant } = await addFedElephant(reserve));
  incident = await addIncident(reserve, { type: 'death' });
});

function recordCarcass(overrides, options) {
  return addCarcass(
    reserve,
    { incidentId: incident.id, ...overrides },
    options,
  );
}

function getIncident() {
  return reserve.runQuery(findIncident, incident.id);
}

describe('a carcass record', () => {
  test('of an unknown animal holds the MIKE fields', async () => {
    const fields = {
      foundOn: '2027-01-02',
      location: 'East Dam',
      sex: 'M',
      ageClass: 'adult',
      decay: 'recent',
      deathType: 'illegal',
      cause: 'Gunshot',
      ivory: 'missing',
    };

    await recordCarcass(fields, { actor: await addRanger(reserve) });

    expect(await getIncident()).toMatchObject({
      carcass: fields,
      elephant: null,
    });
  });

  test('of a known animal links the incident and leaves the life status', async () => {
    await recordCarcass({ elephantId: elephant.id });

    expect((await getIncident()).elephant).toMatchObject({
      id: elephant.id,
      lifeStatus: 'active',
    });
  });

  test('follows a change of the incident’s elephant', async () => {
    await recordCarcass();

    await editRecord(reserve, incident, { elephantId: elephant.id });

    expect((await getIncident()).carcass.elephantId).toBe(elephant.id);
  });

  test('is corrected by a manager only', async () => {
    const actor = await addRanger(reserve);
    const carcass = await recordCarcass({}, { actor });

    await editRecord(reserve, carcass, { cause: 'Drought' });

    await expectForbidden(
      editRecord(reserve, carcass, { cause: 'Snare' }, { actor }),
    );
    expect((await getIncident()).carcass.cause).toBe('Drought');
  });

  test('needs a death incident', async () => {
    await expectFieldErrors(
      recordCarcass({ incidentId: (await addIncident(reserve)).id }),
      { root: 'Only a death incident can have a carcass record.' },
    );
  });

  test('locks the type of its incident', async () => {
    await recordCarcass();

    await expectFieldErrors(editRecord(reserve, incident, { type: 'injury' }), {
      type: 'Delete the carcass record before changing the type',
    });
  });

  test('cannot be dated in the future', async () => {
    await expectFieldErrors(recordCarcass({ foundOn: '2027-01-05' }), {
      foundOn: 'Cannot be in the future',
    });
  });

  test('is unique for an elephant', async () => {
    await recordCarcass({ elephantId: elephant.id });
    const { id } = await addIncident(reserve, { type: 'death' });

    await expectFieldErrors(
      recordCarcass({ incidentId: id, elephantId: elephant.id }),
      { elephantId: 'This elephant already has a carcass record' },
    );
  });

  test('can be deleted without its incident', async () => {
    await recordCarcass();

    await reserve.saveConfirmed(deleteCarcass, (await getIncident()).carcass);

    expect(await getIncident()).toMatchObject({ type: 'death', carcass: null });
  });
});

describe('marking an elephant deceased', () => {
  function toDeath(deceasedOn = '2027-01-02') {
    return { id: elephant.id, deceasedOn };
  }

  test('shows her living calves under five', async () => {
    const motherId = elephant.id;
    await addElephant(reserve, { motherId, name: 'Marula', birthYear: '2023' });
    await addElephant(reserve, { motherId, name: 'Mopane', birthYear: '2021' });
    await addElephant(reserve, {
      motherId,
      name: 'Acacia',
      birthYear: '2026',
      lifeStatus: 'deceased',
    });

    const { question } = await reserve.runCommand(
      markElephantDeceased,
      toDeath(),
    );

    expect(question.message).toMatch(/a calf under five:\n• Marula, 4 yrs$/);
  });

  test('in the elephant form shows her calves too', async () => {
    await addElephant(reserve, {
      motherId: elephant.id,
      name: 'Marula',
      birthDate: '2022-06-01',
    });

    const { question } = await getRefusal(
      editRecord(reserve, elephant, { lifeStatus: 'deceased' }),
    );

    expect(question.message).toContain('Marula');
  });

  test('stops her feedings', async () => {
    await reserve.saveConfirmed(markElephantDeceased, toDeath());

    expect(listDueTimes(reserve)).toEqual([]);
  });

  test('cannot be dated in the future', async () => {
    await expectFieldErrors(
      reserve.saveCommand(markElephantDeceased, toDeath('2027-01-05')),
      { deceasedOn: 'Cannot be in the future' },
    );
  });

  test.each([
    ['deceased', '2027-01-02'],
    ['active', null],
  ])(
    'and then saving her as %s leaves the date of death %s',
    async (lifeStatus, expectedDate) => {
      await reserve.saveConfirmed(markElephantDeceased, toDeath());

      await editRecord(reserve, elephant, { lifeStatus });

      expect(
        (await reserve.runQuery(findElephant, elephant.id)).deceasedOn,
      ).toBe(expectedDate);
    },
  );
});
