import { foldText } from './foldText';

export interface SearchableOption {
  label: string;
  /** Other names of the option. They match by prefix only. */
  aliases?: readonly string[];
  /** Lists the option before the others that match equally well. */
  isPinned?: boolean;
}

/** Removes the case, accents, spaces and punctuation of `text`. */
function toSearchKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Whether the label or an alias of `option` starts with `searchText`. */
export function isPrefixMatch({ label, aliases = [] }: SearchableOption, searchText: string) {
  const term = toSearchKey(searchText);
  return [label, ...aliases].some((name) => toSearchKey(name).startsWith(term));
}

/** The `options` that match `searchText`: prefix matches first, then alphabetically. */
export function filterByLabel<Option extends SearchableOption>(
  options: readonly Option[],
  searchText: string,
): Option[] {
  const term = toSearchKey(searchText);
  return options
    .map((option) => ({
      option,
      name: toSearchKey(option.label),
      isPrefix: isPrefixMatch(option, searchText),
      isPinned: option.isPinned ?? false,
    }))
    .filter(({ name, isPrefix }) => isPrefix || name.includes(term))
    .sort(
      (first, second) =>
        Number(second.isPrefix) - Number(first.isPrefix) ||
        Number(second.isPinned) - Number(first.isPinned) ||
        (first.name < second.name ? -1 : 1),
    )
    .map(({ option }) => option);
}
