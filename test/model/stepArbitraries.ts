import fc from 'fast-check';
import { COMMAND_INPUTS, EVENT_INPUTS } from './ModelRun';

const STEPS_PER_RUN = 250;

/**
 * Each is a few days before a daylight-saving change, a leap day or a new year.
 */
const START_INSTANTS = [
  '2027-03-11T05:00:00.000Z',
  '2027-03-25T05:00:00.000Z',
  '2027-10-28T05:00:00.000Z',
  '2027-12-28T05:00:00.000Z',
  '2028-02-25T05:00:00.000Z',
];

const weightedNames = Object.entries({
  ...COMMAND_INPUTS,
  ...EVENT_INPUTS,
}).flatMap(([name, [weight]]) => Array(weight).fill(name));

const step = fc.record({
  name: fc.constantFrom(...weightedNames),
  integers: fc.array(fc.nat(), { minLength: 17, maxLength: 17 }),
  isRanger: fc.constantFrom(false, false, false, true),
  failureIndex: fc.oneof(
    { arbitrary: fc.constant(null), weight: 7 },
    { arbitrary: fc.nat(24), weight: 1 },
  ),
});

export const scenario = fc.noBias(
  fc.record({
    startAt: fc.constantFrom(...START_INSTANTS),
    steps: fc.array(step, {
      minLength: STEPS_PER_RUN,
      maxLength: STEPS_PER_RUN,
    }),
  }),
);
