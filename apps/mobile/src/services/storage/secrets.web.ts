export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(name);
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(name, value);
}
