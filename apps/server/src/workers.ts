import { MINUTE } from '@sales-chat/core';
import { deleteExpiredCodes } from './account/sign-in-codes.ts';
import { startDaySummaries } from './alerts/day-summaries.ts';
import { endUnusedSessions } from './auth/sessions.ts';
import { deleteEndedThrottles } from './auth/throttle.ts';
import { startChannelChecks } from './channels/health.ts';
import type { Context } from './context.ts';
import { deleteOldTaps } from './conversations/repeated-actions.ts';
import { startCountAnnouncer } from './conversations/waiting-counts.ts';
import { cleanUpParkedUpdates } from './delivery/message-updates.ts';
import { startFetcher } from './media/fetcher.ts';
import { deleteUnsentUploads } from './media/uploads.ts';
import { startPushQueue } from './pushes/push-queue.ts';
import { startReminders } from './reminders/worker.ts';
import type { Outbox } from './replies/outbox.ts';
import { startInvitationMail } from './team/invitations.ts';
import { startLoop, type Stoppable } from './work/loop.ts';

/** A worker gives null when the settings leave it nothing to do. */
const WORKERS: ((context: Context) => Stoppable | null)[] = [
  startCountAnnouncer,
  startFetcher,
  startChannelChecks,
  startReminders,
  startDaySummaries,
  startPushQueue,
  startInvitationMail,
  startHousekeeping,
];

/** Each runs once a minute, in every process. */
const HOUSEKEEPING: ((context: Context) => Promise<void>)[] = [
  cleanUpParkedUpdates,
  deleteExpiredCodes,
  deleteEndedThrottles,
  endUnusedSessions,
  deleteOldTaps,
  deleteUnsentUploads,
];

function startHousekeeping(context: Context): Stoppable {
  return startLoop({ name: 'Housekeeping', everyMs: MINUTE, log: context.log }, async () => {
    for (const task of HOUSEKEEPING) await task(context);
  });
}

export function startWorkers(context: Context, outbox: Outbox): Stoppable {
  outbox.start();
  const workers = [outbox, ...WORKERS.map((start) => start(context))];
  return { stop: async () => void (await Promise.all(workers.map((worker) => worker?.stop()))) };
}
