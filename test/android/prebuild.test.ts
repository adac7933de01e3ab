import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { PROJECT_DIRECTORY, runTool } from './run-tool';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'theme.config.js',
];
const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/phone-events/android');

// Prebuild runs on a copy, because it replaces android/ and may edit package.json.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'callworth-prebuild-'));
const appDirectory = path.join(outputDirectory, 'android/app');

interface ExpoProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

function readAppFile(relativePath: string): string {
  return readFileSync(path.join(appDirectory, relativePath), 'utf8');
}

function getManifestPath(gradleDirectory: string, sourceSet: string): string {
  return path.join(gradleDirectory, 'src', sourceSet, 'AndroidManifest.xml');
}

async function readApplicationElement(gradleDirectory: string) {
  const manifestPath = getManifestPath(gradleDirectory, 'main');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest.application?.[0];
}

function runAutolinking(command: string) {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(runTool('expo-modules-autolinking', args, PROJECT_DIRECTORY));
}

function listExpoProjects(): ExpoProject[] {
  const modules: { projects?: ExpoProject[] }[] = runAutolinking('resolve').modules;
  return modules.flatMap(({ projects = [] }) => projects);
}

function listLibraryDirectories(): string[] {
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  const libraries = Object.values<{ platforms: { android: { sourceDir: string } } }>(dependencies);
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...libraries.map(({ platforms }) => platforms.android.sourceDir),
    ...listExpoProjects().map(({ sourceDir }) => sourceDir),
  ];
}

/** Merges permissions as Gradle does, except that it cannot see those of Maven dependencies. */
async function listMergedPermissions(variant: 'debug' | 'release'): Promise<string[]> {
  const manifestPaths = [appDirectory, ...listLibraryDirectories()]
    .flatMap((directory) => ['main', variant].map((name) => getManifestPath(directory, name)))
    .filter((manifestPath) => existsSync(manifestPath));

  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const xml = await XML.readXMLAsync({ path: manifestPath });
    const { manifest } = xml as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
      names.add(attributes['android:name']);
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--platform', 'android', '--no-install'], outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('permissions', () => {
  test('the release variant has only the permissions that the app uses', async () => {
    expect(await listMergedPermissions('release')).toEqual([
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALL_LOG',
      'android.permission.READ_CONTACTS',
      'android.permission.READ_PHONE_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('the debug variant keeps INTERNET for Metro', async () => {
    expect(await listMergedPermissions('debug')).toContain('android.permission.INTERNET');
  });

  test('SCHEDULE_EXACT_ALARM applies up to API 32', () => {
    expect(readAppFile('src/main/AndroidManifest.xml')).toContain(
      '"android.permission.SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"',
    );
  });
});

describe('system backup', () => {
  test('the manifest disables backup and names the data extraction rules', async () => {
    const application = await readApplicationElement(appDirectory);

    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
    const expectedExclusions = ['root', 'file', 'database', 'sharedpref', 'external'].map(
      (domain) => ({ $: { domain, path: '.' } }),
    );

    const xml = await XML.parseXMLAsync(readAppFile('src/main/res/xml/data_extraction_rules.xml'));

    expect(xml['data-extraction-rules']).toMatchObject({
      [section]: [{ exclude: expectedExclusions }],
    });
  });
});

describe('Kotlin module', () => {
  test('autolinking finds the module class', () => {
    const project = listExpoProjects().find(({ sourceDir }) => sourceDir === MODULE_DIRECTORY);

    expect(project?.modules).toMatchObject([
      { classifier: 'expo.modules.phoneevents.PhoneEventsModule' },
    ]);
  });

  test('an exported receiver gets phone state and time zone changes', async () => {
    const application = await readApplicationElement(MODULE_DIRECTORY);
    const [receiver] = application?.receiver ?? [];

    expect(receiver?.$).toEqual({
      'android:name': 'expo.modules.phoneevents.PhoneStateReceiver',
      'android:exported': 'true',
    });
    expect(receiver?.['intent-filter']?.[0]?.action?.map(({ $ }) => $['android:name'])).toEqual([
      'android.intent.action.PHONE_STATE',
      'android.intent.action.TIMEZONE_CHANGED',
    ]);
  });
});

test('the manifest asks for a large heap', async () => {
  const application = await readApplicationElement(appDirectory);

  expect(application?.$['android:largeHeap']).toBe('true');
});

test('the release signing config overrides the template’s debug key', () => {
  const assignments = readAppFile('build.gradle').match(/\S*signingConfig .*/g);

  expect(assignments?.at(-1)).toBe(
    "buildTypes.release.signingConfig = signingConfigs.findByName('release')",
  );
});

test.each([
  ['values', '#4A7C59'],
  ['values-night', '#6AAF80'],
])('the accent color of native dialogs in %s is %s', (directoryName, expectedColor) => {
  expect(readAppFile('src/main/res/values/styles.xml')).toContain(
    '<item name="colorAccent">@color/callworth_primary</item>',
  );
  expect(readAppFile(`src/main/res/${directoryName}/colors.xml`)).toContain(
    `<color name="callworth_primary">${expectedColor}</color>`,
  );
});

test.each([
  'drawable-xxxhdpi/notification_icon.png',
  'drawable-xxxhdpi/splashscreen_logo.png',
  'mipmap-xxxhdpi/ic_launcher.webp',
  'mipmap-xxxhdpi/ic_launcher_background.webp',
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
])('prebuild generates the icon %s', (relativePath) => {
  expect(existsSync(path.join(appDirectory, 'src/main/res', relativePath))).toBe(true);
});

test('text views break lines by glyph advances, as React Native measures them', () => {
  const styles = readAppFile('src/main/res/values/styles.xml');

  expect(styles).toContain('<item name="android:textViewStyle">@style/CallworthTextView</item>');
  expect(styles).toMatch(/xmlns:tools=.*"android:useBoundsForWidth" tools:targetApi="35">false</s);
});
