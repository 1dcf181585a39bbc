import { networkInterfaces } from 'node:os';
import { readConfig } from '../server/src/config.js';
import { command } from '../server/src/command.js';
import { ensureInstalled } from './lib/ensureInstalled.js';
import { runExpo } from './lib/run.js';

// To a phone, 127.0.0.1 is the phone itself.
function addressOnNetwork(port) {
  const card = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return `http://${card?.address ?? '127.0.0.1'}:${port}`;
}

await command(async () => {
  const { port, publicUrl } = readConfig(process.env);
  const serverUrl = process.env.SERVER_URL || (process.env.PUBLIC_URL ? publicUrl : addressOnNetwork(port));
  await ensureInstalled();
  console.log(`The app will use ${serverUrl}. In another terminal, start that server with:`);
  console.log(`  HOST=0.0.0.0 PORT=${port} PUBLIC_URL=${serverUrl} npm start\n`);
  await runExpo(['start', ...process.argv.slice(2)], { env: { SERVER_URL: serverUrl } });
});
