import { observer } from 'mobx-react-lite';
import { type PropsWithChildren, useMemo } from 'react';
import {
  StatusBar,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Appearance, AppearanceContext } from '../hooks/useAppearance';
import { ActorContext, AppStoresContext } from '../hooks/useAppStores';
import type { AppStores } from '../stores/createAppStores';
import { TEXT_SCALES } from '../theme/metrics';
import { layoutStyles } from './layout';

/** Below this width, measured in normal-size text, columns stack. */
const MIN_TWO_COLUMN_WIDTH = 305;
/** Wider screens keep a large phone's layout. */
const MAX_PHONE_WIDTH = 412;

export const AppProviders = observer(function Providers({
  stores,
  children,
}: PropsWithChildren<{ stores: AppStores }>) {
  const { colorScheme, textSize } = stores.preferences.values;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();
  const scheme = colorScheme === 'system' ? systemScheme : colorScheme;
  const textScale = TEXT_SCALES[textSize];
  const scaledWidth =
    Math.min(width, MAX_PHONE_WIDTH) / (textScale * fontScale);
  const appearance = useMemo(
    (): Appearance => ({
      scheme,
      textScale,
      scaledWidth,
      isCompact: scaledWidth < MIN_TWO_COLUMN_WIDTH,
    }),
    [scheme, textScale, scaledWidth],
  );

  function observeTouch(): boolean {
    stores.session.recordActivity();
    return false;
  }

  return (
    <AppStoresContext value={stores}>
      <ActorContext value={stores.session.actor}>
        <AppearanceContext value={appearance}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar
                barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
              />
              <View
                style={layoutStyles.fill}
                onStartShouldSetResponderCapture={observeTouch}
              >
                {children}
              </View>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </AppearanceContext>
      </ActorContext>
    </AppStoresContext>
  );
});
