import path from 'node:path';
import { readConfig, StartupError } from '../../server/src/config.js';
import { command } from '../../server/src/command.js';
import { ensureInstalled } from './ensureInstalled.js';

/** What `backup` and `restore` share. `action` is called once the dependencies are installed. */
export const backupCommand = ({ name, done, paths }, action) =>
  command(async () => {
    if (paths.length !== 1 || paths[0].startsWith('-')) throw new StartupError(`Usage: npm run ${name} -- PATH`);
    // npm runs scripts from the package's root, and keeps the folder where the command was typed in INIT_CWD.
    const folder = path.resolve(process.env.INIT_CWD ?? '.', paths[0]);
    const config = readConfig(process.env);
    await ensureInstalled({ needsDevTools: false });
    const { tables, files, createdAt } = await action(config, folder);
    const records = Object.values(tables).reduce((sum, count) => sum + count, 0);
    console.log(`${done} ${folder}: ${records} records and ${files} files, as of ${createdAt}.`);
  });
