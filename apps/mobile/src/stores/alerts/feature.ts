import type { PushGateway } from '@/services/push/gateway';
import { onAccessLost, useInbox } from '@/stores/inbox/inbox';
import { useSession } from '@/stores/session/session';
import type { Feature } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import type { Unsubscribe } from '@/utils/signal';
import {
  clearAlert,
  emptyTray,
  enableAlerts,
  matchTrayToServer,
  raiseAlert,
  restoreAlerts,
  showIconBadge,
  takeDeviceToken,
  useAlerts,
} from './alerts';

/** Runs from launch, signed in or not, as the tap that launches the app comes before the session. */
export function watchPushes(gateway: PushGateway): Unsubscribe[] {
  useAlerts.setState({ gateway, deviceToken: undefined });
  return [
    gateway.onOpen((tappedId) => useAlerts.setState({ tappedId })),
    gateway.onTokenChange((token) => void bestEffort(takeDeviceToken(token))),
    gateway.onReceive(({ kind, conversationId }) => kind === 'clear' && void clearAlert(conversationId)),
  ];
}

export const alertsFeature: Feature = {
  start: () => [
    onAccessLost(({ id }) => void clearAlert(id)),
    useInbox.subscribe(({ data: { count } }, before) => {
      if (count && count !== before.data.count) void showIconBadge(count.value);
    }),
    useSession.subscribe(({ me }, { me: before }) => {
      if (!me?.user.role || me.user.notificationsOn === before?.user.notificationsOn) return;
      void bestEffort(me.user.notificationsOn ? matchTrayToServer() : emptyTray());
    }),
  ],
  events: {
    'alert:raised': ({ conversationId, reason }) => void bestEffort(raiseAlert(conversationId, reason)),
    'alert:cleared': ({ conversationId }) => void clearAlert(conversationId),
  },
  onResync: ({ role }) => role && void enableAlerts(),
  afterResync: matchTrayToServer,
  onBackground() {
    const { openId } = useInbox.getState();
    if (openId) void bestEffort(restoreAlerts([openId]));
  },
  reset: () => useAlerts.setState({ tappedId: null }),
  onSignOut: () => Promise.all([emptyTray(), showIconBadge(0)]),
};
