import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineThemedStyles, usePalette } from '../hooks/useAppearance';
import { RADIUS } from '../theme/metrics';
import type { IconName } from '../theme/statusStyles';
import { Icon } from './Icon';
import { StoredPhoto } from './StoredPhoto';

interface Props {
  /** Shown when there is no photo. */
  icon: IconName;
  photoUri?: string | null;
  size?: number;
}

export function Thumbnail({ icon, photoUri, size = 52 }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {/* The key stops a recycled row from showing the previous animal's photo. */}
      {photoUri ? (
        <StoredPhoto key={photoUri} photoUri={photoUri} resizeMode="cover" />
      ) : (
        <Icon name={icon} size={size * 0.62} color={palette.onTile} />
      )}
    </View>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: palette.tileTop,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
