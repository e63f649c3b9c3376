import type { ParseKeys } from 'i18next';
import type { enums } from './en/enums';
import { t } from '.';

type EnumName = keyof typeof enums;
export type EnumValue<Name extends EnumName> = keyof (typeof enums)[Name] &
  (string | number);

export interface Option<Value> {
  value: Value;
  label: string;
}

export function getEnumLabel<Name extends EnumName>(
  enumName: Name,
  value: EnumValue<Name>,
): string {
  return t(
    `enums.${enumName}.${value}` as Extract<ParseKeys, `enums.${string}`>,
  );
}

export function listEnumOptions<
  Name extends EnumName,
  Value extends EnumValue<Name>,
>(enumName: Name, values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({
    value,
    label: getEnumLabel(enumName, value),
  }));
}
