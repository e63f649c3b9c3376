import fs from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import { displayName, name as appName } from '../../app.json';
import { version } from '../../package.json';
import { TITLE_FONT } from '../../src/theme/metrics';

const readIosFile = (path) => fs.readFileSync(`ios/${path}`, 'utf8');

const info = plist.parse(readIosFile('Tuskline/Info.plist'));
const appDelegate = readIosFile('Tuskline/AppDelegate.swift');
const project = readIosFile('Tuskline.xcodeproj/project.pbxproj');

test('the app has its name, id and version', () => {
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = "org.tuskline.app"');
  expect(project).toContain(`MARKETING_VERSION = ${version};`);
});

test('the only usage strings are for the camera and photos', () => {
  expect(
    Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
  ).toEqual([
    ['NSCameraUsageDescription', expect.stringContaining('camera')],
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('photos')],
  ]);
});

test('the camera permission handler is compiled in', () => {
  expect(readIosFile('Podfile')).toContain("setup_permissions(['Camera'])");
});

test('the privacy manifest declares no collected data and no tracking', () => {
  expect(
    plist.parse(readIosFile('Tuskline/PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the settings store is excluded from iCloud backups', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the title font and the icon font are registered', () => {
  expect(info.UIAppFonts).toEqual([
    `${TITLE_FONT}.ttf`,
    'MaterialDesignIcons.ttf',
  ]);
});

test('the splash screen continues the launch screen', () => {
  expect(appDelegate).toContain(
    `initWithStoryboard("${info.UILaunchStoryboardName}"`,
  );
});

test.each([
  `${TITLE_FONT}.ttf`,
  `${info.UILaunchStoryboardName}.storyboard`,
  'Colors.xcassets',
  'Images.xcassets',
  'PrivacyInfo.xcprivacy',
])('%s is copied into the app', (fileName) => {
  const [, path] = project.match(new RegExp(`path = "?([^";]*${fileName})`));

  expect(fs.existsSync(`ios/${path}`)).toBe(true);
  expect(project).toContain(`/* ${fileName} in Resources */,`);
});

test('the app icon is 1024 pixels square and opaque, as the App Store requires', async () => {
  const icon = sharp(
    'ios/Tuskline/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
