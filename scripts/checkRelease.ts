// Builds the release bundles and the native projects in a temporary directory, and checks them.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
const MAX_ANDROID_BUNDLE_BYTES = 4_500_000;
const FONT_WEIGHT_COUNT = 4;

const ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com'
};

// The libraries' own manifests add theirs when Gradle merges them. The docs list those.
const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  // The camera needs it up to Android 9.
  'WRITE_EXTERNAL_STORAGE'
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'PhotoLibrary'];

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>;
};

function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

function runExpo(commandArguments: string[], cwd: string): void {
  execFileSync(EXPO_PATH, commandArguments, { cwd, env: ENVIRONMENT, encoding: 'utf8' });
}

function listMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function checkApiUrlIsRequired(): void {
  for (const apiUrl of ['', 'http://api.example.com']) {
    const env = { ...ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl };
    const { status, stderr } = spawnSync(EXPO_PATH, ['config'], {
      cwd: ROOT_DIRECTORY,
      env,
      encoding: 'utf8'
    });
    assert.notEqual(status, 0, `EXPO_PUBLIC_API_URL="${apiUrl}" was accepted`);
    assert.match(stderr, /EXPO_PUBLIC_API_URL to be an HTTPS address/);
  }
  console.log('A build without an HTTPS API address fails.');
}

function checkBundles(outputDirectory: string): void {
  runExpo(
    [
      'export',
      '--platform',
      'android',
      '--platform',
      'ios',
      '--source-maps',
      '--output-dir',
      outputDirectory
    ],
    ROOT_DIRECTORY
  );
  const { fileMetadata }: ExportMetadata = JSON.parse(readText(outputDirectory, 'metadata.json'));

  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const sources: string[] = JSON.parse(readText(outputDirectory, `${bundle}.map`)).sources;
    const ownSources = sources.filter((source) => !source.includes('node_modules'));
    assert(
      ownSources.some((source) => source.endsWith('/src/App.tsx')),
      `The ${platform} source map lacks src/App.tsx`
    );
    const forbiddenSources = ownSources.filter((source) =>
      /^\/(dev|test|e2e|server)\/|\.test\./.test(source.replace(ROOT_DIRECTORY, ''))
    );
    assert.deepEqual(forbiddenSources, []);
    assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, FONT_WEIGHT_COUNT);

    const { size } = statSync(path.join(outputDirectory, bundle));
    console.log(`The ${platform} bundle has ${size} bytes and nothing from dev/ or test/.`);
    if (platform === 'android') {
      assert(
        size <= MAX_ANDROID_BUNDLE_BYTES,
        `The bundle exceeds ${MAX_ANDROID_BUNDLE_BYTES} bytes`
      );
    }
  }
}

function checkPermissions(projectDirectory: string): void {
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules')
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);

  const manifest = readText(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const androidPermissions = listMatches(manifest, /android\.permission\.(\w+)"(?![^>]*"remove")/g);
  assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);

  const infoPlist = readText(projectDirectory, 'ios/Lusoma/Info.plist');
  assert.deepEqual(listMatches(infoPlist, /NS(\w+)UsageDescription/g), EXPECTED_IOS_PERMISSIONS);
  console.log('The native projects declare only the expected permissions.');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lusoma-release-'));
try {
  checkApiUrlIsRequired();
  checkPermissions(path.join(temporaryDirectory, 'project'));
  checkBundles(path.join(temporaryDirectory, 'export'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
