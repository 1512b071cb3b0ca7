import type { CallResult, OutgoingCall } from '../channels/adapters/adapter.ts';
import { type ChannelAccess, openChannel } from '../channels/access.ts';
import type { Context } from '../context.ts';
import { mediaFile, mediaIdOf, signedMediaPath } from '../media/locations.ts';
import { CALL_TIMEOUT_MS, type Observation } from './delivery.ts';
import type { StartedCall } from './send-step.ts';

function toOutgoingCall(context: Context, { call, message, contact }: StartedCall): OutgoingCall {
  const part = message.parts?.[call.part_index];
  if (!part) throw new Error(`Reply ${message.id} has no part ${call.part_index}`);
  const attachment = part.photoIndex === null ? undefined : message.attachments[part.photoIndex];
  const mediaId = attachment && mediaIdOf(attachment.url);
  return {
    callId: call.id,
    recipient: { userId: contact.channel_user_id, phone: contact.phone },
    text: part.text,
    photo: mediaId
      ? {
          path: mediaFile(context.settings, mediaId),
          mime: attachment.mime,
          url: context.origin() + signedMediaPath(context, mediaId),
        }
      : null,
  };
}

/** Makes one call, outside any transaction. */
export async function callChannel(
  context: Context,
  started: StartedCall,
): Promise<{ observation: Observation; access: ChannelAccess }> {
  const access = await openChannel(context, started.call.channel_id);
  const result: CallResult = access.failure
    ? { accepted: false, ...access.failure }
    : await access.adapter.send(
        access.account,
        toOutgoingCall(context, started),
        AbortSignal.timeout(CALL_TIMEOUT_MS),
      );

  const at = context.now();
  if (result.accepted) return { access, observation: { outcome: 'sent', at, externalId: result.externalId } };
  const failure = { code: result.code, reason: result.reason };
  return {
    access,
    observation: { outcome: result.code === 'unconfirmed' ? 'unconfirmed' : 'refused', at, failure },
  };
}
