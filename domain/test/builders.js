export const BERLIN = 'Europe/Berlin';

export function buildTimeEntry(overrides = {}) {
  return {
    clientId: 'entry-1',
    shiftId: null,
    clockInAt: '2027-01-08T07:00:00Z',
    clockOutAt: null,
    breaks: [],
    flags: [],
    needsReview: false,
    ...overrides,
  };
}

export function buildShift(overrides = {}) {
  return {
    id: 'shift-1',
    startsAt: '2027-01-08T07:00:00Z',
    endsAt: '2027-01-08T15:30:00Z',
    breaks: [],
    ...overrides,
  };
}
