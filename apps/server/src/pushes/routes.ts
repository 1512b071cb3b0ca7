import {
  compareRows,
  heldAlerts,
  type HeldAlerts,
  heldAlertsQuery,
  holdsClient,
  PAGE_SIZE,
} from '@sales-chat/core';
import { type Actor, memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { inboxSelection } from '../conversations/inbox.ts';
import { readConversations, selectConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import { countSeenBy, readWaitingCounts } from '../conversations/waiting-counts.ts';
import type { Database } from '../database/connect.ts';
import { asMember } from '../database/row-security.ts';
import type { Api } from '../http/api.ts';

async function readHeldAlerts(tx: Database, actor: Actor, inTray: string[]): Promise<HeldAlerts> {
  const waiting = [];
  for (const manager of actor.role === 'head' ? [actor.userId, 'none'] : [actor.userId]) {
    waiting.push(
      ...(await selectConversations(tx, inboxSelection({ filter: 'unanswered', manager }, PAGE_SIZE))),
    );
  }
  const stillDue = (await readConversations(tx, inTray))
    .map(toRow)
    .filter((row) => holdsClient(actor, row) && (row.state === 'unanswered' || row.notDelivered));
  const dueIds = new Set(stillDue.map(({ id }) => id));
  return {
    items: waiting.map(toRow).sort(compareRows).slice(0, PAGE_SIZE),
    staleIds: inTray.filter((id) => !dueIds.has(id)),
    ...countSeenBy(await readWaitingCounts(tx, actor.companyId), actor),
  };
}

export function alertRoutes(api: Api, context: Context): void {
  api.post(
    '/me/alerts',
    {
      schema: {
        summary: 'Compare a phone’s tray with the alerts that its user holds',
        description: 'It changes nothing.',
        body: heldAlertsQuery,
        response: { 200: heldAlerts },
      },
    },
    ({ identity, body }) => {
      const actor = memberOf(identity);
      return asMember(context, actor, (tx) => readHeldAlerts(tx, actor, body.conversationIds));
    },
  );
}
