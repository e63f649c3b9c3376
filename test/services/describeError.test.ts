import { RecordNotFoundError } from '../../src/repo/errors';
import { ForbiddenError } from '../../src/rules/permissions';
import { describeError } from '../../src/services/describeError';

test.each([
  [new RecordNotFoundError('No row has id=1'), 'no longer exists'],
  [new ForbiddenError('role'), 'Only a manager'],
  [new Error('database or disk is full'), 'storage is full'],
  [new Error('disk I/O error'), 'report this: disk I/O error'],
])('%s is described with %j', (error, expectedText) => {
  expect(describeError(error)).toContain(expectedText);
});
