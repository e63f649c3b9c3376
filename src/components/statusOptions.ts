import { type EnumValue, getEnumLabel, type Option } from '../i18n/enumLabels';
import { STATUS_STYLES, type StatusStyle } from '../theme/statusStyles';

export type StatusEnum = keyof typeof STATUS_STYLES;

/** A status with its word, its tone and its icon. */
export function toStatusOption<
  Name extends StatusEnum,
  Value extends EnumValue<Name>,
>(enumName: Name, value: Value): Option<Value> & StatusStyle {
  const styleByValue = STATUS_STYLES[enumName] as Record<
    EnumValue<Name>,
    StatusStyle
  >;
  return {
    ...styleByValue[value],
    value,
    label: getEnumLabel(enumName, value),
  };
}

export function listStatusOptions<
  Name extends StatusEnum,
  Value extends EnumValue<Name>,
>(enumName: Name, values: readonly Value[]): (Option<Value> & StatusStyle)[] {
  return values.map((value) => toStatusOption(enumName, value));
}
