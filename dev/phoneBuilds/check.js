// `npm run check:phones`: what can be proved of the native builds without their SDKs.
import { mkdirSync, rmSync } from 'node:fs';
import { inCache } from '../paths.js';
import { checkAutolinking } from './autolinking.js';
import { checkCodegen } from './codegen.js';
import { checkReleaseBundle } from './releaseBundle.js';

const PLATFORMS = ['android', 'ios'];

const folder = inCache('phones');
rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });

await checkAutolinking(PLATFORMS);
for (const platform of PLATFORMS) {
  await checkCodegen(platform, folder);
  await checkReleaseBundle(platform, folder);
}
