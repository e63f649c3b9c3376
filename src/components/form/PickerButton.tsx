import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { IconName } from '../../theme/statusStyles';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputStyles } from '../Input';
import { Inline, layoutStyles } from '../layout';
import { Text } from '../Text';
import { type PressHandler, Touchable } from '../Touchable';

interface Props {
  label: string;
  /** The chosen value in words, or an empty string. */
  text: string;
  icon?: IconName;
  hasError?: boolean;
  onPress: PressHandler;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  icon = 'chevron-down',
  hasError,
  onPress,
  onClear,
}: Props): ReactElement {
  const styles = useInputStyles();
  const shownText = text || t('common.choose');
  return (
    <Inline gap="xs" style={layoutStyles.grow}>
      <Touchable
        aria-label={`${label}: ${shownText}`}
        onPress={onPress}
        style={[
          styles.frame,
          styles.padded,
          layoutStyles.grow,
          layoutStyles.shrink,
          hasError && styles.invalid,
        ]}
      >
        <Text isMuted={text === ''} numberOfLines={3} style={layoutStyles.grow}>
          {shownText}
        </Text>
        <Icon name={icon} size={22} />
      </Touchable>
      {onClear && text !== '' && (
        <IconButton
          icon="close"
          accessibleName={t('common.clear', { label })}
          onPress={onClear}
        />
      )}
    </Inline>
  );
}
