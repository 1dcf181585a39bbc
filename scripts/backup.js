import { backupCommand } from './lib/backupCommand.js';

await backupCommand({ name: 'backup', done: 'Backed up to', paths: process.argv.slice(2) }, async (config, folder) => {
  const { backUp } = await import('../server/src/backup/backUp.js');
  return backUp(config, folder);
});
