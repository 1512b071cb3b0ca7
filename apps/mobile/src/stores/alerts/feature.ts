import { joinsSummary } from '@sales-chat/core';
import { throttle } from 'es-toolkit/function/throttle';
import type { PushGateway } from '@/services/push/gateway';
import { clearAlert, emptyTray, forgetUndoneClear, takePush } from '@/services/push/tray';
import { knownRow, onAccessLost, useInbox } from '@/stores/inbox/inbox';
import { perSession, useSession } from '@/stores/session/session';
import type { Feature, Unsubscribe } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import { nextLogicalTime } from '@/utils/logicalClock';
import { dropBurst, gatherAlert } from './bursts';
import { enableAlerts, gateway, isRelayed, sendDeviceToken, useAlerts } from './device';
import { matchTrayToServer, noteHeard, raiseSummary, refreshSummary } from './matching';
import { forgetAlert, raiseAlert, restoreAlerts, rewordAlert } from './raising';
import { cancelUnsentNotice, scheduleUnsentNotice, watchUnsentReplies } from './unsentNotice';

const SUMMARY_REFRESH_MS = 2000;

/** Runs from launch, signed in or not, as the tap that launches the app comes before the session. */
export function watchPushes(gateway: PushGateway): Unsubscribe[] {
  useAlerts.setState({ gateway, deviceToken: undefined, hasTokenFailed: false });
  return [
    gateway.onOpen((tapped) => useAlerts.setState({ tapped })),
    gateway.onTokenChange(
      (token) => token !== useAlerts.getState().deviceToken && void sendDeviceToken(token),
    ),
    gateway.onReceive((push) => void bestEffort(takePush(gateway, push))),
  ];
}

const refreshSummarySoon = throttle(() => void bestEffort(refreshSummary()), SUMMARY_REFRESH_MS, {
  edges: ['trailing'],
});

/** Conversations in which a client's message has changed. The row with its new words is the next event. */
const revisedIds = perSession(() => new Set<string>());

function clearClient(conversationId: string, version?: number): void {
  forgetAlert(conversationId);
  void bestEffort(clearAlert(gateway(), conversationId, version));
  refreshSummarySoon();
}

export const alertsFeature: Feature = {
  start: () => [
    onAccessLost(({ id }) => clearClient(id)),
    useInbox.subscribe(({ data: { count } }, before) => {
      if (count && count !== before.data.count) void bestEffort(gateway().setBadge(count.value));
    }),
    useSession.subscribe(({ me }, { me: before }) => {
      if (!me?.user.role || me.user.notificationsOn === before?.user.notificationsOn) return;
      void bestEffort(me.user.notificationsOn ? matchTrayToServer() : emptyTray(gateway()));
    }),
    watchUnsentReplies(),
    dropBurst,
    refreshSummarySoon.cancel,
  ],
  // Where the relay reaches this device, it raises and rewords the alerts, so that none comes twice.
  events: {
    'alert:raised'({ conversationId, reason }) {
      refreshSummarySoon();
      if (isRelayed()) return;
      if (joinsSummary(reason)) gatherAlert(conversationId, reason);
      else void bestEffort(raiseAlert(conversationId, reason));
    },
    'alert:summary': () => void (isRelayed() || bestEffort(raiseSummary())),
    'alert:cleared': ({ conversationId }) => clearClient(conversationId, knownRow(conversationId)?.version),
    'conversation:erased': ({ conversationId }) => clearClient(conversationId),
    'conversation:updated'(row) {
      noteHeard(row);
      forgetUndoneClear(row, nextLogicalTime());
      const words = revisedIds().delete(row.id);
      if (!isRelayed()) void bestEffort(rewordAlert(row.id, { words }));
    },
    'message:updated': ({ conversationId, direction }) =>
      direction === 'in' && revisedIds().add(conversationId),
  },
  onResync: ({ role }) => role && void enableAlerts(),
  afterResync: matchTrayToServer,
  onBackground() {
    const { openId } = useInbox.getState();
    void bestEffort(scheduleUnsentNotice(), openId ? restoreAlerts([openId]) : undefined);
  },
  reset: () => useAlerts.setState({ tapped: null }),
  onSignOut: () =>
    cancelUnsentNotice()
      .then(() => emptyTray(gateway()))
      .then(() => gateway().setBadge(0)),
};
