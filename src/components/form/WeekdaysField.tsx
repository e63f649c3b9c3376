import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { formatWeekday } from '../../i18n/format';
import { toggleItem } from '../../utils/collections';
import { WEEKDAYS } from '../../utils/dates';
import { Inline } from '../layout';
import { Pill } from '../Pill';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function WeekdaysField<Values extends FieldValues>(
  props: FieldProps<Values, number[]>,
): ReactElement {
  const { value, setValue, frame } = useField<Values, number[]>(props);
  return (
    <FieldFrame {...frame}>
      <Inline isWrapping role="group" aria-label={props.label}>
        {WEEKDAYS.map((weekday) => (
          <Pill
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => setValue(toggleItem(value, weekday))}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
