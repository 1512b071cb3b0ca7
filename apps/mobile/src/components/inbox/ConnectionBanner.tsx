import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { useIsOffline } from '@/stores/connection';
import { usePendingActionCount } from '@/stores/outbox';

export function ConnectionBanner(): ReactElement | null {
  const strings = useStrings(inboxStrings);
  const pending = usePendingActionCount();
  return useIsOffline() ? (
    <OfflineBanner detail={pending > 0 ? strings.pendingCount(pending) : undefined} />
  ) : null;
}
