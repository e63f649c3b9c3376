import type { ReactElement } from 'react';
import type { IconName } from '../theme/statusStyles';
import { Icon } from './Icon';
import { layoutStyles } from './layout';
import { type PressHandler, Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibleName: string;
  color?: string;
  isDisabled?: boolean;
  onPress: PressHandler;
}

export function IconButton({
  icon,
  accessibleName,
  color,
  isDisabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={layoutStyles.center}
    >
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}
