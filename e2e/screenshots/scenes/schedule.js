import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene(phone) {
  const { page, t, callFake, captureScreen, getText, openTab, pressButton, signIn } = phone;
  const shiftRows = page.getByRole('button', { name: /\d\d:\d\d – \d\d:\d\d/ });
  const showAllButton = getText(t('schedule.onDuty.showAll'));

  await signIn(TEST_LOGINS.manager.email);
  // The timer appears with the clock snapshot, which has the location names.
  await page.getByRole('timer').waitFor();
  await openTab('schedule');
  await shiftRows.first().waitFor();
  await showAllButton.or(getText(t('schedule.onDuty.nobody'))).waitFor();
  await captureScreen('today');

  // The seeded members are on duty only during their shifts.
  if (await showAllButton.isVisible()) {
    await showAllButton.click();
    await captureScreen('on-duty');
    await pressButton(t('common.back'));
  }

  await shiftRows.last().click();
  await captureScreen('edit-shift');
  await pressButton(t('schedule.deletion.action'));
  await captureScreen('delete-shift');
  await pressButton(t('common.cancel'));
  await pressButton(t('common.back'));

  await pressButton(t('schedule.addShift'));
  await pressButton(t('common.addBreak'));
  await page.getByLabel(t('schedule.form.breakMinutes', { number: 1 })).fill('');
  await pressButton(t('common.save'));
  await captureScreen('form-errors');
  await pressButton(t('common.back'));
  await pressButton(t('common.discard'));

  await callFake('networkMonitor', 'setConnected', false);
  await pressButton(t('common.nextPeriod.week'));
  await page
    .getByRole('button', { name: t('common.dayStatus.planned') })
    .last()
    .click();
  await getText(t('schedule.ownShiftsOnly')).waitFor();
  await captureScreen('offline');
}
