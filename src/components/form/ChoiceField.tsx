import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { KeyGrid, type KeyOption } from '../KeyGrid';
import { Segments } from '../Segments';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type Choice = string | number | null;

interface Props<Values extends FieldValues> extends FieldProps<Values, Choice> {
  options: readonly KeyOption<Choice>[];
  /** Shows large keys in this many columns, in place of a segmented control. */
  columnCount?: number;
}

export function ChoiceField<Values extends FieldValues>({
  options,
  columnCount,
  ...props
}: Props<Values>): ReactElement {
  const { value, setValue, frame } = useField<Values, Choice>(props);
  const choiceProps = {
    label: props.label,
    options,
    value,
    onChange: setValue,
  };
  return (
    <FieldFrame {...frame}>
      {columnCount ? (
        <KeyGrid {...choiceProps} columnCount={columnCount} />
      ) : (
        <Segments {...choiceProps} />
      )}
    </FieldFrame>
  );
}
