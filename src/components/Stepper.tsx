import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { Inline, layoutStyles } from './layout';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface Props {
  label: string;
  previousLabel: string;
  nextLabel: string;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
  onStep(step: -1 | 1): void;
  /** Opens a picker for a longer jump. */
  onPressLabel: PressHandler;
}

export function Stepper({
  label,
  previousLabel,
  nextLabel,
  isPreviousDisabled,
  isNextDisabled,
  onStep,
  onPressLabel,
}: Props): ReactElement {
  return (
    <Inline gap="xs">
      <IconButton
        icon="chevron-left"
        accessibleName={previousLabel}
        isDisabled={isPreviousDisabled}
        onPress={() => onStep(-1)}
      />
      <Touchable
        onPress={onPressLabel}
        style={[layoutStyles.fill, layoutStyles.center]}
      >
        <Text variant="heading" isCentered>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        accessibleName={nextLabel}
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}
