import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import { XML } from 'expo/config-plugins';
import { PNG } from 'pngjs';
import app from '../../app.json';
import { version } from '../../package.json';
import { linkedPackages } from '../../scripts/native/autolinking';
import { colors, fonts } from '../../src/components/theme';
import { LANGUAGES } from '../../src/utils/locale/language';
import { allOf, read } from './files';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const properties = read('android/gradle.properties');
const kotlin = (name) => read(`${MAIN}/java/ro/zidar/app/${name}.kt`);
const resource = (path) => read(`${MAIN}/res/${path}`);
const readManifest = async (path) => (await XML.parseXMLAsync(read(path))).manifest;
const permissionsOf = (manifest) => (manifest['uses-permission'] ?? []).map(({ $ }) => $);

let manifest, application, activity;

beforeAll(async () => {
  manifest = await readManifest(`${MAIN}/AndroidManifest.xml`);
  application = manifest.application[0].$;
  activity = manifest.application[0].activity[0].$;
});

test("with every linked library's manifest merged in, the internet is the only permission", async () => {
  const paths = linkedPackages('android')
    .flatMap(({ gradleProjects }) => gradleProjects)
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const libraries = await Promise.all(paths.map(readManifest));

  const merged = new Set();
  for (const permission of [...libraries, manifest].flatMap(permissionsOf)) {
    if (permission['tools:node'] === 'remove') merged.delete(permission['android:name']);
    else merged.add(permission['android:name']);
  }
  expect(paths).toContainEqual(expect.stringContaining('expo-image'));
  expect([...merged]).toEqual(['android.permission.INTERNET']);
  expect(gradle).toContain('exclude group: "com.android.installreferrer"');
});

test('a release is signed with the upload key or not at all', () => {
  expect(allOf(gradle, /signingConfig (.+)/g)).toEqual(['signingConfigs.findByName("upload")']);
});

test("the version is package.json's, and fits a version code", () => {
  expect(gradle).toMatch(/appVersion = .*package\.json.*\.version/);
  expect(allOf(gradle, /version(?:Code|Name) (.+)/g)).toEqual(['appVersionCode', 'appVersion']);
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test('it is named Zidar, and starts the component that index.js registers', () => {
  expect(resource('values/strings.xml')).toContain(`>${app.displayName}<`);
  expect(kotlin('MainActivity')).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(kotlin('MainActivity')).toContain('super.onCreate(null)');
  expect(kotlin('MainApplication')).toContain('jsMainModulePath = "index"');
});

test("it declares the app's languages", () => {
  expect(allOf(resource('xml/locales_config.xml'), /android:name="(.+)"/g)).toEqual(LANGUAGES);
  expect(allOf(gradle, /resourceConfigurations \+= (.+)/g).map(JSON.parse)).toEqual([LANGUAGES]);
});

test("it packs the theme's fonts", () => {
  const [folder] = allOf(gradle, /from rootProject\.file\("(.+)"\)/g);
  const packed = readdirSync(join('android', folder));
  for (const font of Object.values(fonts)) expect(packed).toContain(`${font}.ttf`);
});

test("it keeps the theme's colours when the system is dark", () => {
  for (const name of ['page', 'action']) {
    expect(resource('values/colors.xml')).toContain(`"${name}">${colors[name]}<`);
  }
  expect(resource('values/styles.xml')).toContain('"Theme.AppCompat.Light.NoActionBar"');
  expect(resource('values/styles.xml')).toMatch(/forceDarkAllowed.*>false</);
  expect(kotlin('MainApplication')).toContain('MODE_NIGHT_NO');
});

test('records have room, and are not backed up or transferred', () => {
  expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
});

test('plain http is left to the build type', () => {
  expect(application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
});

test('the window is set up as the keyboard controller expects', () => {
  expect(properties).toMatch(/^edgeToEdgeEnabled=true$/m);
  expect(activity['android:windowSoftInputMode']).toBe('adjustResize');
});

test('the Gradle plugins are where settings.gradle looks for them', () => {
  const folders = allOf(read('android/settings.gradle'), /includeBuild\("(.+)"\)/g);
  expect(folders).toContainEqual(expect.stringContaining('expo-gradle-plugin'));
  expect(folders.filter((folder) => !existsSync(join('android', folder)))).toEqual([]);
});

test('every resource file is well formed, and refers only to resources that exist', async () => {
  const files = readdirSync(`${MAIN}/res`, { recursive: true });
  const texts = files.filter((file) => file.endsWith('.xml')).map(resource);
  await Promise.all(texts.map((text) => XML.parseXMLAsync(text)));

  const all = [read(`${MAIN}/AndroidManifest.xml`), ...texts].join('\n');
  const defined = [
    ...files.map((file) => `${basename(dirname(file)).split('-')[0]}/${parse(file).name}`),
    ...[...all.matchAll(/<(\w+) name="(\w+)"/g)].map(([, kind, name]) => `${kind}/${name}`),
  ];
  const used = allOf(all, /@(\w+\/\w+)/g);
  // AppCompat's own resources begin with abc_.
  expect(used.filter((name) => !defined.includes(name) && !name.includes('/abc_'))).toEqual([]);
});

test.each(['foreground', 'monochrome'])("no launcher's mask cuts the icon's %s layer", (layer) => {
  const path = `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_${layer}.png`;
  const { width, data } = PNG.sync.read(readFileSync(path));
  let reach = 0;
  for (let pixel = 0; pixel < width * width; pixel++) {
    const distance = Math.hypot((pixel % width) - width / 2, pixel / width - width / 2);
    if (data[pixel * 4 + 3] > 0) reach = Math.max(reach, distance);
  }
  // A circle 66 dp across, in a layer of 108, is always shown.
  const diameter = (2 * reach * 108) / width;
  expect(diameter).toBeGreaterThan(40);
  expect(diameter).toBeLessThan(66);
});
