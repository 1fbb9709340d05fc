import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import linkingConfig from '../../react-native.config.cjs';
import { reactNative } from '../metro.js';
import { inProject } from '../paths.js';

const hasNativeCode = name =>
  name !== 'react-native' &&
  readdirSync(inProject('node_modules', name)).some(file =>
    file.endsWith('.podspec'),
  );

const isSwitchedOff = (name, platform) =>
  linkingConfig.dependencies[name]?.platforms[platform] === null;

/** Gradle and CocoaPods will find the app and every library with native code. */
export async function checkAutolinking(platforms) {
  const manifest = JSON.parse(readFileSync(inProject('package.json'), 'utf8'));
  const libraries = Object.keys(manifest.dependencies).filter(hasNativeCode);
  const { project, dependencies } = JSON.parse(await reactNative('config'));

  for (const platform of platforms) {
    const wanted = libraries.filter(name => !isSwitchedOff(name, platform));
    const linked = libraries.filter(
      name => dependencies[name]?.platforms[platform],
    );
    assert.ok(project[platform], `No ${platform} project was found.`);
    assert.deepEqual(linked, wanted);
    console.log(`${platform}: ${linked.length} native libraries are linked`);
  }
}
