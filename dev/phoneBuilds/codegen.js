import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { reactNative } from '../metro.js';

const NATIVE_SOURCE = /\.(h|cpp|mm|java)$/;

/** Every library's interface turns into native code with this React Native. */
export async function checkCodegen(platform, folder) {
  const output = path.join(folder, `codegen-${platform}`);
  await reactNative('codegen', '--platform', platform, '--outputPath', output);
  const files = readdirSync(output, { recursive: true }).filter(file =>
    NATIVE_SOURCE.test(file),
  );
  assert.ok(files.length > 0, `Codegen wrote nothing for ${platform}.`);
  console.log(`${platform}: codegen wrote ${files.length} files`);
}
