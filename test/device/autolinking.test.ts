import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { dependencies } from '../../package.json';

const NATIVE_PACKAGES = Object.keys(dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    fs
      .readdirSync(`node_modules/${name}`)
      .some((fileName) => fileName.endsWith('.podspec')),
);

let config;

beforeAll(() => {
  config = JSON.parse(
    execFileSync(process.execPath, [
      'node_modules/react-native/cli.js',
      'config',
    ]),
  );
});

test.each(NATIVE_PACKAGES)('%s is linked on both platforms', (name) => {
  expect(config.dependencies[name].platforms).toMatchObject({
    android: { packageInstance: expect.stringMatching(/^new /) },
    ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
  });
});
