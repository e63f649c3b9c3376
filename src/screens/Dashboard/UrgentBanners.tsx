import { CommonActions } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Inline } from '../../components/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { discardDraft } from '../../services/drafts/commands';
import { listMyDrafts } from '../../services/drafts/queries';
import { confirmClock } from '../../services/reserve/commands';

/** A doubtful date, a failed alert pass and unsaved drafts. */
export const UrgentBanners = observer(function Banners() {
  const { changes, commands, lifecycle } = useAppStores();
  const navigation = useAppNavigation();
  const { data: drafts = [] } = useLiveQuery(listMyDrafts);
  return (
    <>
      {changes.clockProblem && (
        <Banner
          tone="amber"
          icon="calendar-alert-outline"
          message={t('clock.banner')}
        >
          <Button
            label={t('clock.check')}
            onPress={() => commands.run(confirmClock, {})}
          />
        </Banner>
      )}
      {changes.alertPassError !== null && (
        <Banner
          tone="red"
          icon="bell-off-outline"
          message={t('alerts.passFailed', { reason: changes.alertPassError })}
        >
          <Button
            label={t('common.retry')}
            onPress={() => lifecycle.handleClockTick()}
          />
        </Banner>
      )}
      {drafts.map(({ id, title, routeName, routeParams }) => (
        <Banner
          key={id}
          tone="blue"
          icon="file-edit-outline"
          message={t('drafts.offer', { title })}
        >
          <Inline>
            <Button
              label={t('drafts.discard')}
              onPress={() => commands.run(discardDraft, { id })}
            />
            <Button
              variant="primary"
              label={t('common.continue')}
              onPress={() =>
                navigation.dispatch(
                  CommonActions.navigate(routeName, {
                    ...routeParams,
                    draftId: id,
                  }),
                )
              }
            />
          </Inline>
        </Banner>
      ))}
    </>
  );
});
