import { setTimeout as waitForTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '@dutytap/domain/time';
import { insertCompany, insertMember, insertMembership } from '../../../dev/fixtures/accounts';
import { insertLocation, insertTag } from '../../../dev/fixtures/time-tracking';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { createHttpClient } from '../../src/services/api/http-client';
import { insertCompanyWithMember, pool } from '../support/database';
import { createTestDevice } from '../support/device';
import { checkInvariants } from './invariants';
import { createSimulatedPhone } from './simulated-phone';
import { deliverDelayedRequests, stepArbitrary } from './steps';

export const ACTIONS_PER_SIMULATION = 100;
const MAX_STEP_COUNT = 600;
// Simulated time stays in the past, and inside the range of the clock snapshot.
const START_OFFSET_MS = 6 * DAY_MS;

async function setUpMembership(company, member) {
  const tag = await insertTag(pool, await insertLocation(pool, company));
  const { email } = await insertMember(pool, company, { role: 'manager' });
  const { sendRequest } = createHttpClient(createTestDevice().apiConfig);
  const { accessToken } = await sendRequest({
    method: 'POST',
    url: '/auth/login',
    data: { email, password: TEST_PASSWORD },
  });
  const headers = { Authorization: `Bearer ${accessToken}`, 'X-Company-Id': company.id };
  return { member, tag, sendAsManager: (config) => sendRequest({ ...config, headers }) };
}

async function setUpMemberships() {
  const { company, member } = await insertCompanyWithMember();
  const secondCompany = await insertCompany(pool, { timezone: 'Europe/Warsaw' });
  const secondMember = await insertMembership(pool, secondCompany, member);
  return [await setUpMembership(company, member), await setUpMembership(secondCompany, secondMember)];
}

async function settleSimulation(simulation, memberships) {
  await deliverDelayedRequests(simulation);
  for (const phone of simulation.phones) {
    await phone.drainQueue();
  }
  for (const phone of simulation.phones) {
    await phone.refreshSnapshots(memberships.map(({ member }) => member));
  }
}

/**
 * One worker with two phones and two companies performs ACTIONS_PER_SIMULATION confirmed actions against the
 * real server. `seed` fixes the steps; their interleaving with requests in flight varies between runs.
 */
export async function runSimulation({ seed, sendRequest }) {
  const memberships = await setUpMemberships();
  let simulatedTimeMs = Date.now() - START_OFFSET_MS;
  const phoneOptions = {
    email: memberships[0].member.email,
    getSimulatedTime: () => simulatedTimeMs,
    sendRequest,
  };
  const phones = [await createSimulatedPhone(phoneOptions), await createSimulatedPhone(phoneOptions)];
  const simulation = { phones, confirmedActions: [], delayedRequests: [], editedEntryIds: new Set() };

  try {
    for (const step of fc.sample(stepArbitrary, { seed, numRuns: MAX_STEP_COUNT, unbiased: true })) {
      // The extra millisecond gives every action a unique time.
      simulatedTimeMs += step.simulatedMinutes * MINUTE_MS + 1;
      await step.runStep(simulation, {
        ...step,
        phone: phones[step.phoneIndex],
        membership: memberships[step.membershipIndex],
      });
      await waitForTimeout(step.delayMs);
      if (simulation.confirmedActions.length === ACTIONS_PER_SIMULATION) {
        break;
      }
    }
    await settleSimulation(simulation, memberships);
    const [first, second] = await Promise.all(
      memberships.map((membership) => checkInvariants(simulation, membership)),
    );
    return {
      actionCount: simulation.confirmedActions.length,
      entryCount: first.entryCount + second.entryCount,
      conflictCount: first.conflictCount + second.conflictCount,
      violations: [...first.violations, ...second.violations],
    };
  } finally {
    phones.forEach((phone) => phone.app.killProcess());
  }
}
