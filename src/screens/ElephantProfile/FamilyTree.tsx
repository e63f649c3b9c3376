import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { defineThemedStyles } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatAge } from '../../rules/elephants';
import { getFamily } from '../../services/elephants/queries';
import { SPACE } from '../../theme/metrics';
import type { Elephant, ElephantSummary } from '../../types/elephants';
import { joinDetails } from '../../utils/text';

/**
 * The maternal line, one generation to a row. Each relative opens her or his
 * profile.
 */
export function FamilyTree({
  elephant,
}: {
  elephant: Elephant;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: family } = useLiveQuery(
    getFamily,
    elephant.id,
    elephant.motherId,
  );
  if (!family || (!family.mother && family.calves.length === 0)) {
    return null;
  }
  const generations = [
    {
      label: t('family.grandmother'),
      members: family.grandmother ? [family.grandmother] : [],
    },
    {
      label: t('family.mother'),
      members: family.mother ? [family.mother] : [],
    },
    {
      label: family.siblings.length > 0 ? t('family.siblings') : '',
      members: [elephant, ...family.siblings],
    },
    { label: t('family.calves'), members: family.calves },
  ].filter(({ members }) => members.length > 0);

  function renderMember(member: ElephantSummary): ReactElement {
    const { id, name, lifeStatus } = member;
    if (id === elephant.id) {
      return (
        <Text key={id} variant="heading">
          {name}
        </Text>
      );
    }
    return (
      <Pill
        key={id}
        label={joinDetails(
          name,
          lifeStatus === 'active'
            ? formatAge(member, today)
            : getEnumLabel('lifeStatus', lifeStatus),
        )}
        onPress={() => navigation.push('ElephantProfile', { id })}
      />
    );
  }

  return (
    <Card title={t('family.title')}>
      <View>
        {generations.map(({ label, members }, index) => (
          <Stack key={label} gap="xs" style={layoutStyles.center}>
            {index > 0 && <View style={styles.connector} />}
            {label !== '' && (
              <Text variant="caption" isMuted>
                {label}
              </Text>
            )}
            <Inline isWrapping style={styles.generation}>
              {members.map(renderMember)}
            </Inline>
          </Stack>
        ))}
      </View>
    </Card>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  connector: { backgroundColor: palette.bandEdge, height: SPACE.lg, width: 2 },
  generation: { alignSelf: 'stretch', justifyContent: 'center' },
}));
