import type { Feature } from '@/stores/shared/feature';
import { loadCachedInbox, saveInboxSoon, storedInbox } from './cache';
import { changeInbox, receiveRow, setInboxFilters, useInbox } from './inbox';
import { forNewRole, withCount, withoutRow } from './merge';

export const inboxFeature: Feature = {
  load: loadCachedInbox,
  start: () => [
    useInbox.subscribe(({ data }, before) => data !== before.data && saveInboxSoon()),
    saveInboxSoon.cancel,
  ],
  events: {
    'conversation:updated': (row) => receiveRow(row),
    'conversation:removed': ({ conversationId, version }) =>
      changeInbox((data) => withoutRow(data, conversationId, { version })),
    'inbox:count': (count) => changeInbox((data) => withCount(data, count)),
  },
  onRoleChange() {
    setInboxFilters({});
    changeInbox(forNewRole);
  },
  onBackground: saveInboxSoon.flush,
  reset: () => useInbox.setState(useInbox.getInitialState()),
  eraseCache: storedInbox.clear,
};
