import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '@dutytap/domain/languages';
import { parseInviteeList } from '../src/pages/members/invitee-list.js';

const EXPECTED_INVITEES = [
  { displayName: 'Jürgen Weiß', email: 'juergen@example.com', role: 'manager', errorCode: null },
  { displayName: 'Łucja Bąk', email: 'lucja@example.com', role: 'staff', errorCode: null },
];

const TEXT_BY_FORMAT = {
  tabs: 'Jürgen Weiß\tjuergen@example.com\tmanager\nŁucja Bąk\tlucja@example.com\tstaff',
  commas: 'Jürgen Weiß,juergen@example.com,manager\nŁucja Bąk,lucja@example.com,staff',
  semicolons: 'Jürgen Weiß;juergen@example.com;manager\nŁucja Bąk;lucja@example.com;staff',
  'CRLF and empty rows':
    '\r\nJürgen Weiß;juergen@example.com;manager\r\n;;\r\nŁucja Bąk;lucja@example.com\r\n',
  'mixed case and spaces':
    ' Jürgen  Weiß , Juergen@Example.COM , MANAGER \nŁucja Bąk,\u00A0lucja@example.com ,',
  'another column order': 'manager,juergen@example.com,Jürgen Weiß\nlucja@example.com,Łucja Bąk',
  'a header row': 'Name,E-mail,Role\nJürgen Weiß,juergen@example.com,manager\nŁucja Bąk,lucja@example.com,',
  'a title, split names and an unknown column':
    'Team 2027\nNr.;Name;Vorname;E-Mail-Adresse;Rolle\n1;Weiß;Jürgen;juergen@example.com;Leitung\n2;Bąk;Łucja;lucja@example.com;',
  'Name and Surname columns':
    'Name,Surname,Email,Role\nJürgen,Weiß,juergen@example.com,manager\nŁucja,Bąk,lucja@example.com',
  'a Polish header':
    'Imię i nazwisko\tAdres e-mail\tRola\nJürgen Weiß\tjuergen@example.com\tKierownik\nŁucja Bąk\tlucja@example.com',
};

const ROW_BY_ERROR_CODE = {
  missing_email: 'Nina Vogel,staff',
  invalid_email: 'Nina Vogel,nina@example',
  duplicate_email: 'Nina Vogel,EVA@example.com',
  missing_name: 'nina@example.com,admin',
  invalid_name: 'nina@example.com,tom@example.com',
  unknown_role: 'Nina Vogel,nina@example.com,Chef',
  extra_cells: 'Nina,Vogel,nina@example.com,staff',
  invalid_quotes: '"Nina Vogel,nina@example.com',
};

function parseInvitees(text) {
  return parseInviteeList(text).map(({ rowNumber, roleName, ...invitee }) => invitee);
}

for (const [format, text] of Object.entries(TEXT_BY_FORMAT)) {
  test(`a list with ${format} gives the same invitees`, () => {
    assert.deepEqual(parseInvitees(text), EXPECTED_INVITEES);
  });
}

for (const [errorCode, row] of Object.entries(ROW_BY_ERROR_CODE)) {
  test(`${errorCode} is reported for its own row only`, () => {
    const rows = parseInviteeList(`Eva Huber,eva@example.com\n\n${row}`);

    assert.deepEqual(
      rows.map((parsedRow) => [parsedRow.rowNumber, parsedRow.errorCode]),
      [
        [1, null],
        [3, errorCode],
      ],
    );
  });
}

for (const language of LANGUAGES) {
  test(`the role names displayed in "${language}" are accepted`, () => {
    const textsUrl = new URL(`../src/i18n/${language}/common.json`, import.meta.url);
    const { roles } = JSON.parse(readFileSync(textsUrl, 'utf8'));

    const parsedRoles = Object.values(roles).map(
      (name) => parseInviteeList(`Eva,eva@example.com,${name}`)[0].role,
    );

    assert.deepEqual(parsedRoles, Object.keys(roles));
  });
}

test('a comma in a tab-separated name is kept', () => {
  assert.equal(parseInviteeList('Huber, Eva\teva@example.com')[0].displayName, 'Huber, Eva');
});

test('a first row without an address is reported instead of skipped as a header', () => {
  assert.equal(parseInviteeList('Nina Vogel\nEva Huber,eva@example.com')[0].errorCode, 'missing_email');
});

test('blank text gives no rows', () => {
  assert.deepEqual(parseInviteeList(' \n'), []);
});

test('a header alone gives no rows', () => {
  assert.deepEqual(parseInviteeList('Name,E-mail,Role'), []);
});
