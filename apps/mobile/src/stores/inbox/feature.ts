import type { Feature } from '@/stores/shared/feature';
import { loadCachedInbox, saveInboxSoon, storedInbox } from './cache';
import {
  changeInbox,
  endBurstSoon,
  eraseRow,
  receiveRow,
  removeRow,
  setInboxFilters,
  useInbox,
} from './inbox';
import { forNewRole, withCount } from './merge';

export const inboxFeature: Feature = {
  load: loadCachedInbox,
  start: () => [
    useInbox.subscribe(({ data }, before) => data !== before.data && saveInboxSoon()),
    saveInboxSoon.cancel,
    endBurstSoon.cancel,
  ],
  events: {
    'conversation:updated': (row) => receiveRow(row),
    'conversation:removed': ({ conversationId, version }) => removeRow(conversationId, { version }),
    'conversation:erased': ({ conversationId }) => eraseRow(conversationId),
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
