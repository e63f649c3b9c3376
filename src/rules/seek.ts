import { z } from 'zod';
import { t } from '../i18n';

const RIGHT_EAR_POSITIONS = ['0', '7', '8', '9'] as const;
const LEFT_EAR_POSITIONS = ['0', '3', '4', '5'] as const;
const FLAG = ['0', '1'] as const;

/**
 * The 17 attributes of a SEEK code (Bedetti and others, 2020), in code order.
 */
export const SEEK_VALUES = {
  sex: ['B', 'C'],
  decade: ['60', '70', '80', '90', '00', '10', '20'],
  rightTusk: FLAG,
  leftTusk: FLAG,
  rightTear: RIGHT_EAR_POSITIONS,
  rightHole: RIGHT_EAR_POSITIONS,
  rightSecondTear: RIGHT_EAR_POSITIONS,
  rightSecondHole: RIGHT_EAR_POSITIONS,
  leftTear: LEFT_EAR_POSITIONS,
  leftHole: LEFT_EAR_POSITIONS,
  leftSecondTear: LEFT_EAR_POSITIONS,
  leftSecondHole: LEFT_EAR_POSITIONS,
  rightExtreme: FLAG,
  leftExtreme: FLAG,
  rightSpecial: FLAG,
  leftSpecial: FLAG,
  bodySpecial: FLAG,
} as const;

export type SeekAttribute = keyof typeof SEEK_VALUES;
export const SEEK_ATTRIBUTES = Object.keys(SEEK_VALUES) as SeekAttribute[];

/** An absent attribute is unknown. */
export type SeekMarks = Partial<Record<SeekAttribute, string>>;

/** The letter or dash that precedes an attribute. */
const BLOCK_PREFIXES: SeekMarks = {
  rightTusk: 'T',
  rightTear: 'E',
  leftTear: '-',
  rightExtreme: 'X',
  rightSpecial: 'S',
};

type SeekParseResult =
  | { marks: SeekMarks; error?: undefined }
  | { marks?: undefined; error: string };

function getUnknownValue(attribute: SeekAttribute): string {
  return attribute === 'decade' ? '__' : '_';
}

/** Returns an empty string if every attribute is unknown. */
export function formatSeekCode(marks: SeekMarks): string {
  if (SEEK_ATTRIBUTES.every((attribute) => marks[attribute] === undefined)) {
    return '';
  }
  return SEEK_ATTRIBUTES.map(
    (attribute) =>
      (BLOCK_PREFIXES[attribute] ?? '') +
      (marks[attribute] ?? getUnknownValue(attribute)),
  ).join('');
}

/** Two S digits mean "either ear" and body, so a 1 leaves both ears unknown. */
function expandSpecialBlock(code: string): string {
  return code.replace(
    /S([01_])([01_])$/,
    (_, ears: string, body: string) => `S${ears === '0' ? '00' : '__'}${body}`,
  );
}

/**
 * Also reads lower case, `?` for unknown, a one-digit decade and two S digits.
 */
export function parseSeekCode(text: string): SeekParseResult {
  const code = expandSpecialBlock(
    text
      .replace(/\s/g, '')
      .toUpperCase()
      .replace(/\?/g, '_')
      .replace(/[\u2010-\u2015\u2212]/g, '-'),
  );
  const marks: SeekMarks = {};
  if (code === '') {
    return { marks };
  }
  let index = 0;
  for (const attribute of SEEK_ATTRIBUTES) {
    const prefix = BLOCK_PREFIXES[attribute] ?? '';
    if (!code.startsWith(prefix, index)) {
      return {
        error: t('identify.prefixExpected', { position: index + 1, prefix }),
      };
    }
    index += prefix.length;
    const length =
      attribute === 'decade' && /[\d_]/.test(code.charAt(index + 1)) ? 2 : 1;
    const token = code.slice(index, index + length);
    const allowedValues: readonly string[] = SEEK_VALUES[attribute];
    const value = allowedValues.find(
      (allowed) => token !== '' && allowed.startsWith(token),
    );
    if (value !== undefined) {
      marks[attribute] = value;
    } else if (token !== '_' && token !== '__') {
      return {
        error: t('identify.valueExpected', {
          position: index + 1,
          attribute: t(`identify.attributes.${attribute}`),
          values: allowedValues.join(', '),
        }),
      };
    }
    index += length;
  }
  return index < code.length
    ? { error: t('identify.codeTooLong', { position: index + 1 }) }
    : { marks };
}

/** Any accepted spelling to the canonical code. */
export const seekCodeSchema = z.string().transform((text, context) => {
  const { marks, error } = parseSeekCode(text);
  if (!marks) {
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  }
  return formatSeekCode(marks);
});
