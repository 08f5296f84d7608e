import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_LOCATION_NAME_LENGTH } from '@dutytap/domain/schemas/locations';
import { parseLocationList } from '../src/pages/locations/location-list.js';

const TEXT_BY_FORMAT = {
  lines: 'Lobby\nRoom 101',
  tabs: 'Lobby\tRoom 101',
  commas: 'Lobby, Room 101',
  semicolons: 'Lobby;Room 101;',
  'CRLF, empty rows and spaces': '\r\n Lobby \r\n\r\nRoom   101\r\n',
  'a header row': 'Standort\nLobby\nRoom 101',
};

function parseNames(text) {
  return parseLocationList(text, []).map(({ name }) => name);
}

function parseStatuses(text, existingNames = []) {
  return parseLocationList(text, existingNames).map(({ status }) => status);
}

for (const [format, text] of Object.entries(TEXT_BY_FORMAT)) {
  test(`a list with ${format} gives the same locations`, () => {
    assert.deepEqual(parseNames(text), ['Lobby', 'Room 101']);
  });
}

test('a comma is part of the name in a list of several lines', () => {
  assert.deepEqual(parseNames('Annex, room 1\nAnnex, room 2'), ['Annex, room 1', 'Annex, room 2']);
});

test('existing and repeated names are duplicates in any letter case', () => {
  assert.deepEqual(parseStatuses('KÜCHE\nSpa\nspa', ['Küche']), ['duplicate', 'new', 'duplicate']);
});

test('a name above the length limit is invalid', () => {
  assert.deepEqual(parseStatuses('x'.repeat(MAX_LOCATION_NAME_LENGTH + 1)), ['invalid']);
});

test('an unclosed quote is reported instead of merging the following lines', () => {
  assert.deepEqual(parseStatuses('Lobby\n"Spa\nKitchen'), ['new', 'invalid_quotes']);
});
