import type { ReactElement } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useWatch,
} from 'react-hook-form';
import { useRecord } from '../../hooks/useLiveQuery';
import { findItem } from '../../services/inventory/queries';
import { TextField } from './TextField';
import type { FieldProps } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<
  Values,
  string | undefined
> {
  /** The field that holds the id of the item. */
  itemField: FieldPathByValue<Values, string | null>;
}

/** A quantity in the unit of the item chosen in another field. */
export function ItemQuantityField<Values extends FieldValues>({
  itemField,
  ...props
}: Props<Values>): ReactElement {
  const { data: item } = useRecord(
    findItem,
    useWatch({ control: props.control, name: itemField }),
  );
  return (
    <TextField {...props} isRequired inputMode="decimal" suffix={item?.unit} />
  );
}
