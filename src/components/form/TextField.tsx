import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type Props<Values extends FieldValues> = FieldProps<
  Values,
  string | undefined
> &
  InputProps & {
    /** A unit or a derived value, shown at the end of the input. */
    suffix?: string;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isRequired,
  suffix,
  trailing,
  ...inputProps
}: Props<Values>): ReactElement {
  const {
    value = '',
    setValue,
    frame,
  } = useField<Values, string | undefined>({
    control,
    name,
    label,
    hint,
    isRequired,
  });
  return (
    <FieldFrame {...frame}>
      <Input
        aria-label={label}
        value={value}
        hasError={frame.error !== undefined}
        trailing={
          suffix ? (
            <Text variant="detail" isMuted numberOfLines={1}>
              {suffix}
            </Text>
          ) : (
            trailing
          )
        }
        onChangeText={setValue}
        {...inputProps}
      />
    </FieldFrame>
  );
}
