import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch } from '../src/search.js';

test('a search ignores letter case, diacritics, word order and extra spaces', () => {
  assert.equal(matchesSearch('Łukasz Wójcik', ' WOJCIK  luk'), true);
});

test('every word of the search must occur', () => {
  assert.equal(matchesSearch('Room 214', 'room 108'), false);
});
