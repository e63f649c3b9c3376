import { type ReactElement, useState } from 'react';
import { AppProviders } from './src/components/AppProviders';
import { CrashBoundary } from './src/components/CrashBoundary';
import { DialogHost } from './src/components/dialog/DialogHost';
import type { Device } from './src/device/ports';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStores } from './src/stores/createAppStores';

export function App({ device }: { device: Device }): ReactElement {
  const [stores] = useState(() => createAppStores(device));
  return (
    <AppProviders stores={stores}>
      <CrashBoundary>
        <RootNavigator />
        <DialogHost />
      </CrashBoundary>
    </AppProviders>
  );
}
