import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { OptionRow } from '../dialog/OptionRow';
import { type FieldProps, useField } from './useField';

export function CheckboxField<Values extends FieldValues>(
  props: FieldProps<Values, boolean>,
): ReactElement {
  const { value, setValue } = useField<Values, boolean>(props);
  return (
    <OptionRow
      role="checkbox"
      label={props.label}
      detail={props.hint}
      isSelected={value}
      onPress={() => setValue(!value)}
    />
  );
}
