import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { RowGroup } from '@/components/shared/Row';
import { useDraft } from '@/stores/conversation/drafts';
import {
  findSavedReplies,
  insertSavedReply,
  slashQuery,
  useSavedReplies,
} from '@/stores/conversation/savedReplies';
import { SavedReplyRow } from './SavedReplyRow';

/** On a shorter screen, only two matches fit above the keyboard. */
const TALL_SCREEN = 700;

/** The saved replies that match what follows a "/". The field keeps the keyboard. */
export function SlashMatches({ conversationId }: { conversationId: string }): ReactElement | null {
  const query = useDraft(conversationId, ({ text }) => slashQuery(text));
  return query === null ? null : <Matches conversationId={conversationId} query={query} />;
}

function Matches({ conversationId, query }: { conversationId: string; query: string }): ReactElement | null {
  const room = useWindowDimensions().height < TALL_SCREEN ? 2 : 3;
  const matches = findSavedReplies(useSavedReplies().data ?? [], query).slice(0, room);
  if (matches.length === 0) return null;
  return (
    <RowGroup>
      {matches.map((reply) => (
        <SavedReplyRow
          key={reply.id}
          reply={reply}
          lines={1}
          onPress={() => insertSavedReply(conversationId, reply)}
        />
      ))}
    </RowGroup>
  );
}
