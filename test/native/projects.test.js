import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inProject } from '../../dev/paths.js';
import { fonts } from '../../src/theme/tokens.js';

const read = file => fs.readFileSync(inProject(file), 'utf8');

const allOf = (pattern, text) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/Dalguji/Info.plist');
const xcodeProject = read('ios/Dalguji.xcodeproj/project.pbxproj');

/** The files that a native build adds to the app, given a region with one page. */
function packedFiles() {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'dalguji-assets-'));
  const app = path.join(folder, 'app');
  fs.mkdirSync(path.join(folder, 'map'));
  fs.writeFileSync(path.join(folder, 'map/index.html'), '');
  execFileSync(process.execPath, [inProject('scripts/packAssets.js'), app], {
    env: { REGION_DIR: folder },
  });
  const files = fs.readdirSync(app, { recursive: true });
  fs.rmSync(folder, { recursive: true });
  return files.join('\n');
}

test('every font of the theme is packed under its own name', () => {
  const used = Object.values(fonts).flatMap(Object.values).sort();

  expect(allOf(/^fonts\/(.+)\.[ot]tf$/gm, packedFiles())).toEqual(used);
});

test('iOS is told of exactly the fonts that are packed', () => {
  const FONT_FILE = /(fonts\/[\w.-]+)/g;

  expect(allOf(FONT_FILE, infoPlist)).toEqual(allOf(FONT_FILE, packedFiles()));
});

test("the region's map is packed with the app", () => {
  expect(packedFiles()).toContain('map/index.html');
});

test('Android declares every permission that the app asks for', () => {
  const asked = allOf(/ANDROID\.(\w+)/g, read('src/device/permissions.js'));
  const declared = allOf(/permission\.(\w+)"(?! tools:node)/g, manifest);

  expect(asked).toContain('CAMERA');
  expect(declared).toEqual(expect.arrayContaining(asked));
});

test('iOS may look for exactly the navigation apps that a driver can choose', () => {
  const links = read('core/deliveries/navigationLinks.js');
  const [schemes] = infoPlist.match(/LSApplicationQueriesSchemes.*?<\/array>/s);

  expect(allOf(/<string>(\w+)/g, schemes)).toEqual(
    allOf(/`(\w+):\/\//g, links),
  );
});

test("the iPhone app has package.json's version", () => {
  expect(allOf(/MARKETING_VERSION = (.+);/g, xcodeProject)).toEqual([
    JSON.parse(read('package.json')).version,
  ]);
});

test('iOS gives every reason for a permission in Korean too', () => {
  const PURPOSE = /(NS\w+UsageDescription)/g;
  const korean = read('ios/Dalguji/ko.lproj/InfoPlist.strings');

  expect(allOf(PURPOSE, korean)).toEqual(allOf(PURPOSE, infoPlist));
});

test('Xcode compiles the scene delegate that iOS is told to start with', () => {
  const [delegate] = allOf(/\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g, infoPlist);

  expect(xcodeProject).toContain(`${delegate}.swift in Sources`);
});
