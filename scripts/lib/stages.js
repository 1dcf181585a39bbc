import { mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { readConfig } from '../../server/src/config.js';
import { APP, ROOT, runExpo, runNode, runPackage } from './run.js';
import { startPostgres } from './startPostgres.js';
import { buildWeb } from './webBuild.js';

export const STAGES_AT_ONCE = 2;
const WORKERS = Math.max(1, Math.floor(os.availableParallelism() / STAGES_AT_ONCE));

async function testFolder(folder, options) {
  const names = (await readdir(path.join(ROOT, folder))).filter((name) => name.endsWith('.test.js'));
  const files = names.map((name) => path.join(folder, name));
  await runNode(['--test', '--test-reporter=spec', `--test-concurrency=${WORKERS}`, ...files], options);
}

// What `npm test` runs. The longest come early, so that neither lane is left working alone.
export const EVERYDAY_STAGES = {
  async lint(options) {
    await runPackage('eslint', ['.', '--max-warnings=0'], options);
    await runPackage('prettier', ['--check', '.'], options);
  },
  async browser(options) {
    await buildWeb(readConfig(process.env).webDir);
    await testFolder('e2e', options);
  },
  domain: (options) => testFolder('domain/test', options),
  server: (options) => testFolder('server/test', options),
  phone: (options) => runPackage('jest', ['--ci', `--maxWorkers=${WORKERS}`], { ...options, cwd: APP }),
};

// These run only when named. The first two need PostgreSQL and SeaweedFS.
export const FURTHER_STAGES = {
  async postgres(options) {
    const postgres = await startPostgres();
    await testFolder('server/test', { ...options, env: { TEST_DATABASE_URL: postgres.url } }).finally(postgres.stop);
  },
  services: (options) => testFolder('server/test/services', options),
  async bundles(options) {
    await testFolder('scripts/test', options);
    const folder = await mkdtemp(path.join(os.tmpdir(), 'proof-bundles-'));
    // Hermes ships no bytecode compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    await runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', folder, ...bytecode], options).finally(() =>
      rm(folder, { recursive: true }),
    );
  },
};
