import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { defineThemedStyles } from '../../hooks/useAppearance';
import { SPACE } from '../../theme/metrics';
import { Gradient } from '../Gradient';
import { layoutStyles } from '../layout';
import { NoticeBar } from './NoticeBar';

interface Props {
  header?: ReactNode;
  footer?: ReactNode;
}

/** The gradient, the safe areas, and a footer that stays above the keyboard. */
export function PageFrame({
  header,
  footer,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Gradient name="page" />
      <SafeAreaView style={layoutStyles.fill}>
        <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
          {header}
          <View style={layoutStyles.fill}>{children}</View>
          <NoticeBar />
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </View>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  page: { backgroundColor: palette.pageMid, flex: 1 },
  footer: {
    borderTopColor: palette.hairline,
    borderTopWidth: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
}));
