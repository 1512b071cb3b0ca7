/** Empty in a build that asks for its server at Sign-in. */
export function builtInServer(): string {
  return (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');
}
