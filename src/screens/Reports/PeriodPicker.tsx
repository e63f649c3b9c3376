import { type ReactElement, useState } from 'react';
import { useDatePicker } from '../../components/dialog/DatePicker';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { Columns } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { periodSchema } from '../../rules/reports';
import type { Period } from '../../types/common';
import { getTrailingPeriod } from '../../utils/dates';

export const DEFAULT_PERIOD_DAYS = 30;

const PRESET_OPTIONS = [
  ...[7, 30, 90].map((count) => ({
    value: count,
    label: t('units.dayCount', { count }),
  })),
  { value: null, label: t('reports.custom') },
];

/** Reports only valid periods. A reversed one stays here with its message. */
export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}): ReactElement {
  const today = useToday();
  const pickDate = useDatePicker();
  const [presetDays, setPresetDays] = useState<number | null>(
    DEFAULT_PERIOD_DAYS,
  );
  const [enteredPeriod, setEnteredPeriod] = useState(period);
  const error = periodSchema.safeParse(enteredPeriod).error?.issues[0]?.message;

  function enterPeriod(nextPeriod: Period): void {
    setEnteredPeriod(nextPeriod);
    if (periodSchema.safeParse(nextPeriod).success) {
      onChange(nextPeriod);
    }
  }

  function selectPreset(dayCount: number | null): void {
    setPresetDays(dayCount);
    enterPeriod(
      dayCount === null ? period : getTrailingPeriod(today, dayCount),
    );
  }

  function renderBound(
    bound: keyof Period,
    label: string,
    boundError?: string,
  ): ReactElement {
    const date = enteredPeriod[bound];
    return (
      <FieldFrame label={label} error={boundError}>
        <PickerButton
          label={label}
          text={formatDate(date)}
          icon="calendar-outline"
          hasError={boundError !== undefined}
          onPress={async () =>
            enterPeriod({
              ...enteredPeriod,
              [bound]: (await pickDate(label, date)) ?? date,
            })
          }
        />
      </FieldFrame>
    );
  }

  return (
    <>
      <Segments
        label={t('reports.period')}
        options={PRESET_OPTIONS}
        value={presetDays}
        onChange={selectPreset}
      />
      {presetDays === null && (
        <Columns>
          {renderBound('from', t('dates.from'))}
          {renderBound('to', t('dates.to'), error)}
        </Columns>
      )}
    </>
  );
}
