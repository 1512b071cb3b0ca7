export function builtInServer(): string {
  return window.location.origin;
}
