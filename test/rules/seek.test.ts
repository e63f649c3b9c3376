import { Random } from '../../dev/demo/Random';
import {
  formatSeekCode,
  parseSeekCode,
  SEEK_ATTRIBUTES,
  SEEK_VALUES,
  seekCodeSchema,
} from '../../src/rules/seek';

const CODE = 'B80T11E7080-3040X00S000';

test('each position holds its published attribute', () => {
  expect(parseSeekCode('C90T10E7890-3450X01S100').marks).toEqual({
    sex: 'C',
    decade: '90',
    rightTusk: '1',
    leftTusk: '0',
    rightTear: '7',
    rightHole: '8',
    rightSecondTear: '9',
    rightSecondHole: '0',
    leftTear: '3',
    leftHole: '4',
    leftSecondTear: '5',
    leftSecondHole: '0',
    rightExtreme: '0',
    leftExtreme: '1',
    rightSpecial: '1',
    leftSpecial: '0',
    bodySpecial: '0',
  });
});

describe('2,000 seeded sets of marks', () => {
  const random = new Random(7);
  const markSets = Array.from({ length: 2000 }, () =>
    Object.fromEntries(
      SEEK_ATTRIBUTES.filter(() => random.nextBoolean(0.7)).map((attribute) => [
        attribute,
        random.pickItem(SEEK_VALUES[attribute]),
      ]),
    ),
  );

  test.each([
    ['as written', (code) => code],
    ['in lower case', (code) => code.toLowerCase()],
    ['with question marks', (code) => code.replaceAll('_', '?')],
    ['with a one-digit decade', (code) => code.slice(0, 2) + code.slice(3)],
  ])('round-trip %s', (_, respellCode) => {
    const parsedSets = markSets.map(
      (marks) => parseSeekCode(respellCode(formatSeekCode(marks))).marks,
    );

    expect(parsedSets).toEqual(markSets);
  });
});

test.each([
  [' B80 T11 E7080 - 3040 X00 S000 ', CODE],
  ['B80T11E7080–3040X00S000', CODE],
  ['B80T11E7080−3040X00S000', CODE],
  ['b8t11e7080-3040x00s00', CODE],
  ['B80T11E7080-3040X00S01', 'B80T11E7080-3040X00S001'],
  ['B80T11E7080-3040X00S10', 'B80T11E7080-3040X00S__0'],
  ['???T??E????-????X??S???', ''],
  ['', ''],
])('%j is stored as %j', (text, expected) => {
  expect(seekCodeSchema.parse(text)).toBe(expected);
});

test.each([...CODE].map((_, index) => index + 1))(
  'a wrong character at position %d is named',
  (position) => {
    const text = `${CODE.slice(0, position - 1)}Z${CODE.slice(position)}`;

    expect(parseSeekCode(text).error).toContain(`Position ${position} `);
  },
);

test.each([
  [
    'B80T11E3080-3040X00S000',
    'Position 8 (Right ear tear) should be 0, 7, 8, 9 or _',
  ],
  ['B50T11E7080-3040X00S000', 'Position 2 (Decade of birth)'],
  ['B8T11E3080-3040X00S000', 'Position 7 (Right ear tear)'],
  ['B80T11E70803040X00S000', 'Position 12 should be “-”'],
  ['B80T11E70', 'Position 10 (Right ear second tear)'],
  [`${CODE}1`, 'Position 24 is past the end of the code'],
])('%s is refused with %j', (text, expectedMessage) => {
  expect(parseSeekCode(text).error).toContain(expectedMessage);
});
