/** In the open planner, adds a shift for each of `memberNames` on each of `weekdays`, such as 'Mon'. */
export async function planShifts(web, { memberNames, weekdays, startTime, endTime, locationName }) {
  const dialog = web.page.getByRole('dialog');
  await web.getButton('Add shift').click();
  for (const memberName of memberNames) {
    await web.selectOption('Members', memberName);
  }
  for (const weekday of weekdays) {
    await dialog.getByRole('group', { name: 'Days' }).getByRole('button', { name: weekday }).click();
  }
  await web.getField('Start').fill(startTime);
  await web.getField('End').fill(endTime);
  await web.selectOption('Location', locationName);
  await dialog.getByRole('button', { name: /^Add \d+ shifts?$/ }).click();
  await dialog.waitFor({ state: 'hidden' });
}
