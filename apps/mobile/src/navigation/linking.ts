import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootStackParams, TabParams } from '@/routes';

type Linking = Required<LinkingOptions<RootStackParams>>;
type Params = Record<string, string | undefined>;

const TABS: (keyof TabParams)[] = ['Dashboard', 'Team', 'Channels', 'Settings'];

interface Page {
  name: keyof RootStackParams;
  backTab: keyof TabParams;
  /** Each name in the address, and the route's parameter that it fills. */
  fields?: Record<string, string>;
  /** A name in the address without which there is no such page. */
  needs?: string;
}

const PAGES: Page[] = [
  { name: 'Conversation', backTab: 'Inbox', fields: { id: 'conversationId' }, needs: 'id' },
  { name: 'Dismissals', backTab: 'Dashboard', fields: { range: 'range', manager: 'manager' } },
  { name: 'Company', backTab: 'Settings' },
];

const getStateFromPath: Linking['getStateFromPath'] = (path) => {
  const query = new URLSearchParams(path.split('?')[1]);
  const isAsked = (name: string): boolean => name.toLowerCase() === query.get('screen');
  const page = PAGES.find(({ name, needs }) => isAsked(name) && (!needs || query.get(needs)));
  const tabs = {
    name: 'Tabs',
    state: { routes: [{ name: page?.backTab ?? TABS.find(isAsked) ?? 'Inbox' }] },
  };
  if (!page) return { routes: [tabs] };
  const params: Params = {};
  for (const [field, param] of Object.entries(page.fields ?? {}))
    params[param] = query.get(field) ?? undefined;
  return { index: 1, routes: [tabs, { name: page.name, params }] };
};

const getPathFromState: Linking['getPathFromState'] = (state) => {
  const route = findFocusedRoute(state);
  const page = PAGES.find(({ name }) => name === route?.name);
  const name = page?.name ?? TABS.find((tab) => tab === route?.name);
  if (!name) return '/';
  const query = new URLSearchParams({ screen: name.toLowerCase() });
  for (const [field, param] of Object.entries(page?.fields ?? {})) {
    const value = (route?.params as Params | undefined)?.[param];
    if (value) query.set(field, value);
  }
  return `/?${query}`;
};

/** Makes a browser's Back and reload work. The screen is in the query string, as paths such as /team belong to the API. */
export const linking: LinkingOptions<RootStackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath,
  getPathFromState,
};
