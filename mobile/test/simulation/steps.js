// Each step receives the simulation and the random values of stepArbitrary, with `phone` and `membership`.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getClockStatus, getLastActionTime } from '@dutytap/domain/clock';
import { addMilliseconds, MINUTE_MS } from '@dutytap/domain/time';
import { listStoredEntries } from '../support/database';

const ACTION_CHOICES_BY_STATUS = {
  off: ['clock_in', 'clock_in'],
  on_duty: ['start_break', 'clock_out'],
  on_break: ['end_break', 'clock_out'],
};

async function recordAction(simulation, { phone, membership }, getActionInput) {
  if (!phone.isSignedIn()) {
    return;
  }
  const { clockService } = phone.app;
  const { openEntry } = clockService.getClockState(membership.member);
  const { clockActions = [] } = await clockService.recordActions(membership.member, [
    getActionInput(openEntry),
  ]);
  simulation.confirmedActions.push(
    ...clockActions.map((clockAction) => ({ ...clockAction, phone, membership })),
  );
}

function pressClockButton(simulation, step) {
  return recordAction(simulation, step, (openEntry) => ({
    action: ACTION_CHOICES_BY_STATUS[getClockStatus(openEntry)][step.choiceIndex],
  }));
}

function scanTag(simulation, step) {
  return recordAction(simulation, step, (openEntry) => ({
    action: openEntry ? 'clock_out' : 'clock_in',
    tagUid: step.membership.tag.tagUid,
  }));
}

function injectFault(simulation, { phone, fault, request }) {
  const simulationFaults = {
    duplicate: async (config, sendRequest) =>
      (await Promise.all([sendRequest(config), sendRequest(config)]))[1],
    // The app gives up, and the request reaches the server in a later step.
    timeout: (config, sendRequest) => {
      simulation.delayedRequests.push(() => sendRequest(config));
      throw new Error('timeout exceeded');
    },
  };
  phone.device.faultInjector.injectFault(simulationFaults[fault] ?? fault, { request });
}

export function deliverDelayedRequests(simulation) {
  return Promise.all(simulation.delayedRequests.splice(0).map((sendRequest) => sendRequest()));
}

function disconnectPhone(simulation, { phone }) {
  phone.device.networkMonitor.setConnected(false);
}

function reconnectPhone(simulation, { phone }) {
  phone.device.networkMonitor.setConnected(true);
}

function drainQueue(simulation, { phone }) {
  return phone.drainQueue();
}

function restartApp(simulation, { phone }) {
  return phone.restartApp();
}

async function switchCompany(simulation, { phone, membership }) {
  if (phone.isSignedIn()) {
    await phone.app.sessionService.selectCompany(membership.member.companyId);
  }
}

function changeDeviceClock(simulation, { phone, clockOffsetMinutes }) {
  phone.clockOffsetMs = clockOffsetMinutes * MINUTE_MS;
}

/** Closes or voids the open entry. A clock action that commits first makes the edit stale. */
async function editAsManager(simulation, { membership, choiceIndex }) {
  const entries = await listStoredEntries(membership.member);
  const entry = entries.find(({ clockOutAt, isVoided }) => !clockOutAt && !isVoided);
  if (!entry) {
    return;
  }
  const changes = [{ clockOutAt: addMilliseconds(getLastActionTime(entry), MINUTE_MS) }, { isVoided: true }][
    choiceIndex
  ];
  const edit = { clientId: randomUUID(), version: entry.version, editReason: 'Simulated edit', ...changes };
  try {
    await membership.sendAsManager({ method: 'PATCH', url: `/time-entries/${entry.id}`, data: edit });
    simulation.editedEntryIds.add(entry.id);
  } catch (error) {
    if (error.code !== 'version_conflict') {
      throw error;
    }
  }
}

function chooseByWeight(weightedValues) {
  return fc.oneof(...weightedValues.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

export const stepArbitrary = fc.record({
  runStep: chooseByWeight([
    [pressClockButton, 32],
    [scanTag, 10],
    [injectFault, 20],
    [reconnectPhone, 14],
    [drainQueue, 6],
    [disconnectPhone, 3],
    [restartApp, 5],
    [deliverDelayedRequests, 3],
    [switchCompany, 3],
    [changeDeviceClock, 2],
    [editAsManager, 2],
  ]),
  phoneIndex: chooseByWeight([
    [0, 6],
    [1, 1],
  ]),
  membershipIndex: fc.constantFrom(0, 1),
  choiceIndex: fc.constantFrom(0, 1),
  fault: fc.constantFrom(
    'lost_request',
    'lost_response',
    'duplicate',
    'timeout',
    'wifi_login_page',
    'unauthorized',
    'server_error',
  ),
  request: chooseByWeight([
    ['POST /time-entries', 4],
    ['GET /clock', 1],
    ['POST /auth/refresh', 1],
  ]),
  clockOffsetMinutes: fc.integer({ min: -60, max: 60 }),
  simulatedMinutes: fc.integer({ min: 0, max: 20 }),
  // Real time after the step, during which requests are in flight.
  delayMs: fc.integer({ min: 0, max: 12 }),
});
