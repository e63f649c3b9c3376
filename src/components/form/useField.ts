import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

export interface FieldLabelProps {
  label: string;
  /** Shown after the label in lighter type. */
  hint?: string;
  isRequired?: boolean;
}

/** `name` must be the path of a form value of type `Value`. */
export interface FieldProps<
  Values extends FieldValues,
  Value,
> extends FieldLabelProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

interface Field<Value> {
  value: Value;
  setValue(value: Value): void;
  /** The props of the `FieldFrame` around the field. */
  frame: FieldLabelProps & { error: string | undefined };
}

export function useField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  isRequired,
}: FieldProps<Values, Value>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    setValue: field.onChange,
    frame: { label, hint, isRequired, error: fieldState.error?.message },
  };
}
