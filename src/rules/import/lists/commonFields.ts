import { t } from '../../../i18n';
import type { Option } from '../../../i18n/enumLabels';
import { splitTerms } from '../cells';
import type { ImportField } from '../types';

/** `headings` is comma-separated, in order of preference. */
export function defineField(
  type: ImportField['type'],
  label: string,
  headings: string,
): ImportField {
  return { type, label, headings: splitTerms(headings) };
}

export function defineChoiceField<Value extends string>(
  label: string,
  headings: string,
  options: Option<Value>[],
  synonyms: Record<Value, string>,
): ImportField {
  return {
    ...defineField('choice', label, headings),
    choices: options.map((option) => ({
      ...option,
      synonyms: splitTerms(synonyms[option.value]),
    })),
  };
}

/** Each key of `factors` lists the comma-separated names of one unit. */
export function defineUnits(
  factors: Record<string, number>,
): Map<string, number> {
  return new Map(
    Object.entries(factors).flatMap(([names, factor]) =>
      splitTerms(names).map((name) => [name, factor] as const),
    ),
  );
}

export const BOOLEAN_OPTIONS: Option<'true' | 'false'>[] = [
  { value: 'true', label: t('common.yes') },
  { value: 'false', label: t('common.no') },
];

export const BOOLEAN_SYNONYMS = {
  true: 'yes, y, true, t, 1, ✓, ✔',
  false: 'no, n, false, f, 0',
};

/**
 * Matched only in the app's own export. Elsewhere "ID" is a tag or a row
 * number.
 */
export const RECORD_ID_FIELD: ImportField = {
  type: 'text',
  label: t('importing.fields.id'),
  headings: [],
};

export const DELETED_FIELD = defineChoiceField(
  t('importing.fields.deleted'),
  'deleted',
  BOOLEAN_OPTIONS,
  BOOLEAN_SYNONYMS,
);

export const NOTES_FIELD = defineField(
  'longText',
  t('common.notes'),
  'notes, note, comments, comment, remarks, remark, description, details',
);
