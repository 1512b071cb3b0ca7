/** For comparing names: without letter case, accents, spaces, dots, hyphens or underscores. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s._-]/g, '')
    .toLowerCase();
}
