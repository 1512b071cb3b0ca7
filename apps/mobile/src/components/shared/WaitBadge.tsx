import type { ConversationRow } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatWait, speakWait } from '@/i18n/time';
import { useWaitSeconds } from '@/stores/shared/clock';

type WaitingFor = ConversationRow['waitingFor'];

/** "Unanswered for 12 minutes", or nothing while nobody waits. */
export function useSpokenWait(since: string | null, waitingFor?: WaitingFor): string | undefined {
  const strings = useStrings(inboxStrings);
  const wait = speakWait(useWaitSeconds(since), useLanguage());
  if (!since) return undefined;
  return waitingFor === 'follow_up' ? strings.followUpDueFor(wait) : strings.unansweredFor(wait);
}

export function WaitBadge({ since, waitingFor }: { since: string; waitingFor?: WaitingFor }): ReactElement {
  const strings = useStrings(inboxStrings);
  const word = waitingFor === 'follow_up' ? strings.followUp : strings.unanswered;
  const label = `${word} · ${formatWait(useWaitSeconds(since))}`;
  return <Badge accessible role="img" aria-label={useSpokenWait(since, waitingFor)} label={label} />;
}
