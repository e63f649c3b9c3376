import type { ReactElement } from 'react';
import {
  defineThemedStyles,
  useAppearance,
  usePalette,
} from '../../hooks/useAppearance';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../theme/metrics';
import type { IconName } from '../../theme/statusStyles';
import { Icon } from '../Icon';
import { Inline, layoutStyles } from '../layout';
import { Text } from '../Text';

export function TitlePlate({
  title,
  icon,
}: {
  title: string;
  icon?: IconName;
}): ReactElement {
  const styles = useStyles();
  const { onBand } = usePalette();
  const { isCompact } = useAppearance();
  return (
    <Inline style={[styles.plate, icon && styles.iconBalance]}>
      <Text
        role="heading"
        variant={isCompact ? 'body' : 'title'}
        isSlab
        isCentered
        color={onBand}
        numberOfLines={2}
        style={layoutStyles.fill}
      >
        {title}
      </Text>
      {icon && <Icon name={icon} color={onBand} />}
    </Inline>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  plate: {
    backgroundColor: palette.band,
    borderColor: palette.bandEdge,
    borderRadius: RADIUS.plate,
    borderWidth: 2,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
  },
  iconBalance: { paddingLeft: 40 },
}));
