import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
} from 'react';
import { ClockWatcher } from '../components/ClockWatcher';
import { useAppStores } from '../hooks/useAppStores';
import { ScreenVisibilityContext } from '../hooks/useLiveQuery';
import { StartingScreen } from '../screens/Setup/StartingScreen';
import type { RouteParams } from '../types/routes';
import { SCREENS } from './screens';

const NativeStack = createNativeStackNavigator();

const FIRST_ROUTES = {
  firstRun: 'FirstRun',
  pinSetup: 'PinSetup',
  recovery: 'Recovery',
  ready: 'Dashboard',
} satisfies Record<string, keyof RouteParams>;

function ScreenVisibility({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const [isVisible] = useState(() => observable.box(isFocused));
  useEffect(
    () => runInAction(() => isVisible.set(isFocused)),
    [isFocused, isVisible],
  );
  return (
    <ScreenVisibilityContext value={isVisible}>
      {children}
    </ScreenVisibilityContext>
  );
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenVisibility>{children}</ScreenVisibility>;
}

export const RootNavigator = observer(function Navigator() {
  const { lifecycle, session, services, dialogs, notices } = useAppStores();
  const { phase } = lifecycle;

  useEffect(() => {
    lifecycle
      .start()
      .then(() => services.device.hideSplashScreen())
      .catch((error: unknown) => dialogs.showError(error));
  }, [dialogs, lifecycle, services]);

  if (phase === 'starting') {
    return <StartingScreen />;
  }
  return (
    // A new key resets navigation when the phase or the user changes.
    <NavigationContainer
      key={`${phase}:${session.actor.id}:${session.actor.role}`}
      onStateChange={(state) => notices.onStackDepthChanged(state?.index ?? 0)}
      documentTitle={{ enabled: false }}
    >
      {phase === 'ready' && <ClockWatcher />}
      <NativeStack.Navigator
        initialRouteName={FIRST_ROUTES[phase]}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <NativeStack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
          />
        ))}
      </NativeStack.Navigator>
    </NavigationContainer>
  );
});
