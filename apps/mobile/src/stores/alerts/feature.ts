import { type AlertReason, burstEndsAt, joinsSummary, MAX_ALERTS_AT_ONCE } from '@sales-chat/core';
import { throttle } from 'es-toolkit/function/throttle';
import type { PushGateway } from '@/services/push/gateway';
import { clearAlert, emptyTray, takePush } from '@/services/push/tray';
import { knownRow, onAccessLost, useInbox } from '@/stores/inbox/inbox';
import { perSession, useSession } from '@/stores/session/session';
import type { Feature, Unsubscribe } from '@/stores/shared/feature';
import { bestEffort } from '@/utils/errors';
import { enableAlerts, gateway, isRelayed, sendDeviceToken, useAlerts } from './device';
import { matchTrayToServer, noteFirstInbox, noteRow, raiseSummary, refreshSummary } from './matching';
import { forgetAlert, raiseAlert, restoreAlerts, rewordAlert, rowToRaise } from './raising';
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

interface Burst {
  alerts: Map<string, AlertReason>;
  beganAt: number;
  timer?: ReturnType<typeof setTimeout>;
}

const currentBurst = perSession<Burst>(() => ({ alerts: new Map(), beganAt: 0 }));

/** Raises it when its burst ends, unless so many have come by then that one summary stands for them all. */
function addToBurst(conversationId: string, reason: AlertReason): void {
  const [burst, now] = [currentBurst(), performance.now()];
  if (burst.alerts.size === 0) burst.beganAt = now;
  burst.alerts.set(conversationId, reason);
  clearTimeout(burst.timer);
  burst.timer = setTimeout(endBurst, burstEndsAt(burst.beganAt, now) - now);
}

function endBurst(): void {
  const { alerts } = currentBurst();
  const due = [...alerts].filter(([id, reason]) => rowToRaise(id, reason));
  alerts.clear();
  if (due.length > MAX_ALERTS_AT_ONCE) void bestEffort(raiseSummary());
  else void bestEffort(...due.map(([id, reason]) => raiseAlert(id, reason)));
}

function clearClient(conversationId: string, version?: number): void {
  forgetAlert(conversationId);
  void bestEffort(clearAlert(gateway(), conversationId, version));
  refreshSummarySoon();
}

export const alertsFeature: Feature = {
  start: () => [
    onAccessLost(({ id }) => clearClient(id)),
    useInbox.subscribe(({ data }) => noteFirstInbox(data)),
    useInbox.subscribe(({ data: { count } }, before) => {
      if (count && count !== before.data.count) void bestEffort(gateway().setBadge(count.value));
    }),
    useSession.subscribe(({ me }, { me: before }) => {
      if (!me?.user.role || me.user.notificationsOn === before?.user.notificationsOn) return;
      void bestEffort(me.user.notificationsOn ? matchTrayToServer() : emptyTray(gateway()));
    }),
    watchUnsentReplies(),
    () => clearTimeout(currentBurst().timer),
    refreshSummarySoon.cancel,
  ],
  // Where the relay reaches this device, it raises and rewords the alerts, so that none comes twice.
  events: {
    'alert:raised'({ conversationId, reason }) {
      refreshSummarySoon();
      if (isRelayed()) return;
      if (joinsSummary(reason)) addToBurst(conversationId, reason);
      else void bestEffort(raiseAlert(conversationId, reason));
    },
    'alert:summary': () => void (isRelayed() || bestEffort(raiseSummary())),
    'alert:cleared': ({ conversationId }) => clearClient(conversationId, knownRow(conversationId)?.version),
    'conversation:erased': ({ conversationId }) => clearClient(conversationId),
    'conversation:updated'(row) {
      // A new message brings an alert of its own.
      if (!noteRow(row) && !isRelayed()) void bestEffort(rewordAlert(row.id));
    },
  },
  onResync: ({ role }) => role && void enableAlerts(),
  afterResync: matchTrayToServer,
  onBackground() {
    const { openId } = useInbox.getState();
    void bestEffort(scheduleUnsentNotice(), openId ? restoreAlerts([openId]) : undefined);
  },
  reset: () => useAlerts.setState({ tapped: null }),
  onRestore: () => emptyTray(gateway()),
  onSignOut: () =>
    cancelUnsentNotice()
      .then(() => emptyTray(gateway()))
      .then(() => gateway().setBadge(0)),
};
