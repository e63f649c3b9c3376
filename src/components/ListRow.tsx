import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineThemedStyles, useAppearance } from '../hooks/useAppearance';
import { RADIUS, SPACE } from '../theme/metrics';
import type { IconName } from '../theme/statusStyles';
import { Inline, layoutStyles } from './layout';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';
import { type PressHandler, Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /**
   * Free text under the subtitle, cut to two lines if the row opens its record.
   */
  note?: string;
  icon?: IconName;
  photoUri?: string | null;
  /**
   * A chip or a figure at the right. It moves under the text when that is
   * large.
   */
  badge?: ReactNode;
  /** A button of its own, outside the row's tap target. */
  action?: ReactNode;
  onPress?: PressHandler;
}

/** Children are chips under the text. */
export function ListRow({
  title,
  subtitle,
  note,
  icon,
  photoUri,
  badge,
  action,
  onPress,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const { isCompact } = useAppearance();
  const content = (
    <>
      {icon && <Thumbnail icon={icon} photoUri={photoUri} />}
      <View style={layoutStyles.fill}>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" isMuted numberOfLines={4}>
            {subtitle}
          </Text>
        )}
        {Boolean(note) && (
          <Text variant="detail" numberOfLines={onPress ? 2 : undefined}>
            {note}
          </Text>
        )}
        {Boolean(children || (isCompact && badge)) && (
          <Inline gap="xs" isWrapping style={styles.chips}>
            {isCompact && badge}
            {children}
          </Inline>
        )}
      </View>
      {!isCompact && badge}
    </>
  );
  const contentStyle = [styles.content, !isCompact && layoutStyles.fill];
  return (
    <View style={[styles.card, !isCompact && styles.horizontal]}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.hairline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  horizontal: { alignItems: 'center', flexDirection: 'row' },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: 68,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  chips: { marginTop: SPACE.xs },
  action: { padding: SPACE.sm },
}));
