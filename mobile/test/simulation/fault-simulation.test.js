import { getAdapter } from 'axios/dist/node/axios.cjs';
import { pool } from '../support/database';
import { ACTIONS_PER_SIMULATION, runSimulation } from './simulation';

const TOTAL_ACTION_COUNT = Number(process.env.SIMULATION_ACTION_COUNT ?? 300);
const SEEDS = Array.from({ length: TOTAL_ACTION_COUNT / ACTIONS_PER_SIMULATION }, (_, index) => index + 1);

const results = [];

afterAll(() => {
  const sumCounts = (key) => results.reduce((total, result) => total + result[key], 0);
  process.stdout.write(
    `Fault simulation: ${sumCounts('actionCount')} actions, ${sumCounts('entryCount')} entries, ${sumCounts('conflictCount')} conflicts\n`,
  );
});

test.each(SEEDS)('seed %i: each confirmed action ends in one entry or one visible conflict', async (seed) => {
  const result = await runSimulation({ seed });
  results.push(result);

  expect(result).toMatchObject({ actionCount: ACTIONS_PER_SIMULATION, violations: [] });
});

test('the simulation finds violations when the server does not deduplicate', async () => {
  async function sendWithoutDeduplication(config) {
    await pool.query('DELETE FROM idempotent_writes WHERE company_id = $1', [
      config.headers.get('X-Company-Id'),
    ]);
    return getAdapter('http')(config);
  }

  const { violations } = await runSimulation({ seed: 1, sendRequest: sendWithoutDeduplication });

  expect(violations).not.toEqual([]);
});
