import { screen } from '@testing-library/react-native';
import { addDays } from '@dutytap/domain/calendar';
import { getZonedDate, toInstant } from '@dutytap/domain/time';
import { launchSignedIn, openTab, pressByRole } from './app-driver';
import { createTestDevice } from './device';

const TIME_ZONE = 'Europe/Berlin';

/** The device's date. It is in the server's past, so every time of that day is valid in an entry. */
export const DEVICE_DATE = addDays(getZonedDate(new Date(), TIME_ZONE), -1);

export function getInstant(time, date = DEVICE_DATE) {
  return toInstant(date, time, TIME_ZONE);
}

export function buildTimes(startTime, endTime, date) {
  return { clockInAt: getInstant(startTime, date), clockOutAt: getInstant(endTime, date) };
}

export function launchInEvening(member) {
  const device = createTestDevice();
  device.deviceClock.setNow(getInstant('20:00'));
  return launchSignedIn(member, device);
}

export async function openHoursView(viewLabel) {
  await openTab('Hours');
  await pressByRole('radio', viewLabel);
}

export function findWorkedTile(total) {
  return screen.findByLabelText(`Worked: ${total}`);
}
