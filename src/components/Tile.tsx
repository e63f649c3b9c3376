import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { defineThemedStyles, usePalette } from '../hooks/useAppearance';
import { CARD_SHADOW, RADIUS, SPACE } from '../theme/metrics';
import type { IconName } from '../theme/statusStyles';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Inline, layoutStyles } from './layout';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** With a count the tile is upright. Without one it is a wide strip. */
  count?: number;
  onPress: PressHandler;
}

/** The child is a chip at the end of a wide tile. */
export function Tile({
  icon,
  title,
  hint,
  count,
  onPress,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const color = usePalette().onTile;
  const picture = <Icon name={icon} size={32} color={color} />;
  const words = (
    <>
      <Text
        isSlab
        variant={count === undefined ? 'heading' : 'body'}
        color={color}
      >
        {title}
      </Text>
      <Text variant="detail" color={color} numberOfLines={3}>
        {hint}
      </Text>
    </>
  );
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Gradient name="tile" radius={RADIUS.tile - 1} />
      {count === undefined ? (
        <Inline gap="md" isWrapping>
          {picture}
          <View style={styles.words}>{words}</View>
          {children}
        </Inline>
      ) : (
        <>
          <Inline>
            <Text
              variant="figure"
              isBold
              color={color}
              style={layoutStyles.fill}
            >
              {count}
            </Text>
            {picture}
          </Inline>
          {words}
        </>
      )}
    </Touchable>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  tile: {
    backgroundColor: palette.tileLow,
    borderColor: palette.bandEdge,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
    flexGrow: 1,
    padding: SPACE.md,
  },
  words: { flexBasis: 140, flexGrow: 1 },
}));
