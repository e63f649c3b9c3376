import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { listHerds } from '../../services/elephants/queries';
import { STATUS_STYLES } from '../../theme/statusStyles';
import { joinDetails } from '../../utils/text';

export function HerdsScreen({
  navigation,
}: ScreenProps<'Herds'>): ReactElement {
  const herds = usePagedQuery(listHerds);
  return (
    <Page title={t('family.herds')}>
      <PagedList
        state={herds}
        empty={
          <EmptyPrompt icon="family-tree" message={t('family.noHerds')}>
            <Button
              label={t('elephants.title')}
              onPress={() => navigation.navigate('Elephants', {})}
            />
          </EmptyPrompt>
        }
        renderRow={({
          name,
          elephantCount,
          femaleCount,
          maleCount,
          unwellCount,
        }) => (
          <ListRow
            icon="family-tree"
            title={name}
            subtitle={joinDetails(
              t('elephants.count', { count: elephantCount }),
              t('family.sexCounts', { femaleCount, maleCount }),
            )}
            badge={
              unwellCount > 0 && (
                <Chip
                  {...STATUS_STYLES.health.monitor}
                  label={t('family.toWatch', { count: unwellCount })}
                />
              )
            }
            onPress={() => navigation.navigate('Herd', { herd: name })}
          />
        )}
      />
    </Page>
  );
}
