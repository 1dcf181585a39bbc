import { backupCommand } from './lib/backupCommand.js';

const SKIP = '--skip-damaged-files';
const paths = process.argv.slice(2).filter((argument) => argument !== SKIP);
const onDamagedFile = process.argv.includes(SKIP) ? (damage) => console.warn(`Skipped. ${damage.message}`) : undefined;

await backupCommand({ name: 'restore', done: 'Restored', paths }, async (config, folder) => {
  const { restore } = await import('../server/src/backup/restore.js');
  return restore(config, folder, { onDamagedFile });
});
