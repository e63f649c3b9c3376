import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/format';
import type { Instant } from '../../types/common';
import { toInstant, toLocalDate, toLocalTime } from '../../utils/dates';
import { useDatePicker } from '../dialog/DatePicker';
import { useTimePicker } from '../dialog/TimePicker';
import { Inline } from '../layout';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { type FieldProps, useField } from './useField';

interface InputProps {
  label: string;
  value: Instant;
  hasError?: boolean;
  onChange(value: Instant): void;
}

export function DateTimeInput({
  label,
  value,
  hasError,
  onChange,
}: InputProps): ReactElement {
  const now = useNow();
  const pickDate = useDatePicker();
  const pickTime = useTimePicker();
  const date = toLocalDate(value);
  const time = toLocalTime(value);

  async function changeDate(): Promise<void> {
    const pickedDate = await pickDate(label, date);
    onChange(pickedDate ? toInstant(pickedDate, time) : value);
  }

  async function changeTime(): Promise<void> {
    const pickedTime = await pickTime(label, time);
    onChange(pickedTime ? toInstant(date, pickedTime) : value);
  }

  return (
    <Inline isWrapping>
      <PickerButton
        label={t('dates.dayOf', { label })}
        text={formatRelativeDate(date, now)}
        icon="calendar-outline"
        hasError={hasError}
        onPress={changeDate}
      />
      <PickerButton
        label={t('dates.timeOf', { label })}
        text={time}
        icon="clock-outline"
        hasError={hasError}
        onPress={changeTime}
      />
    </Inline>
  );
}

interface Props<Values extends FieldValues> extends FieldProps<
  Values,
  Instant
> {
  onChanged?: (value: Instant, previousValue: Instant) => void;
}

export function DateTimeField<Values extends FieldValues>({
  onChanged,
  ...props
}: Props<Values>): ReactElement {
  const { value, setValue, frame } = useField<Values, Instant>(props);

  function changeValue(nextValue: Instant): void {
    onChanged?.(nextValue, value);
    setValue(nextValue);
  }

  return (
    <FieldFrame {...frame}>
      <DateTimeInput
        label={props.label}
        value={value}
        hasError={frame.error !== undefined}
        onChange={changeValue}
      />
    </FieldFrame>
  );
}
