import type { ReactElement } from 'react';
import { useAppStores } from '../hooks/useAppStores';
import { t } from '../i18n';
import type { Option } from '../i18n/enumLabels';
import { chooseOption } from './dialog/chooseOption';
import { Pill } from './Pill';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined means "All". */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterMenu<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { dialogs } = useAppStores();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  async function chooseFilter(): Promise<void> {
    const choice = await chooseOption<Value | undefined>(
      dialogs,
      label,
      [{ value: undefined, label: t('common.all') }, ...options],
      value,
    );
    if (choice) {
      onChange(choice.value);
    }
  }

  return (
    <Pill
      label={selectedLabel ?? label}
      accessibleName={`${label}: ${selectedLabel ?? t('common.all')}`}
      isSelected={value !== undefined}
      trailingIcon="chevron-down"
      onPress={chooseFilter}
    />
  );
}
