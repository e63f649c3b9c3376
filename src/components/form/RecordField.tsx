import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useAppStores } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { OptionSource } from '../../services/optionSources';
import type { Destination } from '../../types/routes';
import { RecordPicker } from '../dialog/RecordPicker';
import { QueryError } from '../QueryError';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { type FieldLabelProps, type FieldProps, useField } from './useField';

const MAX_NAMES_SHOWN = 3;

interface SourceProps {
  source: OptionSource;
  /** Lets a manager add a missing record without leaving the form. */
  creationForm?: Destination;
}

interface SelectionProps extends SourceProps, FieldLabelProps {
  ids: string[];
  error: string | undefined;
  isMultiple?: boolean;
  onChange(ids: string[]): void;
}

function RecordSelection({
  source,
  creationForm,
  ids,
  isMultiple,
  onChange,
  ...frame
}: SelectionProps): ReactElement {
  const { dialogs } = useAppStores();
  const navigation = useAppNavigation();
  const canCreate = useActor().role === 'manager' && creationForm !== undefined;
  const records = useLiveQuery(source.listByIds, ids.slice(0, MAX_NAMES_SHOWN));
  const names = (records.data ?? []).map(({ name }) => name).join(', ');
  const text =
    ids.length > MAX_NAMES_SHOWN
      ? t('common.namesAndMore', { names, count: ids.length - MAX_NAMES_SHOWN })
      : names;

  async function pickRecords(): Promise<void> {
    const result = await dialogs.showContent<string[] | 'create'>(
      frame.label,
      (close) => (
        <RecordPicker
          source={source}
          initialIds={ids}
          isMultiple={isMultiple}
          onDone={close}
          onCreate={canCreate ? () => close('create') : undefined}
        />
      ),
    );
    if (Array.isArray(result)) {
      onChange(result);
    } else if (result && creationForm) {
      navigation.navigate(...creationForm);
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
  creationForm,
  ...props
}: FieldProps<Values, string | null> & SourceProps): ReactElement {
  const { value, setValue, frame } = useField<Values, string | null>(props);
  return (
    <RecordSelection
      {...frame}
      source={source}
      creationForm={creationForm}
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
