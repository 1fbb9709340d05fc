import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// The first is optional. It has no browser window to draw, so it starts much sooner.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap(folder =>
    NAMES.map(name => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH: install it or set CHROMIUM_PATH.',
    );
  }
  return found;
}

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--font-render-hinting=none'],
    handleSIGINT: false,
  });
