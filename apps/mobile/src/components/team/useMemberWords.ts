import type { Member } from '@sales-chat/core';
import { commonStrings, useStrings } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';
import { useSession } from '@/stores/session';

export function useMemberWords(member: Member): { isSelf: boolean; name: string; standing: string } {
  const words = useStrings(teamStrings);
  const { roles } = useStrings(commonStrings);
  const isSelf = useSession(({ me }) => me?.user.userId === member.userId);
  return {
    isSelf,
    name: isSelf ? words.you(member.displayName) : member.displayName,
    standing: `${roles[member.role]} · ${words.statuses[member.status]}`,
  };
}
