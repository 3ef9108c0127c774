import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, runTool } from './run.js';

/** Generates both native projects in a scratch folder, where Expo is free to rewrite package.json. It needs no SDK. */
export async function prebuild() {
  const folder = mkdtempSync(join(tmpdir(), 'lifelog-native-'));
  for (const name of ['app.json', 'package.json', 'index.js', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  await runTool('expo/bin/cli', ['prebuild', '--no-install', '--template', template], {
    cwd: folder,
    stdio: ['ignore', 'ignore', 2],
  });
  return folder;
}
