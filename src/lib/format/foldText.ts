/** Letters that Unicode decomposition leaves whole. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes its accents, as the server's SQL function `fold_text` does. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .normalize('NFC')
    .replace(/[ß-œ]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}
