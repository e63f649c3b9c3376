import { getInitials } from '../../src/rules/staff';

test.each([
  ['Kilo 1', 'k1', 'K1'],
  ['night patrol lead', '', 'NP'],
  ['Écho', 'Echo One', 'É'],
  ['🐘 Keeper', '', '🐘K'],
])(
  '%j with the call sign %j has the initials %s',
  (name, callSign, expected) => {
    expect(getInitials({ name, callSign })).toBe(expected);
  },
);
