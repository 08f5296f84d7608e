/** Lists the active locations, and the one with `savedLocationId` even if archived. */
export function listLocationOptions(locations, savedLocationId) {
  return locations
    .filter(({ id, active }) => active || id === savedLocationId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
