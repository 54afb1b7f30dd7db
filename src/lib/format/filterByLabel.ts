import { foldText } from './foldText';

/** Removes the case, accents, spaces and punctuation of `text`. */
function toSearchKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** The `options` whose label contains `searchText`: prefix matches first, then alphabetically. */
export function filterByLabel<Option extends { label: string }>(
  options: readonly Option[],
  searchText: string,
): Option[] {
  const term = toSearchKey(searchText);
  return options
    .map((option) => ({ option, name: toSearchKey(option.label) }))
    .filter(({ name }) => name.includes(term))
    .sort(
      (first, second) =>
        Number(second.name.startsWith(term)) - Number(first.name.startsWith(term)) ||
        (first.name < second.name ? -1 : 1),
    )
    .map(({ option }) => option);
}
