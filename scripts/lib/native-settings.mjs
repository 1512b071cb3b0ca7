import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { runExpo } from './expo.mjs';
import { root } from './run.mjs';

const app = path.join(root, 'apps/mobile');
const UNSET = {
  EXPO_PUBLIC_SERVER_URL: '',
  EXPO_PUBLIC_ALLOW_LAN: '',
  BUILD_NUMBER: '',
  GOOGLE_SERVICES_FILE: '',
};

/**
 * Generates the native projects in a temporary copy, which needs neither an SDK nor the network.
 * @param {Record<string, string>} env
 * @returns {Record<'plist' | 'appDelegate' | 'manifest' | 'gradle', string>} Files' texts, with no line breaks.
 */
function prebuild(env) {
  const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'sales-chat-prebuild-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets'])
      fs.cpSync(path.join(app, name), path.join(copy, name), { recursive: true });
    fs.symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
    // Named, as Expo would otherwise fall back to downloading one.
    const template = path.join(
      path.dirname(createRequire(`${app}/`).resolve('expo/package.json')),
      'template.tgz',
    );
    runExpo(['prebuild', '--no-install', '--template', template], {
      cwd: copy,
      env: { ...UNSET, CI: '1', ...env },
    });

    /** @type {(file: string) => string} */
    const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8').replace(/\s*\n\s*/g, '');
    return {
      plist: read('ios/SalesChat/Info.plist'),
      appDelegate: read('ios/SalesChat/AppDelegate.swift'),
      manifest: read('android/app/src/main/AndroidManifest.xml'),
      gradle: read('android/app/build.gradle'),
    };
  } finally {
    fs.rmSync(copy, { recursive: true, force: true });
  }
}

/**
 * Throws unless a phone would get the settings that alerts, launch and the server's address rely on.
 * @returns {void}
 */
export function checkNativeSettings() {
  const secure = prebuild({ BUILD_NUMBER: '42' });
  assert.match(secure.plist, /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/);
  assert.match(secure.appDelegate, /ExpoReactNativeFactoryProvider/);
  const backgroundModes = /UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(secure.plist)?.[1] ?? '';
  assert.match(backgroundModes, /remote-notification/);
  assert.doesNotMatch(backgroundModes, /audio/);

  assert.doesNotMatch(secure.plist, /NS(Microphone|Camera|LocalNetwork)UsageDescription/);
  assert.doesNotMatch(secure.plist, /NSAllows\w+<\/key><true/);
  assert.doesNotMatch(secure.manifest, /RECORD_AUDIO"(?! tools:node="remove")|FOREGROUND_SERVICE/);
  assert.match(secure.manifest, /usesCleartextTraffic="false"/);
  assert.match(secure.manifest, /allowBackup="false"/);

  assert.match(secure.plist, /CFBundleVersion<\/key><string>42</);
  assert.match(secure.gradle, /versionCode 42\D/);

  const lan = prebuild({ EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:3000' });
  assert.match(lan.plist, /NSAllowsLocalNetworking<\/key><true/);
  assert.match(lan.plist, /NSAllowsArbitraryLoads<\/key><false/);
  assert.match(lan.plist, /NSLocalNetworkUsageDescription/);
  assert.match(lan.manifest, /usesCleartextTraffic="true"/);
}
