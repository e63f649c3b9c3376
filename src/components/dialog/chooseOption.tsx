import type { Option } from '../../i18n/enumLabels';
import type { DialogStore } from '../../stores/DialogStore';
import { DialogBody } from './DialogBody';
import { OptionRow } from './OptionRow';

/** Resolves to the chosen option, or to null if the dialog is dismissed. */
export function chooseOption<Value>(
  dialogs: DialogStore,
  title: string,
  options: readonly Option<Value>[],
  selected: Value,
): Promise<Option<Value> | null> {
  return dialogs.showContent<Option<Value>>(title, (close) => (
    <DialogBody>
      {options.map((option, index) => (
        <OptionRow
          key={index}
          role="radio"
          label={option.label}
          isSelected={option.value === selected}
          onPress={() => close(option)}
        />
      ))}
    </DialogBody>
  ));
}
