import { type ReactElement, useState } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import type { Option } from '../../i18n/enumLabels';
import type { LocalTime } from '../../types/common';
import { padTwoDigits } from '../../utils/dates';
import { Button } from '../Button';
import { KeyGrid } from '../KeyGrid';
import { Segments } from '../Segments';
import { DialogBody } from './DialogBody';

const MINUTE_STEP = 5;

interface Props {
  initialTime: LocalTime;
  onSelect(time: LocalTime): void;
}

function listKeys(count: number, step: number, prefix = ''): Option<string>[] {
  return Array.from({ length: count }, (_, index) =>
    padTwoDigits(index * step),
  ).map((value) => ({ value, label: prefix + value }));
}

/** Two taps: the hour, then the minute. */
function TimePicker({ initialTime, onSelect }: Props): ReactElement {
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [step, setStep] = useState<'hour' | 'minute'>('hour');
  const minute = initialTime.slice(3);

  function selectHour(value: string): void {
    setHour(value);
    setStep('minute');
  }

  return (
    <DialogBody
      footer={
        <Button
          variant="primary"
          label={t('dates.setTime', { time: `${hour}:${minute}` })}
          onPress={() => onSelect(`${hour}:${minute}`)}
        />
      }
    >
      <Segments
        role="tab"
        label={t('dates.time')}
        options={
          [
            { value: 'hour', label: t('dates.hour') },
            { value: 'minute', label: t('dates.minute') },
          ] as const
        }
        value={step}
        onChange={setStep}
      />
      {step === 'hour' ? (
        <KeyGrid
          label={t('dates.hour')}
          options={listKeys(24, 1)}
          columnCount={4}
          value={hour}
          onChange={selectHour}
        />
      ) : (
        <KeyGrid
          label={t('dates.minute')}
          options={listKeys(60 / MINUTE_STEP, MINUTE_STEP, `${hour}:`)}
          columnCount={3}
          value={minute}
          onChange={(value) => onSelect(`${hour}:${value}`)}
        />
      )}
    </DialogBody>
  );
}

export function useTimePicker(): (
  title: string,
  initialTime: LocalTime,
) => Promise<LocalTime | null> {
  const { dialogs } = useAppStores();
  return (title, initialTime) =>
    dialogs.showContent<LocalTime>(title, (close) => (
      <TimePicker initialTime={initialTime} onSelect={close} />
    ));
}
