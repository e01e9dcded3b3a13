// Exports both Hermes bundles and generates both native projects, then checks what a release must not contain.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { DEMO_PASSWORD } from '../../dev/demo/demoUsers';
import { PROJECT_DIRECTORY } from '../../dev/launcher/directories';
import { runExpo } from '../../dev/launcher/expo';

const PLATFORMS = ['ios', 'android'];
const NON_RELEASE_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\/|node_modules\/(react-native-web|@sqlite\.org)\//;
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];
const FORBIDDEN_ANDROID_PERMISSIONS = ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];

function checkBundle(outputDirectory: string, platform: string): void {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
    assert(bundleName, `No Hermes bundle was exported: platform=${platform}`);
    const bundlePath = path.join(bundleDirectory, bundleName);
    const bytecode = fs.readFileSync(bundlePath);
    const { sources }: { sources: string[] } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

    assert(sources.includes('/src/App.tsx'), `The source map does not list /src/App.tsx: platform=${platform}`);
    assert.deepEqual(
        sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source)),
        [],
    );
    assert(!bytecode.includes(DEMO_PASSWORD), `The bundle contains the demo password: platform=${platform}`);
    console.log(
        `${platform}: ${sources.length} modules, ${(bytecode.length / 1e6).toFixed(1)} MB, no development code`,
    );
}

async function checkBundles(outputDirectory: string): Promise<void> {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await runExpo(PROJECT_DIRECTORY, ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory], {
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://rastrum.example.com',
    });
    PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
}

async function checkNativeProjects(projectDirectory: string): Promise<void> {
    for (const input of PREBUILD_INPUTS) {
        fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
    }
    fs.symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
    await runExpo(projectDirectory, ['prebuild', '--no-install']);

    const infoPlist = fs.readFileSync(path.join(projectDirectory, 'ios/Rastrum/Info.plist'), 'utf8');
    assert(!infoPlist.includes('NSMicrophoneUsageDescription'), 'Info.plist requests the microphone');
    const manifest = fs.readFileSync(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
    for (const permission of FORBIDDEN_ANDROID_PERMISSIONS) {
        const removalPattern = new RegExp(`android.permission.${permission}"[^>]*tools:node="remove"`);
        assert(removalPattern.test(manifest), `AndroidManifest.xml does not remove permission=${permission}`);
    }
    console.log('Native projects: no microphone or storage permission');
}

async function checkPhoneBuild(): Promise<void> {
    await checkBundles(path.join(PROJECT_DIRECTORY, 'dist'));
    const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rastrum-prebuild-'));
    try {
        await checkNativeProjects(projectDirectory);
    } finally {
        fs.rmSync(projectDirectory, { recursive: true });
    }
}

void checkPhoneBuild();
