import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { usePalette } from '../hooks/useAppearance';
import type { IconName } from '../theme/statusStyles';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative. The control or the text beside it carries the meaning. */
export function Icon({ name, size = 24, color }: Props): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.ink}
    />
  );
}
