import { compareMarks, rankCandidates } from '../../src/rules/identification';
import { listIds } from '../../src/utils/collections';

const RECORDED = { rightTear: '7', rightSecondTear: '8' };

describe.each([
  [
    'both tears in the other order',
    { rightTear: '8', rightSecondTear: '7' },
    ['rightTear', 'rightSecondTear'],
  ],
  ['only the second tear', { rightTear: '8' }, ['rightSecondTear']],
])('a sighting of %s', (_, observation, expectedMatches) => {
  test('matches the record', () => {
    expect(compareMarks(observation, RECORDED)).toEqual({
      matching: expectedMatches,
      differing: [],
      unrecorded: [],
    });
  });

  test('ranks the animal above one with other tears', () => {
    const candidates = [
      { id: 'other', marks: { rightTear: '9', rightSecondTear: '0' } },
      { id: 'target', marks: RECORDED },
    ];

    expect(listIds(rankCandidates(candidates, observation))).toEqual([
      'target',
      'other',
    ]);
  });
});
