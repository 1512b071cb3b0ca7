import { lanAddresses } from '../settings/addresses.ts';
import type { Settings } from '../settings/settings.ts';

interface Addresses {
  url: string;
  port: number;
  standInUrl: string | null;
}

export function banner(settings: Settings, { url, port, standInUrl }: Addresses): string {
  const onPhone = settings.mode === 'lan' ? lanAddresses().map((address) => `http://${address}:${port}`) : [];
  const rows = [
    ['App', settings.publicUrl ?? url],
    ['Listening on', settings.mode === 'live' ? `${settings.host}, port ${port}` : null],
    ['On a phone', onPhone.join('  or  ')],
    ['Write as a client', standInUrl],
    ['Sign in', signInHint(settings)],
    ['Data', settings.databaseUrl ? `PostgreSQL, with photos in ${settings.dataDir}` : settings.dataDir],
  ];
  const lines = rows
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${`${label}:`.padEnd(19)}${value}`);
  const mode = settings.mode === 'lan' ? 'local mode, open to this network' : `${settings.mode} mode`;
  return ['', `Sales Chat is running in ${mode}.`, '', ...lines, ''].join('\n');
}

function signInHint({ mail, mode }: Settings): string {
  if (mail) return 'with the code that is mailed to you';
  return mode === 'lan' ? 'with any email; its code is printed here' : 'with any email and the code 000000';
}
