import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAppStores } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { OptionSource } from '../../services/optionSources';
import { RecordPicker } from '../dialog/RecordPicker';
import { QueryError } from '../QueryError';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { type FieldLabelProps, type FieldProps, useField } from './useField';

const MAX_NAMES_SHOWN = 3;

interface SourceProps {
  source: OptionSource;
}

interface SelectionProps extends SourceProps, FieldLabelProps {
  ids: string[];
  error: string | undefined;
  isMultiple?: boolean;
  onChange(ids: string[]): void;
}

function RecordSelection({
  source,
  ids,
  isMultiple,
  onChange,
  ...frame
}: SelectionProps): ReactElement {
  const { dialogs } = useAppStores();
  const records = useLiveQuery(source.listByIds, ids.slice(0, MAX_NAMES_SHOWN));
  const names = (records.data ?? []).map(({ name }) => name).join(', ');
  const text =
    ids.length > MAX_NAMES_SHOWN
      ? t('common.namesAndMore', { names, count: ids.length - MAX_NAMES_SHOWN })
      : names;

  async function pickRecords(): Promise<void> {
    const pickedIds = await dialogs.showContent<string[]>(
      frame.label,
      (close) => (
        <RecordPicker
          source={source}
          initialIds={ids}
          isMultiple={isMultiple}
          onDone={close}
        />
      ),
    );
    if (pickedIds) {
      onChange(pickedIds);
    }
  }

  return (
    <FieldFrame {...frame}>
      <PickerButton
        label={frame.label}
        text={text}
        hasError={frame.error !== undefined}
        onPress={pickRecords}
        onClear={frame.isRequired ? undefined : () => onChange([])}
      />
      <QueryError state={records} />
    </FieldFrame>
  );
}

export function RecordField<Values extends FieldValues>({
  source,
  ...props
}: FieldProps<Values, string | null> & SourceProps): ReactElement {
  const { value, setValue, frame } = useField<Values, string | null>(props);
  return (
    <RecordSelection
      {...frame}
      source={source}
      ids={value ? [value] : []}
      onChange={([id]) => setValue(id ?? null)}
    />
  );
}

export function MultiRecordField<Values extends FieldValues>({
  source,
  ...props
}: FieldProps<Values, string[]> & SourceProps): ReactElement {
  const { value, setValue, frame } = useField<Values, string[]>(props);
  return (
    <RecordSelection
      {...frame}
      source={source}
      ids={value}
      isMultiple
      onChange={setValue}
    />
  );
}
