/** Replaces android/ and ios/ with what app.json generates. */
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { prebuild } from './prebuild.js';
import { ROOT, install } from './run.js';

await install();
const folder = await prebuild();
for (const name of ['android', 'ios']) {
  rmSync(join(ROOT, name), { recursive: true, force: true });
  cpSync(join(folder, name), join(ROOT, name), { recursive: true });
}
rmSync(folder, { recursive: true });
