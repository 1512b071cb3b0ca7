import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { useInbox, useIsListWhole } from '@/stores/inbox/inbox';
import { useIsOffline } from '@/stores/shared/connection';

/** Offline has a banner of its own, and a list with nothing to show has an error in its place. */
export function OldListBanner({ onPress }: { onPress: () => void }): ReactElement | null {
  const { mayBeOld } = useStrings(inboxStrings);
  const isOffline = useIsOffline();
  const isWhole = useIsListWhole();
  const isShown = useInbox((state) => state.mayBeOld && (isWhole || state.ids.length > 0));
  return isShown && !isOffline ? (
    <Banner tone="warning" icon={IconRefresh} message={mayBeOld} onPress={onPress} />
  ) : null;
}
