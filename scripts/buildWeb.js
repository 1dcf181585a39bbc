import { readConfig } from '../server/src/config.js';
import { command } from '../server/src/command.js';
import { ensureInstalled } from './lib/ensureInstalled.js';
import { buildWeb } from './lib/webBuild.js';

await command(async () => {
  const { webDir } = readConfig(process.env);
  await ensureInstalled();
  await buildWeb(webDir);
});
