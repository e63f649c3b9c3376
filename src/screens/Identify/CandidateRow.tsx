import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CommandButton } from '../../components/CommandButton';
import { layoutStyles } from '../../components/layout';
import { Text } from '../../components/Text';
import { usePalette } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { compareMarks } from '../../rules/identification';
import type { SeekAttribute, SeekMarks } from '../../rules/seek';
import { saveSighting } from '../../services/sightings/commands';
import type { ElephantSummary } from '../../types/elephants';
import { ElephantListRow } from '../Elephants/ElephantListRow';
import { describeMark } from './describeMark';

interface Props {
  elephant: ElephantSummary;
  recorded: SeekMarks;
  observation: SeekMarks;
}

export function CandidateRow({
  elephant,
  recorded,
  observation,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const { tones, dangerText } = usePalette();
  const { matching, differing, unrecorded } = compareMarks(
    observation,
    recorded,
  );
  const listNames = (attributes: SeekAttribute[]): string =>
    attributes
      .map((attribute) => t(`identify.attributes.${attribute}`))
      .join(', ')
      .toLowerCase();
  return (
    <ElephantListRow
      elephant={elephant}
      badge={null}
      action={
        <CommandButton
          command={saveSighting}
          label={t('identify.seen')}
          accessibleName={t('identify.seenNamed', { name: elephant.name })}
          onPress={() =>
            navigation.navigate('SightingForm', { elephantId: elephant.id })
          }
        />
      }
    >
      <View style={layoutStyles.fill}>
        {matching.length > 0 && (
          <Text variant="caption" color={tones.green.text}>
            {t('identify.matches', { list: listNames(matching) })}
          </Text>
        )}
        {differing.length > 0 && (
          <Text variant="caption" color={dangerText}>
            {t('identify.differs', {
              list: differing
                .map((attribute) =>
                  describeMark(attribute, recorded[attribute]),
                )
                .join('; ')
                .toLowerCase(),
            })}
          </Text>
        )}
        {unrecorded.length > 0 && (
          <Text variant="caption" isMuted>
            {t('identify.unrecorded', { list: listNames(unrecorded) })}
          </Text>
        )}
      </View>
    </ElephantListRow>
  );
}
