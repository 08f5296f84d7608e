import { screen, waitFor } from '@testing-library/react-native';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking';
import { ClockDisplay } from '../../src/screens/clock/ClockDisplay';
import { launchSignedIn, restartApp } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';

async function waitForTick() {
  const previousText = (await screen.findByRole('timer')).props.children;
  await waitFor(() => expect(screen.getByRole('timer')).not.toHaveTextContent(previousText));
}

/** Launches offline at the start of a minute, so that no response or minute tick causes a render. */
async function launchIdleOnDuty() {
  const { member } = await insertCompanyWithMember();
  const minuteStart = new Date(new Date().setSeconds(0, 0)).toISOString();
  await insertTimeEntry(pool, member, { clockInAt: minuteStart });
  const device = await launchSignedIn(member);
  await screen.findByText('On duty');
  device.networkMonitor.setConnected(false);
  device.deviceClock.setNow(minuteStart);
  restartApp(device);
  await screen.findByText('Scan NFC tag');
  await waitForTick();
}

function listDescendants(element) {
  return element.findAll((descendant) => descendant !== element);
}

test("the elapsed timer's tick re-renders only the timer", async () => {
  await launchIdleOnDuty();
  // A component that renders passes a new props object to each of its children.
  const propsByElement = new Map(listDescendants(screen.root).map((element) => [element, element.props]));

  await waitForTick();

  const countRenderedElements = (parent) =>
    listDescendants(parent).filter((element) => element.props !== propsByElement.get(element)).length;
  const timerRenderCount = countRenderedElements(screen.UNSAFE_getByType(ClockDisplay));
  expect(timerRenderCount).toBeGreaterThan(0);
  expect(countRenderedElements(screen.root)).toBe(timerRenderCount);
});
