import { validate, version } from 'uuid';
import { listUnique } from '../../src/utils/collections';
import { createId } from '../../src/utils/ids';

afterEach(() => jest.restoreAllMocks());

test('an id is a version 7 uuid', () => {
  const id = createId();

  expect(validate(id)).toBe(true);
  expect(version(id)).toBe(7);
});

test('ids sort in order of creation', () => {
  const ids = Array.from({ length: 1000 }, createId);

  expect([...ids].sort()).toEqual(ids);
});

test('ids keep their order when the clock is set back', () => {
  const earlierId = createId();
  jest.spyOn(Date, 'now').mockReturnValue(0);

  expect(createId() > earlierId).toBe(true);
});

test('no two ids share their random bytes', () => {
  const randomParts = Array.from({ length: 1000 }, () => createId().slice(-10));

  expect(listUnique(randomParts)).toHaveLength(1000);
});
