import type { PropsWithChildren, ReactElement } from 'react';
import { defineThemedStyles } from '../hooks/useAppearance';
import { RADIUS, SPACE } from '../theme/metrics';
import { Stack } from './layout';
import { Text } from './Text';

export function Card({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={styles.card}>
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.hairline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    padding: SPACE.md,
  },
}));
