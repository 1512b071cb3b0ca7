import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/ui';
import { useStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { usePendingActionCount } from '@/stores/conversation/queue';
import { useIsOffline } from '@/stores/shared/connection';

export function ConnectionBanner(): ReactElement | null {
  const strings = useStrings(queueStrings);
  const pending = usePendingActionCount();
  return useIsOffline() ? (
    <OfflineBanner detail={pending > 0 ? strings.pendingCount(pending) : undefined} />
  ) : null;
}
