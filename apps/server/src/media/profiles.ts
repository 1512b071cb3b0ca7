import type { OpenChannel } from '../channels/access.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { updateAll } from '../database/queries.ts';
import type { FetchJobRecord } from '../database/schema.ts';

export async function lookUpProfile(
  context: Context,
  job: FetchJobRecord,
  { adapter, account }: OpenChannel,
  signal: AbortSignal,
): Promise<void> {
  const profile = await adapter.lookUpProfile?.(account, job.source_ref, signal);
  if (!profile) return;
  await changeConversations(context, 'server', async (changes) => {
    const [conversation] = await changes.lockAll([job.conversation_id]);
    if (!conversation) return;
    const { contact } = conversation;
    const found = {
      name: profile.name ?? contact.name,
      username: profile.username ?? contact.username,
      avatar_url: profile.avatarUrl,
    };
    if (Object.entries(found).every(([column, value]) => contact[column as keyof typeof found] === value))
      return;
    changes.statements.push(updateAll('contacts', [Object.assign(contact, found)]));
    conversation.bumpVersion();
  });
}
