import { EventEmitter } from 'node:events';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { run as startWorkers } from 'graphile-worker';
import { createPushTasks } from '../push/tasks.js';
import { CLEANUP_CRONTAB, CLEANUP_TASK, deleteExpiredData } from './cleanup.js';
import { createJobQueueOptions } from './job-queue.js';
import { unlockJobs } from './queries.js';

const RESTART_DELAY_MS = 2000;

const WORKER_OPTIONS = {
  concurrency: 4,
  crontab: CLEANUP_CRONTAB,
  noHandleSignals: true,
  // Without batching, graphile-worker does not await the write of a job's result, and a lost connection
  // becomes an unhandled rejection that ends the process. With batching, only the workers stop.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
};

/**
 * Runs jobs until `stopJobRunner`. graphile-worker attempts a failing job 25 times with exponential
 * backoff, over about four days.
 */
export function startJobRunner({ pool, config, logger, pushSender }) {
  const queueOptions = createJobQueueOptions(config.databaseUrl, logger);
  const taskList = {
    ...createPushTasks({ pool, pushSender }),
    [CLEANUP_TASK]: () => deleteExpiredData({ pool, photoDirectory: config.photoDirectory }),
  };
  const workerPoolIds = [];
  let activeRunner = null;
  let isStopping = false;

  const events = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));
  events.on('stop', () => {
    activeRunner = null;
  });

  /** Resolves when the workers have stopped, on request or after a database error. */
  async function runWorkers() {
    // Jobs that this process's previous workers left locked would otherwise wait four hours.
    await unlockJobs(queueOptions.pgPool, workerPoolIds);
    const runner = await startWorkers({ ...WORKER_OPTIONS, ...queueOptions, taskList, events });
    activeRunner = runner;
    if (isStopping) {
      await runner.stop();
    }
    await runner.promise;
  }

  async function superviseWorkers() {
    while (!isStopping) {
      await runWorkers().catch((error) => logger.error({ err: error }, 'Job workers failed'));
      if (!isStopping) {
        await waitForTimeout(RESTART_DELAY_MS);
      }
    }
  }

  const supervisionPromise = superviseWorkers();

  /** Waits for the running jobs. Pending jobs stay in the database. */
  async function stopJobRunner() {
    isStopping = true;
    await activeRunner?.stop();
    await supervisionPromise;
    await queueOptions.pgPool.end();
  }

  return { stopJobRunner };
}
