/** In the open planner, adds a shift for each of `memberNames` on each of `weekdays`, such as 'Mon'. */
export async function planShifts(web, { memberNames, weekdays, startTime, endTime, locationName }) {
  const dialog = web.page.getByRole('dialog');

  async function selectOption(fieldName, optionName) {
    await dialog.getByRole('combobox', { name: fieldName }).press('ArrowDown');
    await web.page.getByRole('option', { name: optionName }).click();
  }

  await web.getButton('Add shift').click();
  for (const memberName of memberNames) {
    await selectOption('Members', memberName);
  }
  for (const weekday of weekdays) {
    await dialog.getByRole('group', { name: 'Days' }).getByRole('button', { name: weekday }).click();
  }
  await web.getField('Start').fill(startTime);
  await web.getField('End').fill(endTime);
  await selectOption('Location', locationName);
  await dialog.getByRole('button', { name: /^Add \d+ shifts?$/ }).click();
  await dialog.waitFor({ state: 'hidden' });
}
