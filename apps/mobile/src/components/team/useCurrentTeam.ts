import { useFocusEffect } from '@react-navigation/native';
import { teamList, useTeam, waitingCountsChanged } from '@/stores/team/team';
import { throttle } from '@/utils/throttle';

const REFRESH_DELAY_MS = 2000;

function keepCountsCurrent(): () => void {
  void teamList.refresh();
  const refreshSoon = throttle(() => void teamList.refresh(), REFRESH_DELAY_MS);
  const stopListening = waitingCountsChanged.listen(refreshSoon);
  return () => {
    stopListening();
    refreshSoon.cancel();
  };
}

/** The team, for a screen that shows waiting counts. They change too often to be fetched while none does. */
export function useCurrentTeam(): ReturnType<typeof useTeam> {
  useFocusEffect(keepCountsCurrent);
  return useTeam();
}
