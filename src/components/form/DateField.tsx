import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatDate } from '../../i18n/format';
import type { LocalDate } from '../../types/common';
import { useDatePicker } from '../dialog/DatePicker';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { type FieldProps, useField } from './useField';

export function DateField<Values extends FieldValues>(
  props: FieldProps<Values, LocalDate | null>,
): ReactElement {
  const { value, setValue, frame } = useField<Values, LocalDate | null>(props);
  const pickDate = useDatePicker();
  return (
    <FieldFrame {...frame}>
      <PickerButton
        label={props.label}
        text={value ? formatDate(value) : ''}
        icon="calendar-outline"
        hasError={frame.error !== undefined}
        onPress={async () =>
          setValue((await pickDate(props.label, value)) ?? value)
        }
        onClear={props.isRequired ? undefined : () => setValue(null)}
      />
    </FieldFrame>
  );
}
