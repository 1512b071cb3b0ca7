/** On a phone, the app's own files are part of the install. */
export async function keepForOffline(): Promise<void> {}
