import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { StatusChip } from '../../components/Chip';
import { RecordPicker } from '../../components/dialog/RecordPicker';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { QueryError } from '../../components/QueryError';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { closeScreen } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { listFenceSegments } from '../../services/fences/queries';
import { FENCE_OPTIONS } from '../../services/optionSources';
import { listIds, listUnique } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import { formatLength } from './FenceListRow';
import { FenceRoundStep } from './FenceRoundStep';

/**
 * Saves each section as it is passed, so a flat battery loses none of the walk.
 */
export function FenceRoundScreen({
  navigation,
}: ScreenProps<'FenceRound'>): ReactElement {
  const { dialogs, notices } = useAppStores();
  const query = useLiveQuery(listFenceSegments);
  const sections = query.data ?? [];
  const [index, setIndex] = useState(0);
  const [inspectedIds, setInspectedIds] = useState<string[]>([]);
  const section = sections[index];

  function finishSection(id: string): void {
    const ids = listUnique([...inspectedIds, id]);
    setInspectedIds(ids);
    if (index + 1 < sections.length) {
      setIndex(index + 1);
    } else {
      notices.show(t('fences.roundFinished', { count: ids.length }));
      closeScreen(navigation);
    }
  }

  async function jumpToSection(currentId: string): Promise<void> {
    const ids = await dialogs.showContent<string[]>(
      t('fences.section'),
      (close) => (
        <RecordPicker
          source={FENCE_OPTIONS}
          initialIds={[currentId]}
          onDone={close}
        />
      ),
    );
    setIndex(listIds(sections).indexOf(ids?.[0] ?? currentId));
  }

  return (
    <Page title={t('fences.round')}>
      <ScrollBody>
        <QueryError state={query} />
        {section && (
          <>
            <Card>
              <Stepper
                label={section.name}
                previousLabel={t('fences.previousSection')}
                nextLabel={t('fences.skipSection')}
                isPreviousDisabled={index === 0}
                isNextDisabled={index === sections.length - 1}
                onStep={(step) => setIndex(index + step)}
                onPressLabel={() => jumpToSection(section.id)}
              />
              <SegmentBar
                segments={[{ tone: 'green', value: inspectedIds.length }]}
                max={sections.length}
              />
              <Inline isWrapping>
                <Text variant="detail" isMuted style={layoutStyles.grow}>
                  {joinDetails(
                    t('fences.position', {
                      position: index + 1,
                      total: sections.length,
                    }),
                    formatLength(section.lengthKm),
                    inspectedIds.includes(section.id) &&
                      t('fences.alreadyInspected'),
                  )}
                </Text>
                <StatusChip of="fenceStatus" value={section.currentStatus} />
              </Inline>
            </Card>
            <FenceRoundStep
              key={section.id}
              section={section}
              onSaved={() => finishSection(section.id)}
            />
          </>
        )}
      </ScrollBody>
    </Page>
  );
}
