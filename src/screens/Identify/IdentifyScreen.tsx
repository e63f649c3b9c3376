import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { Heading } from '../../components/Heading';
import { LabeledValue } from '../../components/LabeledValue';
import { Inline } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Pill } from '../../components/Pill';
import { QueryError } from '../../components/QueryError';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { defineThemedStyles, useAppearance } from '../../hooks/useAppearance';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { rankCandidates } from '../../rules/identification';
import { formatSeekCode, type SeekMarks } from '../../rules/seek';
import {
  listElephantsByIds,
  listIdentityCandidates,
} from '../../services/elephants/queries';
import { SPACE } from '../../theme/metrics';
import { listIds } from '../../utils/collections';
import { CandidateRow } from './CandidateRow';
import { MarksPicker } from './MarksPicker';

const SHORTLIST_STEP = 5;
const PINNED_COUNT = 3;

export function IdentifyScreen({
  navigation,
}: ScreenProps<'Identify'>): ReactElement {
  const styles = useStyles();
  const { isCompact } = useAppearance();
  const [observation, setObservation] = useState<SeekMarks>({});
  const [shortlistSize, setShortlistSize] = useState(SHORTLIST_STEP);
  const candidates = useLiveQuery(listIdentityCandidates);
  const code = formatSeekCode(observation);
  const ranking = useMemo(
    () => (code ? rankCandidates(candidates.data ?? [], observation) : []),
    [candidates.data, code, observation],
  );
  const topCandidates = ranking.slice(0, shortlistSize);
  const { data: elephants = [] } = useLiveQuery(
    listElephantsByIds,
    listIds(topCandidates),
  );
  const shortlist = topCandidates.flatMap(({ id, marks }) =>
    elephants
      .filter((elephant) => elephant.id === id)
      .map((elephant) => ({ elephant, marks })),
  );
  return (
    <Page title={t('identify.title')}>
      <ScrollBody>
        <MarksPicker marks={observation} onChange={setObservation} />
        <Heading title={t('identify.shortlist')}>
          {code !== '' && (
            <Pill
              label={t('identify.reset')}
              onPress={() => setObservation({})}
            />
          )}
        </Heading>
        <QueryError state={candidates} />
        {candidates.data?.length === 0 && <EmptyListPrompt list="elephants" />}
        {code === '' && <Text isMuted>{t('identify.prompt')}</Text>}
        {shortlist.map(({ elephant, marks }) => (
          <CandidateRow
            key={elephant.id}
            elephant={elephant}
            recorded={marks}
            observation={observation}
          />
        ))}
        {ranking.length > shortlistSize && (
          <Button
            icon="chevron-down"
            label={t('common.showMore')}
            onPress={() => setShortlistSize(shortlistSize + SHORTLIST_STEP)}
          />
        )}
        <LabeledValue label={t('identify.code')} value={code} />
      </ScrollBody>
      {/* The top matches stay in view while the drawing is being tapped. */}
      {shortlist.length > 0 && (
        <Inline
          role="group"
          aria-label={t('identify.shortlist')}
          style={styles.topMatches}
        >
          {shortlist
            .slice(0, isCompact ? 1 : PINNED_COUNT)
            .map(({ elephant: { id, name, photoUri } }, index) => (
              <Touchable
                key={id}
                onPress={() => navigation.push('ElephantProfile', { id })}
                style={styles.topMatch}
              >
                <Thumbnail icon="elephant" photoUri={photoUri} size={36} />
                <Text
                  variant="caption"
                  isBold
                  numberOfLines={2}
                >{`${index + 1}. ${name}`}</Text>
              </Touchable>
            ))}
        </Inline>
      )}
    </Page>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  topMatches: {
    backgroundColor: palette.surface,
    borderTopColor: palette.hairline,
    borderTopWidth: 1,
    paddingHorizontal: SPACE.lg,
  },
  topMatch: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.xs,
  },
}));
