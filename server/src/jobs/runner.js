import { loadFolder } from '../loadFolder.js';

export const loadJobs = () => loadFolder(new URL('./', import.meta.url), 'job');

/**
 * Runs jobs on their periods and when woken. A job never overlaps itself; woken while running, it runs again.
 * Each run gets a signal that fires at shutdown.
 */
export function jobRunner(jobs, deps) {
  const slots = new Map(jobs.map((job) => [job.name, { job, running: null, wanted: false }]));
  const timers = [];
  const stopping = new AbortController();

  async function runWhileWanted(slot) {
    while (slot.wanted && !stopping.signal.aborted) {
      slot.wanted = false;
      try {
        await slot.job.run(deps, stopping.signal);
      } catch (error) {
        deps.log.error({ err: error, job: slot.job.name }, 'A job failed, and will run again');
      }
    }
    slot.running = null;
  }

  function wake(name) {
    const slot = slots.get(name);
    slot.wanted = true;
    slot.running ??= Promise.resolve(slot).then(runWhileWanted);
  }

  // One job may wake another, so this looks again after each wait.
  async function idle() {
    for (let busy; (busy = [...slots.values()].find(({ running }) => running));) await busy.running;
  }

  return {
    wake,
    start() {
      for (const { name, everyMs } of jobs) {
        wake(name);
        timers.push(setInterval(wake, everyMs, name));
      }
    },
    async runAll() {
      for (const { name } of jobs) wake(name);
      await idle();
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await idle();
    },
  };
}
