// "ł", "ı" and "ß" have no Unicode decomposition.
const BASE_LETTERS = { ł: 'l', ı: 'i', ß: 'ss' };

function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łıß]/g, (letter) => BASE_LETTERS[letter]);
}

/** Returns true when `text` contains every word of `searchText`, ignoring letter case and diacritics. */
export function matchesSearch(text, searchText) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
