import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

const port = Number(process.env.PORT ?? 4179);
const viteOptions = '--config dev/vite.config.mts --outDir ../build/test';

// Tests build their records in Node, so it needs the browser's time zone.
process.env.TZ = 'Africa/Nairobi';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 15_000,
    viewport: { width: 360, height: 760 },
    timezoneId: process.env.TZ,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    // A development build keeps React's warnings, which fail a test.
    command: `vite build --mode development ${viteOptions} && vite preview --port ${port} --strictPort ${viteOptions}`,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 180_000,
  },
});
