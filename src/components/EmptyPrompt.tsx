import type { PropsWithChildren, ReactElement } from 'react';
import { defineThemedStyles, usePalette } from '../hooks/useAppearance';
import { RADIUS, SPACE } from '../theme/metrics';
import type { IconName } from '../theme/statusStyles';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

/**
 * Says why there is nothing here. Children are the buttons that change that.
 */
export function EmptyPrompt({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Stack style={styles.frame}>
      <Icon name={icon} size={40} color={palette.outline} />
      <Text isMuted isCentered>
        {message}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    borderColor: palette.bandEdge,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 1,
    padding: SPACE.lg,
  },
}));
