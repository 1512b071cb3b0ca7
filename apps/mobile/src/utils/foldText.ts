export function withoutCaseOrAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** For comparing names: also without spaces, dots, hyphens or underscores. */
export function foldText(text: string): string {
  return withoutCaseOrAccents(text).replace(/[\s._-]/g, '');
}
