import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatWait, speakWait } from '@/i18n/time';
import { useWaitSeconds } from '@/stores/shared/clock';

/** "Unanswered for 12 minutes", or nothing while nobody waits. */
export function useSpokenWait(since: string | null): string | undefined {
  const strings = useStrings(inboxStrings);
  const language = useLanguage();
  const seconds = useWaitSeconds(since);
  return since ? strings.unansweredFor(speakWait(seconds, language)) : undefined;
}

export function WaitBadge({ since }: { since: string }): ReactElement {
  const strings = useStrings(inboxStrings);
  const label = `${strings.unanswered} · ${formatWait(useWaitSeconds(since))}`;
  return <Badge accessible role="img" aria-label={useSpokenWait(since)} label={label} />;
}
