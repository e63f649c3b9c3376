import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { displayName, name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { TITLE_FONT } from '../../src/theme/metrics';
import { PALETTES } from '../../src/theme/palette';

const MAIN = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => ['uses-permission', 'color'].includes(tag),
});

const readText = (path) => fs.readFileSync(path, 'utf8');
const readXml = (path) => parser.parse(readText(path), true);
const readPermissions = (path) =>
  readXml(path).manifest['uses-permission'] ?? [];

const { application } = readXml(`${MAIN}/AndroidManifest.xml`).manifest;
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(`${MAIN}/java/org/tuskline/app/MainActivity.kt`);

test('the app has its name, id and version', () => {
  const { resources } = readXml(`${MAIN}/res/values/strings.xml`);

  expect(resources.string['#text']).toBe(displayName);
  expect(mainActivity).toContain(`String = "${appName}"`);
  expect(buildScript).toContain('applicationId "org.tuskline.app"');
  expect(buildScript).toContain(`versionName "${version}"`);
});

test("with the libraries' manifests merged, the release asks for CAMERA alone", () => {
  const permissions = [
    MAIN,
    'android/app/src/release',
    ...Object.keys(dependencies).flatMap((name) => [
      `node_modules/${name}/android/src/main`,
      `node_modules/${name}/platforms/android/src/main`,
    ]),
  ]
    .map((directory) => `${directory}/AndroidManifest.xml`)
    .filter(fs.existsSync)
    .flatMap(readPermissions);
  const names = new Set(permissions.map(({ name }) => name));

  permissions
    .filter(({ node }) => node === 'remove')
    .forEach(({ name }) => names.delete(name));

  expect([...names]).toEqual(['android.permission.CAMERA']);
});

test('the debug build can reach Metro', () => {
  expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
    { name: 'android.permission.INTERNET' },
  ]);
});

test('system backup is off', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  (section) => {
    const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);

    expect(rules['data-extraction-rules'][section]).toEqual({
      exclude: expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref', 'external'].map(
          (domain) => ({ domain, path: '.' }),
        ),
      ),
    });
  },
);

test('the release is signed with a key from outside the repository', () => {
  expect(buildScript).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
  expect(buildScript).toContain('storeFile file(TUSKLINE_STORE_FILE)');
  expect(readText('android/gradle.properties')).not.toContain('TUSKLINE_');
});

test('the activity sets the fragment factory before it restores its state', () => {
  expect(mainActivity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s,
  );
});

test('the window is edge to edge and does not pan for the keyboard', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
  expect(application.activity.windowSoftInputMode).toBe('adjustResize');
});

test('the assets hold the title font', () => {
  const [, directory] = buildScript.match(/assets\.srcDir "(.+)"/);

  expect(fs.readdirSync(`android/app/${directory}/fonts`)).toContain(
    `${TITLE_FONT}.ttf`,
  );
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s splash screen has the page colour', (scheme, directory) => {
  const { resources } = readXml(`${MAIN}/res/${directory}/colors.xml`);

  expect(resources.color).toContainEqual({
    name: 'bootsplash_background',
    '#text': PALETTES[scheme].pageMid,
  });
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  '%s has a legacy and an adaptive launcher icon',
  (density) => {
    expect(fs.readdirSync(`${MAIN}/res/mipmap-${density}`)).toEqual([
      'ic_launcher.png',
      'ic_launcher_foreground.png',
    ]);
  },
);
