import { readConfig, StartupError } from '../server/src/config.js';
import { CONTACT, OWNER_EMAIL, STAFF } from '../server/src/demo/sample.js';
import { closeOnSignal, command } from '../server/src/command.js';
import { ensureInstalled } from './lib/ensureInstalled.js';
import { freePort } from './lib/freePort.js';
import { buildWeb } from './lib/webBuild.js';

const welcome = (url) => `
The demo is running at ${url}

Sign in with one of these addresses and any six digits:
  Owner           ${OWNER_EMAIL}
  Manager         ${STAFF.manager.email}
  Crew member     ${STAFF.cleaner.email}
  Client contact  ${CONTACT.email}

The company, its people and its photos are samples. Its sites are in Chicago, so a check-in from
elsewhere asks for a reason. No mail is sent, and everything is discarded when you press Ctrl+C.
`;

await command(async () => {
  const { port, webDir } = readConfig({ PORT: process.env.PORT, WEB_DIR: process.env.WEB_DIR });
  await ensureInstalled();
  await buildWeb(webDir);
  console.log('Filling in a sample week.');
  const { startDemo } = await import('../server/src/demo/startDemo.js');
  const demo = await startDemo({
    port: port || (await freePort()),
    webDir,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC',
    onMail: ({ to, subject }) => console.log(`Mail for ${[to].flat().join(', ')}: ${subject}`),
  }).catch((error) => {
    throw error.code === 'EADDRINUSE' ? new StartupError('PORT is already in use.') : error;
  });

  closeOnSignal(demo.close);
  console.log(welcome(demo.url));
});
