import { expect } from '@playwright/test';
import { formatDate } from '@dutytap/domain/formatting';
import { getZonedDate } from '@dutytap/domain/time';
import { insertLocation } from '../../dev/fixtures/time-tracking.js';
import { planShifts } from '../web/support/shift-planning.js';
import { test } from './support/fixtures.js';

test('a shift planned on the web appears in the app', async ({ web, phone, team, server }) => {
  const today = getZonedDate(new Date(), team.company.timezone);
  await insertLocation(server.pool, team.company, { name: 'Spa' });
  await web.openPageAs(team.manager, '/planner');

  await planShifts(web, {
    memberNames: ['Anna Neumann'],
    weekdays: [formatDate(today, 'weekday', 'en')],
    startTime: '14:00',
    endTime: '22:30',
    locationName: 'Spa',
  });

  await phone.signIn(team.staff.email);
  await phone.openTab('schedule');
  await expect(phone.getText('Anna Neumann · Spa')).toBeVisible();
  await expect(phone.getText('14:00 – 22:30')).toBeVisible();
});
