import { api } from '@/services/api';
import { createRemoteList } from './remoteList';

/** A head's. Loaded at each reconnect, and again on `team:changed`. */
export const team = createRemoteList(api.listTeam, ({ userId }) => userId);
export const useTeam = team.useStore;
