import type { ConversationRow } from '../api/conversations.ts';
import { HUMAN_AGENT_WINDOW_MS, REPLY_WINDOW_MS } from '../limits.ts';

/** What a channel will take: any reply, a template only, a reply with the human-agent tag, or nothing. */
export type ReplyWindow = 'open' | 'template' | 'human_agent' | 'closed';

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
