import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { IOSConfig, XML } from 'expo/config-plugins';
import plist from 'plist';
import { PNG } from 'pngjs';
import app from '../../app.json';
import { version } from '../../package.json';
import { colors, fonts } from '../../src/components/theme';
import { LANGUAGES } from '../../src/utils/locale/language';
import { allOf, read } from './files';

const ASSETS = 'ios/Zidar/Images.xcassets';
const info = plist.parse(read('ios/Zidar/Info.plist'));
const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
const { objects } = project.hash.project;
const assetSet = (name) => JSON.parse(read(`${ASSETS}/${name}/Contents.json`));

/** The values that a build setting takes across the configurations. */
function setting(name) {
  const values = Object.values(objects.XCBuildConfiguration).map((c) => c.buildSettings?.[name]);
  return [...new Set(values.filter(Boolean).map(String))];
}

/** The paths of the files under a group of the project, apart from those that a build makes. */
function filesIn(id, folder) {
  const { path = '', children, sourceTree } = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  if (path === 'Pods' || sourceTree === 'BUILT_PRODUCTS_DIR') return [];
  const here = join(folder, path.replaceAll('"', ''));
  return children ? children.flatMap(({ value }) => filesIn(value, here)) : [here];
}

test('every file that the project names exists', () => {
  const files = filesIn(project.getFirstProject().firstProject.mainGroup, 'ios');
  expect(files).toContain(join('assets', 'fonts', `${fonts.regular}.ttf`));
  expect(files.filter((file) => !existsSync(file))).toEqual([]);
});

test("the Podfile finds its scripts, and asks for the project's iOS version", () => {
  const podfile = read('ios/Podfile');
  const scripts = allOf(podfile, /require_relative '(.+)'/g);
  expect(scripts.map((script) => existsSync(join('ios', `${script}.rb`)))).toEqual([true, true]);
  expect(podfile).toContain('use_expo_modules!');
  expect(podfile).toContain("platform :ios, '16.4'");
  expect(setting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['16.4']);
});

test('it is named Zidar, and starts the component that index.js registers', () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['ro.zidar.app']);
  expect(read('ios/Zidar/AppDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
});

test("the version is package.json's", () => {
  expect(setting('MARKETING_VERSION')).toEqual([version]);
  expect(info.CFBundleShortVersionString).toBe('$(MARKETING_VERSION)');
  expect(info.CFBundleVersion).toBe('$(MARKETING_VERSION)');
});

test("it declares the app's languages", () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test("it packs the theme's fonts, and lists them with the one that the icons' pod packs", () => {
  const files = Object.values(fonts).map((font) => `${font}.ttf`);
  const [resources] = Object.values(objects.PBXResourcesBuildPhase);
  const packed = resources.files
    .map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef])
    .map(({ path }) => basename(path.replaceAll('"', '')));
  const icons = readdirSync('node_modules/@react-native-vector-icons/material-design-icons/fonts');

  expect(packed.filter((file) => file.endsWith('.ttf'))).toEqual(files);
  expect(info.UIAppFonts).toEqual([...files, ...icons]);
});

test('it stays light when the system is dark', () => {
  expect(info.UIUserInterfaceStyle).toBe('Light');
});

test('it asks for no permission, backs up no records, and allows http only locally', () => {
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the icon is 1024 px, with no alpha channel', () => {
  const [{ filename }] = assetSet('AppIcon.appiconset').images;
  const icon = PNG.sync.read(readFileSync(`${ASSETS}/AppIcon.appiconset/${filename}`));
  expect([icon.width, icon.height, icon.alpha]).toEqual([1024, 1024, false]);
});

test('the launch screen shows the icon on the page colour', async () => {
  const { document } = await XML.parseXMLAsync(read('ios/Zidar/LaunchScreen.storyboard'));
  const [view] = document.scenes[0].scene[0].objects[0].viewController[0].view;
  const imageSet = `${view.subviews[0].imageView[0].$.image}.imageset`;
  const [{ color }] = assetSet(`${view.color[0].$.name}.colorset`).colors;
  const { red, green, blue } = color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.page);
  expect(readdirSync(`${ASSETS}/${imageSet}`).filter((file) => file.endsWith('.png'))).toEqual(
    assetSet(imageSet).images.map(({ filename }) => filename),
  );
});
