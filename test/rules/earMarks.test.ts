import {
  cycleTusk,
  setEarPositions,
  toggleEarPosition,
} from '../../src/rules/earMarks';

function tapRightTears(...positions) {
  return positions.reduce(
    (marks, position) => toggleEarPosition(marks, 'right', 'Tear', position),
    {},
  );
}

test.each([
  [['8'], { rightTear: '8' }],
  [['8', '7'], { rightTear: '8', rightSecondTear: '7' }],
  [['8', '7', '9'], { rightTear: '8', rightSecondTear: '9' }],
  [['8', '7', '8'], { rightTear: '7' }],
  [['8', '8'], {}],
])('tapping the positions %j gives %j', (positions, expected) => {
  expect(tapRightTears(...positions)).toEqual(expected);
});

test('an ear marked complete records the absence of further holes', () => {
  expect(setEarPositions({}, 'left', 'Hole', ['4'], true)).toEqual({
    leftHole: '4',
    leftSecondHole: '0',
  });
});

test.each([
  [undefined, '1'],
  ['1', '0'],
  ['0', undefined],
])('a tap turns a tusk from %s to %s', (leftTusk, expected) => {
  expect(cycleTusk({ leftTusk }, 'left')).toEqual({ leftTusk: expected });
});
