import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { defineThemedStyles } from '../../hooks/useAppearance';
import { t } from '../../i18n';
import {
  cycleTusk,
  type EarMarkKind,
  isEarComplete,
  listEarPositions,
  setEarPositions,
  type Side,
  toggleEarPosition,
} from '../../rules/earMarks';
import type { SeekMarks } from '../../rules/seek';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics';
import type { IconName } from '../../theme/statusStyles';
import { describeMark } from './describeMark';
import { DRAWING_SIZE, HeadDrawing } from './HeadDrawing';

interface Point {
  x: number;
  y: number;
}

/**
 * Points on the animal's right half of the drawing, with each ear's clock
 * position.
 */
const EAR_ZONES = [
  { x: 34, y: 62, right: '9', left: '3' },
  { x: 44, y: 116, right: '8', left: '4' },
  { x: 80, y: 160, right: '7', left: '5' },
];
const TUSK_ZONE = { x: 84, y: 230 };
const SIDES: Side[] = ['right', 'left'];
const MARK_ICONS = { Tear: 'triangle', Hole: 'circle-double' } satisfies Record<
  EarMarkKind,
  IconName
>;

interface ZoneProps {
  side: Side;
  point: Point;
  accessibleName: string;
  isMarked: boolean;
  onPress(): void;
}

function Zone({
  side,
  point,
  accessibleName,
  isMarked,
  onPress,
  children,
}: PropsWithChildren<ZoneProps>): ReactElement {
  const styles = useStyles();
  const xPercent = (point.x / DRAWING_SIZE.width) * 100;
  const offset = {
    left: `${side === 'right' ? xPercent : 100 - xPercent}%`,
    top: `${(point.y / DRAWING_SIZE.height) * 100}%`,
  } as const;
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.zone, offset, isMarked && styles.marked]}
    >
      {children}
    </Touchable>
  );
}

export interface MarksProps {
  marks: SeekMarks;
  onChange(marks: SeekMarks): void;
}

/**
 * The head with tappable ear zones and tusks. A tap on an ear toggles a mark of
 * `kind`.
 */
export function HeadPicker({
  marks,
  kind,
  onChange,
}: MarksProps & { kind: EarMarkKind }): ReactElement {
  const styles = useStyles();

  function renderEarZone(
    side: Side,
    zone: (typeof EAR_ZONES)[number],
  ): ReactElement {
    const position = zone[side];
    const presentKinds = (['Tear', 'Hole'] as const).filter((other) =>
      listEarPositions(marks, side, other).includes(position),
    );
    const accessibleName = [
      t(`identify.${side}.zone`, { position }),
      ...presentKinds.map((other) => t(`identify.${other}.name`)),
    ].join(', ');
    return (
      <Zone
        key={position}
        side={side}
        point={zone}
        accessibleName={accessibleName}
        isMarked={presentKinds.length > 0}
        onPress={() => onChange(toggleEarPosition(marks, side, kind, position))}
      >
        <Text variant="detail" isBold>
          {position}
        </Text>
        <Inline gap="xs">
          {presentKinds.map((other) => (
            <Icon key={other} name={MARK_ICONS[other]} size={14} />
          ))}
        </Inline>
      </Zone>
    );
  }

  function renderTuskZone(side: Side): ReactElement {
    const value = marks[`${side}Tusk`];
    const knownIcon = value === '1' ? 'check-bold' : 'close-thick';
    return (
      <Zone
        key={side}
        side={side}
        point={TUSK_ZONE}
        accessibleName={describeMark(`${side}Tusk`, value)}
        isMarked={value !== undefined}
        onPress={() => onChange(cycleTusk(marks, side))}
      >
        <Icon name={value === undefined ? 'help' : knownIcon} size={20} />
      </Zone>
    );
  }

  return (
    <Stack gap="xs">
      <Inline style={styles.sides}>
        {SIDES.map((side) => (
          <View key={side} style={layoutStyles.shrink}>
            <Text isBold isCentered>
              {t(`identify.${side}.title`)}
            </Text>
            <Text variant="caption" isMuted isCentered>
              {t(`identify.${side}.viewer`)}
            </Text>
          </View>
        ))}
      </Inline>
      <View style={styles.drawing}>
        <HeadDrawing marks={marks} />
        {SIDES.flatMap((side) => [
          ...EAR_ZONES.map((zone) => renderEarZone(side, zone)),
          renderTuskZone(side),
        ])}
      </View>
      <Inline style={styles.sides}>
        {SIDES.map((side) => {
          const positions = listEarPositions(marks, side, kind);
          const isComplete = isEarComplete(marks, side, kind);
          const label = t(
            `identify.${kind}.${positions.length > 0 ? 'noMore' : 'none'}`,
          );
          return (
            <Stack key={side} gap="xs" style={layoutStyles.fill}>
              <Text variant="detail" isCentered>
                {describeMark(`${side}Tusk`, marks[`${side}Tusk`])}
              </Text>
              <Pill
                role="checkbox"
                label={label}
                accessibleName={`${label}: ${t(`identify.${side}.title`)}`}
                isSelected={isComplete}
                onPress={() =>
                  onChange(
                    setEarPositions(marks, side, kind, positions, !isComplete),
                  )
                }
              />
            </Stack>
          );
        })}
      </Inline>
    </Stack>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  drawing: {
    alignSelf: 'center',
    aspectRatio: DRAWING_SIZE.width / DRAWING_SIZE.height,
    maxWidth: 330,
    width: '100%',
  },
  sides: { justifyContent: 'space-between' },
  zone: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    justifyContent: 'center',
    margin: -TOUCH_SIZE / 2,
    position: 'absolute',
  },
  marked: {
    backgroundColor: palette.band,
    borderColor: palette.ink,
    borderWidth: 3,
  },
}));
