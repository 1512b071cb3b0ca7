import { emit, headsRoom, type Notice, userRoom, viewerRooms } from '../notices.ts';
import type { LockedConversation } from './locked-conversation.ts';
import { toFollowUpMark, toMessage, toRow } from './serializers.ts';

/** The socket events of one conversation's committed changes, addressed to those who may see it now. */
export function noticesOf(conversation: LockedConversation): Notice[] {
  const { before, record, addedMessages, changedMessages, changedDismissals, addedMarks } = conversation;
  const viewers = viewerRooms(record.company_id, record.assigned_to);
  const notices = [
    ...addedMessages.map((message) => emit(viewers, 'message:new', toMessage(message))),
    ...[...changedMessages.values()].map((message) => emit(viewers, 'message:updated', toMessage(message))),
    ...changedDismissals.map((dismissal) => emit(viewers, 'dismissal:updated', dismissal)),
    ...addedMarks.map((mark) => emit(viewers, 'follow-up:marked', toFollowUpMark(mark))),
    emit(viewers, 'conversation:updated', toRow(conversation)),
  ];
  if (before.assigned_to && before.assigned_to !== record.assigned_to) {
    const removal = { conversationId: record.id, version: record.version };
    notices.push(
      emit([userRoom(before.assigned_to)], 'conversation:removed', removal, [headsRoom(record.company_id)]),
    );
  }
  return notices;
}
