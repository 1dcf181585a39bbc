import { ensureInstalled } from './lib/ensureInstalled.js';
import { EVERYDAY_STAGES, FURTHER_STAGES, STAGES_AT_ONCE } from './lib/stages.js';

const stages = { ...EVERYDAY_STAGES, ...FURTHER_STAGES };
const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(EVERYDAY_STAGES);
const unknown = chosen.find((name) => !Object.hasOwn(stages, name));
if (unknown) {
  console.error(`There is no stage "${unknown}". Choose from: ${Object.keys(stages).join(', ')}.`);
  process.exit(1);
}

await ensureInstalled();
if (chosen.includes('browser')) await (await import('./lib/findBrowser.js')).ensureBrowser();
const { default: pLimit } = await import('p-limit');

// Stages run side by side, so each one's output is kept until it ends.
async function runStage(name) {
  console.log(`> ${name} has started`);
  const started = performance.now();
  const output = [];
  const failure = await stages[name]({ onOutput: (chunk) => output.push(chunk) }).catch((error) => error);
  const seconds = Math.round((performance.now() - started) / 1000);
  const verdict = `${name} ${failure ? 'FAILED' : 'passed'} in ${seconds} s`;
  console.log(`${Buffer.concat(output)}${failure?.message ?? ''}\n> ${verdict}`);
  if (failure) process.exitCode = 1;
  return verdict;
}

const lane = pLimit(STAGES_AT_ONCE);
const verdicts = await Promise.all(chosen.map((name) => lane(runStage, name)));
console.log(`\n${verdicts.join('\n')}`);
