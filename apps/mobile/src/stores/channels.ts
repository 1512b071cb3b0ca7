import { api } from '@/services/api';
import { createRemoteList } from './remoteList';

/** A head's. Loaded at each reconnect, and kept live by `channel:status`. */
export const channels = createRemoteList(api.listChannels, ({ id }) => id);
export const useChannels = channels.useStore;
