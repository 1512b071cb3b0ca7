import type { ReactElement } from 'react';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { useInbox, useIsListWhole } from '@/stores/inbox';
import { loadNextPage } from '@/stores/inboxLoading';
import { ListEnd } from './ListEnd';

export function InboxFooter(): ReactElement | null {
  const strings = useStrings(inboxStrings);
  const error = useInbox((state) => state.error);
  return useIsListWhole() ? null : (
    <ListEnd offlineText={strings.restOffline} error={error} onRetry={loadNextPage} />
  );
}
