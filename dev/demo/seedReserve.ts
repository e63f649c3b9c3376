import { listIntervalTimes } from '../../src/rules/carePlans';
import {
  buildNewElephant,
  elephantSchema,
  type ElephantValues,
  toElephantValues,
} from '../../src/rules/elephants';
import { buildFenceSection } from '../../src/rules/fences';
import { toItemValues } from '../../src/rules/inventory';
import { formatSeekCode } from '../../src/rules/seek';
import { saveFeedingSchedule } from '../../src/services/care/planCommands';
import { saveItem } from '../../src/services/inventory/commands';
import { createReserve } from '../../src/services/reserve/commands';
import type { Elephant } from '../../src/types/elephants';
import type { Staff } from '../../src/types/staff';
import { groupBy, listIds } from '../../src/utils/collections';
import {
  addDays,
  getYear,
  padTwoDigits,
  WEEKDAYS,
} from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';
import { createRandomMarks } from './simulatedMarks';
import type { Simulation } from './Simulation';
import {
  CALL_SIGNS,
  ELEPHANT_NAMES,
  getNumberedName,
  HERD_NAMES,
  ITEM_TYPES,
  LOCATIONS,
  MARKS,
} from './vocabulary';

export const DEMO_PIN = '2468';

const MILK_FORMULA_COUNT = 3;
const HERD_SIZE = 25;

function listIndexes(count: number): number[] {
  return [...Array(count).keys()];
}

async function addStaff(simulation: Simulation): Promise<void> {
  const staff = listIndexes(simulation.size.staffCount).map((index): Staff => {
    const name = `${CALL_SIGNS[index % CALL_SIGNS.length]} ${Math.floor(index / CALL_SIGNS.length) + 1}`;
    return {
      id: createId(),
      name,
      role: index === 3 ? 'manager' : 'ranger',
      callSign: name.replace(/[a-z ]/g, ''),
      active: true,
      deleted: false,
    };
  });
  await simulation.repo.staff.insertMany(staff);
  simulation.rangers = staff.filter(({ role }) => role === 'ranger');
}

function buildElephant(
  { size, random, today, now }: Simulation,
  index: number,
): Elephant {
  const isCalf = index < size.calfCount;
  const herdCount = Math.max(2, Math.ceil(size.elephantCount / HERD_SIZE));
  const values: ElephantValues = {
    ...toElephantValues(null),
    // A stride mixes calves and adults in the alphabetical list.
    name: getNumberedName(ELEPHANT_NAMES, (index * 11) % size.elephantCount),
    idTag: `E-${padTwoDigits(index + 1)}`,
    sex: random.nextBoolean(0.6) ? 'F' : 'M',
    birthYear: isCalf ? '' : String(getYear(today) - random.nextInteger(3, 55)),
    birthDate: isCalf ? addDays(today, -random.nextInteger(20, 1000)) : null,
    herd: isCalf ? 'Nursery' : getNumberedName(HERD_NAMES, index % herdCount),
    marks: random.pickItem(MARKS),
    seekCode: formatSeekCode({
      ...createRandomMarks(random),
      sex: undefined,
      decade: undefined,
    }),
  };
  return buildNewElephant(elephantSchema.parse(values), now);
}

async function addElephants(simulation: Simulation): Promise<void> {
  simulation.elephants = listIndexes(simulation.size.elephantCount).map(
    (index) => buildElephant(simulation, index),
  );
  const youngestFirst = simulation.wildElephants.sort(
    (first, second) => Number(second.birthYear) - Number(first.birthYear),
  );
  for (const members of groupBy(youngestFirst, ({ herd }) => herd).values()) {
    for (const calf of members) {
      calf.motherId =
        members.find(
          ({ sex, birthYear }) =>
            sex === 'F' && Number(birthYear) <= Number(calf.birthYear) - 12,
        )?.id ?? null;
    }
  }
  // Mothers are inserted before the calves that reference them.
  await simulation.repo.elephants.insertMany([
    ...youngestFirst.reverse(),
    ...simulation.calves,
  ]);
}

async function addItems(simulation: Simulation): Promise<void> {
  const { size, random, today } = simulation;
  const names = ITEM_TYPES.map(([name]) => name);
  for (const index of listIndexes(size.itemCount)) {
    const [, category = 'food', unit = ''] =
      ITEM_TYPES[index % ITEM_TYPES.length] ?? [];
    const reorderLevel =
      index < MILK_FORMULA_COUNT
        ? size.calfCount * 40
        : random.nextInteger(2, 8) * 10;
    const values = {
      ...toItemValues(null),
      name: getNumberedName(names, index),
      category,
      unit,
      reorderLevel: String(reorderLevel),
      qty: String(Math.round(reorderLevel * (index % 8 === 3 ? 0.8 : 4))),
      expiry:
        category === 'medical'
          ? addDays(today, size.dayCount + random.nextInteger(10, 200))
          : null,
    };
    await simulation.runCommand(saveItem, values);
    simulation.items.push(await simulation.repo.items.get(values.id));
  }
}

async function addFences(simulation: Simulation): Promise<void> {
  const { size, random, now, repo } = simulation;
  simulation.fences = listIndexes(size.fenceCount).map((index) =>
    buildFenceSection(
      {
        id: createId(),
        name: `${LOCATIONS[index % LOCATIONS.length]} ${Math.floor(index / LOCATIONS.length) + 1}`,
        lengthKm: random.nextInteger(8, 60) / 10,
        notes: '',
        minVoltageKv: 5,
        inspectionIntervalDays: 3,
      },
      null,
      now,
    ),
  );
  await repo.fences.insertMany(simulation.fences);
}

async function addFeedingSchedules(simulation: Simulation): Promise<void> {
  for (const [formulaIndex, item] of simulation.items
    .slice(0, MILK_FORMULA_COUNT)
    .entries()) {
    const calves = simulation.calves.filter(
      (_, index) => index % MILK_FORMULA_COUNT === formulaIndex,
    );
    await simulation.runCommand(saveFeedingSchedule, {
      id: createId(),
      elephantIds: listIds(calves),
      itemId: item.id,
      qty: String(1.5 + formulaIndex),
      times: listIntervalTimes('06:00', 3),
      days: WEEKDAYS,
      active: true,
    });
  }
}

export async function seedReserve(simulation: Simulation): Promise<void> {
  await simulation.runCommand(createReserve, {
    name: 'Marula Bend Reserve',
    pin: DEMO_PIN,
    repeatedPin: DEMO_PIN,
  });
  for (const addRecords of [
    addStaff,
    addElephants,
    addItems,
    addFences,
    addFeedingSchedules,
  ]) {
    await addRecords(simulation);
  }
}
