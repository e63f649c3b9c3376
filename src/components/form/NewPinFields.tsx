import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { t } from '../../i18n';
import { PinInput } from '../PinInput';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type PinValues = Record<'pin' | 'repeatedPin', string>;

function PinField(props: FieldProps<PinValues, string>): ReactElement {
  const { value, setValue, frame } = useField<PinValues, string>(props);
  return (
    <FieldFrame {...frame} isRequired>
      <PinInput label={props.label} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

/** A new PIN, entered twice. */
export function NewPinFields<Values extends PinValues>({
  control,
  label,
}: {
  control: Control<Values>;
  label: string;
}): ReactElement {
  // `Control` is invariant, although these fields touch only their own two
  // values.
  const pinControl = control as unknown as Control<PinValues>;
  return (
    <>
      <PinField
        control={pinControl}
        name="pin"
        label={label}
        hint={t('pin.lengthHint')}
      />
      <PinField
        control={pinControl}
        name="repeatedPin"
        label={t('pin.repeat')}
      />
    </>
  );
}
