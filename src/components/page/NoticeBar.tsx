import { observer } from 'mobx-react-lite';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStores } from '../../hooks/useAppStores';
import { ScreenVisibilityContext } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { SPACE } from '../../theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';

const NOTICE_DURATION_MS = 8000;

export const NoticeBar = observer(function CurrentNotice() {
  const { notices } = useAppStores();
  const notice = useContext(ScreenVisibilityContext).get()
    ? notices.current
    : null;

  useEffect(() => {
    const timer =
      notice && setTimeout(() => notices.dismiss(), NOTICE_DURATION_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [notice, notices]);

  async function undoAction(): Promise<void> {
    notices.dismiss();
    await notice?.onUndo?.();
  }

  return (
    notice && (
      <View style={styles.frame}>
        <Banner tone="blue" icon="information-outline" message={notice.message}>
          {notice.onUndo && (
            <Button icon="undo" label={t('common.undo')} onPress={undoAction} />
          )}
        </Banner>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
