import { useFocusEffect } from '@react-navigation/native';
import { keepWaitingCountsCurrent, useTeam } from '@/stores/company/team';

/** The team, for a screen that shows waiting counts. They change too often to be fetched while none does. */
export function useCurrentTeam(): ReturnType<typeof useTeam> {
  useFocusEffect(keepWaitingCountsCurrent);
  return useTeam();
}
