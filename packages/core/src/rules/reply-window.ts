import type { ConversationRow } from '../api/conversations.ts';
import type { Message } from '../api/messages.ts';
import { DAY, HOUR, HUMAN_AGENT_WINDOW_MS, MINUTE, REPLY_WINDOW_MS } from '../limits.ts';

/** What a channel will take: any reply, a template only, a reply with the human-agent tag, or nothing. */
export type ReplyWindow = 'open' | 'template' | 'human_agent' | 'closed';

const COUNTDOWN_MS = 3 * HOUR;

type Row = Pick<ConversationRow, 'channelType' | 'lastInboundAt'>;

export function windowClosesAt({ lastInboundAt }: Pick<Row, 'lastInboundAt'>): number | null {
  return lastInboundAt === null ? null : Date.parse(lastInboundAt) + REPLY_WINDOW_MS;
}

export function replyWindowAt({ channelType, lastInboundAt }: Row, time: number): ReplyWindow {
  const silence = lastInboundAt === null ? Infinity : time - Date.parse(lastInboundAt);
  if (silence < REPLY_WINDOW_MS) return 'open';
  if (channelType === 'messenger') return 'template';
  return silence < HUMAN_AGENT_WINDOW_MS ? 'human_agent' : 'closed';
}

/** Whether sending a failed reply again, as it is, could work at that time. */
export function canRetry(
  { failure, template, createdAt }: Pick<Message, 'failure' | 'template' | 'createdAt'>,
  row: Row,
  time: number,
): boolean {
  const window = replyWindowAt(row, time);
  switch (failure?.cause) {
    case 'file_unreadable':
    case 'marketing_stopped':
    case 'template_mismatch':
    case 'template_unusable':
      return false;
    case 'marketing_withheld':
      return time - Date.parse(createdAt) >= DAY;
    case 'human_agent_not_granted':
      return window === 'open';
    default:
      return Boolean(template) || window === 'open' || window === 'human_agent';
  }
}

/** The whole minutes left in a waiting client's window, once few enough to warn of. 0 when it has closed. */
export function windowCountdown(
  row: Pick<ConversationRow, 'state' | 'lastInboundAt'>,
  time: number,
): number | null {
  const closesAt = row.state === 'unanswered' ? windowClosesAt(row) : null;
  if (closesAt === null || closesAt - time > COUNTDOWN_MS) return null;
  return Math.max(0, Math.ceil((closesAt - time) / MINUTE));
}
