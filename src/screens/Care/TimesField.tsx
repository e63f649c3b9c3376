import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../../components/Button';
import { chooseOption } from '../../components/dialog/chooseOption';
import { useTimePicker } from '../../components/dialog/TimePicker';
import { FieldFrame } from '../../components/form/FieldFrame';
import { type FieldProps, useField } from '../../components/form/useField';
import { Inline, layoutStyles } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { listIntervalTimes } from '../../rules/carePlans';
import type { LocalTime } from '../../types/common';
import { listUnique, toggleItem } from '../../utils/collections';

const DEFAULT_TIME = '07:00';

const INTERVAL_OPTIONS = [2, 3, 4, 6, 8, 12].map((count) => ({
  value: count,
  label: t('care.everyHours', { count }),
}));

export function TimesField<Values extends FieldValues>(
  props: FieldProps<Values, LocalTime[]>,
): ReactElement {
  const { dialogs } = useAppStores();
  const {
    value: times,
    setValue,
    frame,
  } = useField<Values, LocalTime[]>(props);
  const pickTime = useTimePicker();

  async function addTime(): Promise<void> {
    const time = await pickTime(t('care.addTime'), DEFAULT_TIME);
    if (time) {
      setValue(listUnique([...times, time]).sort());
    }
  }

  async function fillByInterval(): Promise<void> {
    const interval = await chooseOption(
      dialogs,
      t('care.interval'),
      INTERVAL_OPTIONS,
      0,
    );
    const firstTime =
      interval &&
      (await pickTime(t('care.firstTime'), times[0] ?? DEFAULT_TIME));
    if (firstTime) {
      setValue(listIntervalTimes(firstTime, interval.value));
    }
  }

  return (
    <FieldFrame {...frame} isRequired>
      <Inline gap="xs" isWrapping>
        {times.map((time) => (
          <Pill
            key={time}
            label={time}
            accessibleName={t('care.removeTime', { time })}
            isSelected
            trailingIcon="close"
            onPress={() => setValue(toggleItem(times, time))}
          />
        ))}
      </Inline>
      <Inline isWrapping>
        <Button
          icon="plus"
          label={t('care.addTime')}
          style={layoutStyles.grow}
          onPress={addTime}
        />
        <Button
          icon="update"
          label={t('care.interval')}
          style={layoutStyles.grow}
          onPress={fillByInterval}
        />
      </Inline>
    </FieldFrame>
  );
}
