import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runTool } from './run-tool';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.build/android-export');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let bundlePath: string;
let sourceMap: { sources: string[]; sourcesContent: string[] };

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listSources(pattern: RegExp): string[] {
  return sourceMap.sources.filter((source) => pattern.test(source));
}

beforeAll(() => {
  const options = ['--platform', 'android', '--source-maps', '--dump-assetmap'];
  runTool('expo', ['export', ...options, '--output-dir', OUTPUT_DIRECTORY], PROJECT_DIRECTORY);

  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata.android.bundle);
  sourceMap = readJson(`${bundlePath}.map`);
});

test('the production entry compiles to Hermes bytecode', () => {
  expect(sourceMap.sources).toContain('/index.ts');
  expect(readFileSync(bundlePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
});

test('lazy imports stay in the one bundle, so that none needs the network', () => {
  const fileNames = readdirSync(path.dirname(bundlePath));

  expect(fileNames.filter((fileName) => !fileName.endsWith('.map'))).toHaveLength(1);
  expect(sourceMap.sources).toContain('/app/app-root.tsx');
});

test('the bundle has no development or test file', () => {
  expect(listSources(/^\/(dev|test)\/|\/node_modules\/(sql\.js|react-native-web)\//)).toEqual([]);
});

test('the bundle has the styles that NativeWind compiled', () => {
  const stylesheetIndex = sourceMap.sources.indexOf(
    '/node_modules/react-native-css-interop/.cache/android.js',
  );

  expect(sourceMap.sourcesContent[stylesheetIndex]).toContain('"bg-surface"');
});

// The default build replaces the global Promise on Hermes.
test('the bundle has no exceljs build other than the bare one', () => {
  expect(listSources(/\/exceljs\/(?!dist\/exceljs\.bare\.min\.js$)/)).toEqual([]);
});

test('the bundle has only the default locale of date-fns', () => {
  expect(listSources(/\/date-fns\/locale\/[^/]+$/)).toEqual([
    '/node_modules/date-fns/locale/en-US.js',
  ]);
});

test('the assets have only the fonts that the app loads', () => {
  const assets = Object.values<{ name: string; type: string }>(
    readJson(path.join(OUTPUT_DIRECTORY, 'assetmap.json')),
  );

  const fontNames = assets.filter(({ type }) => /^[ot]tf$/.test(type)).map(({ name }) => name);

  expect(fontNames.sort()).toEqual([
    'Inter_400Regular',
    'Inter_500Medium',
    'Inter_600SemiBold',
    'Inter_700Bold',
    'MaterialIcons',
  ]);
});
