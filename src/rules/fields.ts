import { z } from 'zod';
import { t } from '../i18n';
import type { Thousandths } from '../types/common';
import { isValidLocalDate } from '../utils/dates';

/** Messages keyed by field path, such as `name` or `medicines.0.qty`. */
export type FieldErrors = Record<string, string>;

const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 10_000;
const MAX_QUANTITY = 1_000_000_000;

/** Keeps the first message of each field. */
export function toFieldErrors(error: z.ZodError): FieldErrors {
  return Object.fromEntries(
    error.issues
      .map((issue) => [issue.path.join('.'), issue.message])
      .reverse(),
  );
}

function buildText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('validation.tooLong', { maxLength }));
}

export const shortText = buildText(MAX_SHORT_TEXT_LENGTH);
export const longText = buildText(MAX_LONG_TEXT_LENGTH);
export const requiredName = shortText.min(1, t('validation.nameRequired'));

export const recordId = z.string().min(1);
export const recordIdSchema = z.object({ id: recordId });

/** A picker's value, which is null until a record is chosen. */
export function buildRequiredId(
  message: string,
): z.ZodType<string, string | null> {
  return z.string().nullable().pipe(z.string(message));
}

/** A choice that has no default and is null until it is made. */
export function buildRequiredChoice<Value extends string>(
  values: readonly Value[],
  message: string,
): z.ZodType<Value, Value | null> {
  return z
    .custom<Value | null>()
    .pipe(z.custom<Value>((value) => values.includes(value as Value), message));
}

export const instant = z.iso.datetime({
  precision: 3,
  error: t('validation.dateTimeRequired'),
});
export const localDate = z
  .string()
  .refine(isValidLocalDate, t('validation.dateInvalid'));
export const localTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, t('validation.timeInvalid'));

export const weekdays = z
  .array(z.int().min(0).max(6))
  .min(1, t('validation.dayRequired'))
  .transform((days) => [...new Set(days)].sort());

const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "3,500" is 3500 in some countries and 3.5 in others. */
const AMBIGUOUS_DECIMAL_PATTERN = /^[-+]?[1-9]\d{0,2},\d{3}$/;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function findDecimalError(text: string): string | null {
  if (!DECIMAL_PATTERN.test(text) || !Number.isFinite(parseDecimal(text))) {
    return t('validation.notNumber');
  }
  if (AMBIGUOUS_DECIMAL_PATTERN.test(text)) {
    return t('validation.ambiguousNumber', {
      whole: text.replace(',', ''),
      decimal: parseDecimal(text),
    });
  }
  return /[.,]\d{3}0*[1-9]/.test(text) ? t('validation.tooPrecise') : null;
}

/** Typed text to a number. Blank is null, never 0. */
const optionalDecimal = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') {
      return null;
    }
    const message = findDecimalError(text);
    if (message) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return parseDecimal(text);
  });

export function buildOptionalNumber(
  schema: z.ZodNumber,
): z.ZodType<number | null, string> {
  return optionalDecimal.pipe(schema.nullable());
}

export function buildRequiredNumber(
  schema: z.ZodNumber,
): z.ZodType<number, string> {
  return optionalDecimal
    .pipe(z.number(t('validation.numberRequired')))
    .pipe(schema);
}

export function buildRange(min: number, max: number): z.ZodNumber {
  const message = t('validation.outOfRange', { min, max });
  return z.number().min(min, message).max(max, message);
}

export function buildIntegerRange(min: number, max: number): z.ZodNumber {
  return buildRange(min, max).int(t('validation.notInteger'));
}

const boundedNumber = z
  .number()
  .max(MAX_QUANTITY, t('validation.tooLarge', { max: MAX_QUANTITY }));
export const positiveNumber = boundedNumber.positive(
  t('validation.notPositive'),
);
const nonNegativeNumber = boundedNumber.nonnegative(t('validation.negative'));

function toThousandths(value: number): Thousandths {
  return Math.round(value * 1000);
}

export const positiveQuantity =
  buildRequiredNumber(positiveNumber).transform(toThousandths);
export const nonNegativeQuantity =
  buildRequiredNumber(nonNegativeNumber).transform(toThousandths);
export const optionalQuantity = buildOptionalNumber(
  nonNegativeNumber,
).transform((value) => (value === null ? null : toThousandths(value)));

/** The text that a number field starts with. */
export function toNumberText(value: number | null | undefined): string {
  return String(value ?? '');
}

export function toQuantityText(qty: Thousandths | undefined): string {
  return qty === undefined ? '' : String(qty / 1000);
}
