import { TEST_LOGINS } from '../test-logins.js';

// A rota gives the wall-clock start of a member's shifts and their days off (0 is Monday).
const EARLY_ROTA = { startTime: '06:00', daysOff: [5, 6] };
const DAY_ROTA = { startTime: '08:00', daysOff: [2, 6] };
const MIDDAY_ROTA = { startTime: '10:00', daysOff: [0, 1, 2] };
const LATE_ROTA = { startTime: '14:00', daysOff: [0, 1] };
const NIGHT_ROTA = { startTime: '22:00', daysOff: [1, 2] };
const PART_TIME_ROTA = { startTime: '07:00', daysOff: [2, 3, 4, 5, 6] };

export const SEED_COMPANIES = {
  hotel: {
    name: 'Hotel Seeblick',
    timezone: 'Europe/Berlin',
    locationNames: [
      'Lobby',
      'Kitchen',
      'Restaurant',
      'Spa',
      'Basement',
      'Second floor',
      'Room 108',
      'Room 214',
    ],
    tags: [
      { tagUid: '04A23B1C5D6E80', label: 'Front desk tag', locationName: 'Lobby', active: true },
      { tagUid: '0451C7D2A91F80', label: 'Kitchen door', locationName: 'Kitchen', active: true },
      { tagUid: 'E004015012AB34CD', label: 'Laundry room', locationName: 'Basement', active: true },
      { tagUid: '04778A42B36C81', label: 'Old spa tag', locationName: 'Spa', active: false },
    ],
    members: [
      {
        email: TEST_LOGINS.staff.email,
        displayName: 'Anna Neumann',
        role: 'staff',
        locationName: 'Lobby',
        rota: DAY_ROTA,
      },
      {
        email: TEST_LOGINS.manager.email,
        displayName: 'Marta Wagner',
        role: 'manager',
        locationName: 'Restaurant',
        rota: DAY_ROTA,
      },
      {
        email: TEST_LOGINS.admin.email,
        displayName: 'Katrin Schröder',
        role: 'admin',
        locationName: 'Lobby',
        rota: LATE_ROTA,
      },
      {
        email: TEST_LOGINS.multiCompany.email,
        displayName: 'Piotr Zieliński',
        role: 'staff',
        locationName: 'Spa',
        rota: MIDDAY_ROTA,
      },
      {
        email: 'jonas@example.com',
        displayName: 'Jonas Keller',
        role: 'staff',
        locationName: 'Kitchen',
        rota: EARLY_ROTA,
      },
      {
        email: 'lena@example.com',
        displayName: 'Lena Brandt',
        role: 'staff',
        locationName: 'Lobby',
        rota: NIGHT_ROTA,
      },
      {
        email: 'emre@example.com',
        displayName: 'Emre Yılmaz',
        role: 'staff',
        locationName: 'Basement',
        rota: LATE_ROTA,
      },
    ],
  },
  facility: {
    name: 'Wisła Facility',
    timezone: 'Europe/Warsaw',
    locationNames: ['Recepcja', 'Kotłownia', 'Garaż', 'Biurowiec A'],
    tags: [{ tagUid: '04C91E6A2B7480', label: 'Wejście główne', locationName: 'Recepcja', active: true }],
    members: [
      {
        email: TEST_LOGINS.facilityAdmin.email,
        displayName: 'Agnieszka Kowalska',
        role: 'admin',
        locationName: 'Recepcja',
        rota: DAY_ROTA,
      },
      {
        email: TEST_LOGINS.multiCompany.email,
        displayName: 'Piotr Zieliński',
        role: 'manager',
        locationName: 'Kotłownia',
        rota: PART_TIME_ROTA,
      },
      {
        email: 'lukasz@example.com',
        displayName: 'Łukasz Wójcik',
        role: 'staff',
        locationName: 'Garaż',
        rota: NIGHT_ROTA,
      },
      {
        email: 'zofia@example.com',
        displayName: 'Zofia Dąbrowska',
        role: 'staff',
        locationName: 'Biurowiec A',
        rota: EARLY_ROTA,
      },
    ],
  },
};
