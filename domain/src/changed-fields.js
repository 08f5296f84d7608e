import isDeepEqual from 'fast-deep-equal';

/** Returns those of `fields` whose value differs from `savedRecord`. */
export function pickChangedFields(savedRecord, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isDeepEqual(value, savedRecord[name])),
  );
}
