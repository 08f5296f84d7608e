import Papa from 'papaparse';
import { emailSchema } from '@dutytap/domain/schemas/auth';
import { displayNameSchema } from '@dutytap/domain/schemas/members';

// In order of preference: a name in a tab-separated row may contain an unquoted comma.
const DELIMITERS = ['\t', ';', ','];
const DEFAULT_ROLE = 'staff';

// The patterns match the output of normalizeKeyword, in English, German and Polish.
const ROLE_PATTERNS = {
  staff: /^(staff|employee|personal|mitarbeiter(in)?|pracowni(k|ca|czka)|personel)$/,
  manager: /^(manager(in)?|leitung|kierowni(k|czka)|menedżer(ka)?)$/,
  admin: /^admin(istrator(in|ka)?)?$/,
};
const HEADER_PATTERNS = {
  email: /^(adres)?e?mail(address|adresse)?$/,
  name: /^((full|display)?name|anzeigename|imięinazwisko|nazwiskoiimię|nazwa)$/,
  firstName: /^(firstname|vorname|imię)$/,
  lastName: /^(lastname|surname|nachname|familienname|nazwisko)$/,
  role: /^(role|rolle|rola)$/,
};

function normalizeCell(cell) {
  return cell.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function normalizeKeyword(cell) {
  return cell.toLowerCase().replace(/\P{L}/gu, '');
}

function findMatchingKey(patternByKey, cell) {
  return Object.keys(patternByKey).find((key) => patternByKey[key].test(normalizeKeyword(cell)));
}

function hasAtSign(cell) {
  return cell.includes('@');
}

function isValidEmail(cell) {
  return hasAtSign(cell) && emailSchema.safeParse(cell).success;
}

function isEmailHeader(cell) {
  return findMatchingKey(HEADER_PATTERNS, cell) === 'email';
}

function countEmailRows(rows) {
  return rows.filter(({ cells }) => cells.some(isValidEmail) || cells.some(isEmailHeader)).length;
}

function splitIntoRows(text, delimiter) {
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), { delimiter });
  const rows = data.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map(normalizeCell),
    hasQuoteError: errors.some((error) => error.row === index),
  }));
  return rows.filter(({ cells }) => cells.some(Boolean));
}

/** Uses the delimiter that isolates the e-mail column in the most rows. */
function readRows(text) {
  const candidates = DELIMITERS.map((delimiter) => splitIntoRows(text, delimiter));
  const emailRowCounts = candidates.map(countEmailRows);
  return candidates[emailRowCounts.indexOf(Math.max(...emailRowCounts))];
}

/** Returns -1 unless a header precedes the first address, so skipping the rows above it omits nobody. */
function findHeaderIndex(rows) {
  const index = rows.findIndex(({ cells }) => cells.some((cell) => hasAtSign(cell) || isEmailHeader(cell)));
  return rows[index]?.cells.some(hasAtSign) ? -1 : index;
}

function readCellsByHeader(cells, columnKeys) {
  const getCell = (columnKey) => cells[columnKeys.indexOf(columnKey)] ?? '';
  // Beside "Vorname", a German "Name" column holds the last name.
  const nameParts = [getCell('firstName'), getCell('lastName') || getCell('name')];
  // Beside "Surname" alone, a "Name" column holds the first name.
  if (getCell('lastName') && !columnKeys.includes('firstName')) {
    nameParts[0] = getCell('name');
  }
  return {
    email: getCell('email'),
    displayName: nameParts.filter(Boolean).join(' '),
    roleName: getCell('role'),
    hasExtraCells: cells.slice(columnKeys.length).some(Boolean),
  };
}

function readCellsByContent(cells) {
  const email = cells.find(hasAtSign) ?? '';
  const knownRoleName = cells.findLast((cell) => findMatchingKey(ROLE_PATTERNS, cell));
  const [displayName = '', ...otherCells] = cells.filter(
    (cell) => cell && cell !== email && cell !== knownRoleName,
  );
  const [roleName = '', ...extraCells] = [knownRoleName, ...otherCells].filter(Boolean);
  return { email, displayName, roleName, hasExtraCells: extraCells.length > 0 };
}

function findErrorCode({ email, displayName, role, hasExtraCells, hasQuoteError }) {
  if (hasQuoteError) {
    return 'invalid_quotes';
  }
  if (!isValidEmail(email)) {
    return email ? 'invalid_email' : 'missing_email';
  }
  if (hasExtraCells) {
    return 'extra_cells';
  }
  if (!displayNameSchema.safeParse(displayName).success || hasAtSign(displayName)) {
    return displayName ? 'invalid_name' : 'missing_name';
  }
  return role ? null : 'unknown_role';
}

/**
 * Parses rows pasted from a spreadsheet into `{ rowNumber, email, displayName, role, roleName, errorCode }`.
 * With a header row, unknown columns are ignored. Without one, a row has a name, an e-mail address and
 * optionally a role, in any order. `errorCode` is null for a valid row.
 */
export function parseInviteeList(text) {
  const rows = readRows(text);
  const headerIndex = findHeaderIndex(rows);
  const columnKeys = rows[headerIndex]?.cells.map((cell) => findMatchingKey(HEADER_PATTERNS, cell)) ?? [];
  const hasNameColumn = ['name', 'firstName', 'lastName'].some((columnKey) => columnKeys.includes(columnKey));
  const previousEmails = new Set();

  return rows.slice(headerIndex + 1).map(({ rowNumber, cells, hasQuoteError }) => {
    const fields = hasNameColumn ? readCellsByHeader(cells, columnKeys) : readCellsByContent(cells);
    const { displayName, roleName } = fields;
    const email = fields.email.toLowerCase();
    const role = roleName ? findMatchingKey(ROLE_PATTERNS, roleName) : DEFAULT_ROLE;
    const duplicateCode = previousEmails.has(email) ? 'duplicate_email' : null;
    previousEmails.add(email);
    const errorCode = findErrorCode({ ...fields, role, hasQuoteError }) ?? duplicateCode;
    return { rowNumber, email, displayName, role, roleName, errorCode };
  });
}
