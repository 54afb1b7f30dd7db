/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Lowercases `text` and removes its accents, spaces and punctuation. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/./gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** The `options` whose label contains `searchText`: prefix matches first, then alphabetically. */
export function filterByLabel<Option extends { label: string }>(
  options: readonly Option[],
  searchText: string,
): Option[] {
  const term = foldText(searchText);
  return options
    .map((option) => ({ option, name: foldText(option.label) }))
    .filter(({ name }) => name.includes(term))
    .sort(
      (first, second) =>
        Number(second.name.startsWith(term)) - Number(first.name.startsWith(term)) ||
        (first.name < second.name ? -1 : 1),
    )
    .map(({ option }) => option);
}
