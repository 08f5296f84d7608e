// A mutation is `{ path, value }`: it replaces one field of a request, at any depth.
import * as fc from 'fast-check';

const MAX_MUTATION_COUNT = 3;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT/;
const UUID_PATTERN = /^[\da-f-]{36}$/;

const dateArbitrary = fc.constantFrom(
  ...['0000-01-01', '0001-01-01', '1970-01-01', '1999-12-31', '2100-01-01', '9999-12-31', '+275760-09-13'],
  ...['2000-01-01', '2000-01-03', '2099-12-28', '2099-12-31', '2026-03-29', '2026-10-25', '2026-02-30'],
);

const instantArbitrary = fc
  .tuple(
    dateArbitrary,
    fc.constantFrom('00:00:00', '02:30:00', '23:59:59.999999999', '23:59:60', '24:00:00'),
    fc.constantFrom('Z', '+14:00', '+23:59', '-23:59', '+99:99', ''),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

const numberArbitrary = fc.constantFrom(0, -1, 0.5, 500, 1440, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308);

const uuidArbitrary = fc.oneof(
  fc.uuid(),
  fc.constantFrom('00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'),
  fc.uuid().map((uuid) => `${uuid}\0`),
);

const textArbitrary = fc.oneof(
  fc.constantFrom('\0', '\uD800', '\uDFFF').map((character) => `before ${character} after`),
  fc.constantFrom('', ' ', '\\u0000', `'"\\%_{}`, '{{name}} $t(mail)', '__proto__', 'x'.repeat(3000)),
  fc.string({ unit: 'binary', minLength: 3 }),
);

const wrongTypeArbitrary = fc.constantFrom(
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  ['a', 'b'],
  {},
  { toString: 1 },
);

const anyValueArbitrary = fc.oneof(wrongTypeArbitrary, textArbitrary, numberArbitrary, instantArbitrary);

/** Values of a field's own type pass more of the validation, and so reach the SQL. */
function selectSameTypeArbitrary(validValue) {
  if (Array.isArray(validValue)) {
    return fc.constantFrom([], [...validValue, ...validValue]);
  }
  if (typeof validValue === 'number') {
    return numberArbitrary;
  }
  if (typeof validValue !== 'string') {
    return wrongTypeArbitrary;
  }
  if (DATE_PATTERN.test(validValue)) {
    return dateArbitrary;
  }
  if (INSTANT_PATTERN.test(validValue)) {
    return instantArbitrary;
  }
  return UUID_PATTERN.test(validValue) ? uuidArbitrary : textArbitrary;
}

function listNestedFields(parent, parentPath) {
  if (typeof parent !== 'object' || parent === null) {
    return [];
  }
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNestedFields(value, path)];
  });
}

/** Returns `{ path, value }` for each field of `request` that a mutation can replace. */
export function listRequestFields(request) {
  return ['params', 'query', 'body'].flatMap((part) => listNestedFields(request[part], [part]));
}

export function createMutationsArbitrary(request) {
  const mutationArbitraries = listRequestFields(request).map(({ path, value }) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        { arbitrary: selectSameTypeArbitrary(value), weight: 2 },
        { arbitrary: anyValueArbitrary, weight: 1 },
      ),
    }),
  );
  return fc.array(fc.oneof(...mutationArbitraries), { minLength: 1, maxLength: MAX_MUTATION_COUNT });
}

/** Returns a copy of `target` with `value` at `path`. */
export function applyMutation(target, { path, value }) {
  if (path.length === 0) {
    return value;
  }
  const [key, ...remainingPath] = path;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = applyMutation(copy[key], { path: remainingPath, value });
  return copy;
}
