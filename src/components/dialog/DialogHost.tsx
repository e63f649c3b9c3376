import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import Modal from 'react-native-modal';
import { defineThemedStyles, usePalette } from '../../hooks/useAppearance';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import type { DialogContent } from '../../stores/DialogStore';
import { RADIUS, SPACE } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Inline, layoutStyles } from '../layout';
import { Text } from '../Text';
import { PinPrompt } from './PinPrompt';
import { QuestionPrompt } from './QuestionPrompt';

const FADE_MS = 80;

function renderContent(
  content: DialogContent,
  close: (result: unknown) => void,
): ReactNode {
  switch (content.kind) {
    case 'question':
      return <QuestionPrompt question={content.question} onAnswer={close} />;
    case 'pin':
      return <PinPrompt onAccepted={() => close(true)} />;
    case 'custom':
      return content.render(close);
  }
}

/** The app's one modal. It shows whatever `DialogStore` holds. */
export const DialogHost = observer(function CurrentDialog() {
  const styles = useStyles();
  const palette = usePalette();
  const { dialogs } = useAppStores();
  const { current, isClosing } = dialogs;
  const dismissDialog = (): void => dialogs.close(null);
  // On iOS the native modal is still on screen when `onModalHide` fires.
  const hiddenEvent = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

  // Unmounting means a rendering error, which the open dialog could repeat on
  // retry.
  useEffect(
    () => () => {
      dialogs.close(null);
      dialogs.finishClosing();
    },
    [dialogs],
  );

  return (
    <Modal
      isVisible={current !== undefined && !isClosing}
      aria-label={current?.title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={dismissDialog}
      {...{ [hiddenEvent]: () => dialogs.finishClosing() }}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View key={current?.id} style={styles.dialog}>
          <Inline style={styles.titleBar}>
            <Text
              role="heading"
              variant="heading"
              color={palette.onBand}
              numberOfLines={3}
              style={layoutStyles.fill}
            >
              {current?.title}
            </Text>
            <IconButton
              icon="close"
              accessibleName={t('common.close')}
              color={palette.onBand}
              onPress={dismissDialog}
            />
          </Inline>
          {current &&
            renderContent(current.content, (result) => dialogs.close(result))}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
});

const useStyles = defineThemedStyles((palette) => ({
  modal: { margin: 0 },
  backdrop: { backgroundColor: palette.scrim, flex: 1 },
  container: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm },
  dialog: {
    alignSelf: 'center',
    backgroundColor: palette.pageMid,
    borderColor: palette.bandEdge,
    borderRadius: RADIUS.dialog,
    borderWidth: 2,
    flexShrink: 1,
    marginVertical: 48,
    maxWidth: 400,
    overflow: 'hidden',
    width: '100%',
  },
  titleBar: { backgroundColor: palette.band, paddingLeft: SPACE.lg },
}));
