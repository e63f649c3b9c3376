import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { ensureDemoReserve } from './demo/generateReserve';

const isDemo = new URLSearchParams(location.search).has('demo');
const device = createBrowserDevice(isDemo ? 'tuskline-demo' : 'tuskline');
const root = createRoot(document.getElementById('root') as HTMLElement);

if (isDemo) {
  const databases = {
    ...device.databases,
    open: device.databases.openBuffered,
  };
  await ensureDemoReserve({ ...device, databases }, (fraction) =>
    root.render(
      <center>{`Building the demo reserve: ${Math.round(fraction * 100)}%`}</center>,
    ),
  );
}
root.render(<App device={device} />);
