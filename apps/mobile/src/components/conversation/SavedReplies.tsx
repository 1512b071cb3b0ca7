import type { SavedReply } from '@sales-chat/core';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Button, IconButton, LoadingOrError, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import { draftOf, useDraft } from '@/stores/conversation/drafts';
import {
  findSavedReplies,
  insertSavedReply,
  mayChange,
  slashQuery,
  useSavedReplies,
  type Editing,
} from '@/stores/conversation/savedReplies';
import { ROW, space } from '@/theme';
import { newId } from '@/utils/ids';
import { SavedReplyForm } from './SavedReplyForm';

/** A list this long gets a search field. */
const SEARCH_FROM = 7;
/** A sheet draws all its rows at once, and 200 would slow its opening. */
const FIRST_ROWS = 30;

interface SavedRepliesSheetProps {
  visible: boolean;
  conversationId: string;
  onClose: () => void;
}

/** Closed in the middle of an edit, it opens on that edit again. */
export function SavedRepliesSheet({
  visible,
  conversationId,
  onClose,
}: SavedRepliesSheetProps): ReactElement {
  const strings = useStrings(composerStrings);
  const [editing, setEditing] = useState<Editing | null>(null);
  const title = !editing ? strings.savedReplies : editing.was ? strings.editSaved : strings.newSaved;

  function pick(reply: SavedReply): void {
    insertSavedReply(conversationId, reply);
    onClose();
  }

  /** What is in the composer is most likely what is worth saving. */
  function add(): void {
    const { text } = draftOf(conversationId);
    setEditing({ clientId: newId(), title: '', text: slashQuery(text) === null ? text : '' });
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {editing ? (
        <SavedReplyForm editing={editing} onChange={setEditing} onDone={() => setEditing(null)} />
      ) : (
        <SavedReplyList onPick={pick} onEdit={(was) => setEditing({ ...was, was })} onAdd={add} />
      )}
    </Sheet>
  );
}

interface SavedReplyListProps {
  onPick: (reply: SavedReply) => void;
  onEdit: (reply: SavedReply) => void;
  onAdd: () => void;
}

function SavedReplyList({ onPick, onEdit, onAdd }: SavedReplyListProps): ReactElement {
  const strings = useStrings(composerStrings);
  const { data: replies, error, refetch } = useSavedReplies();
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  if (!replies) return <LoadingOrError error={error} onRetry={refetch} />;

  const found = findSavedReplies(replies, query);
  const shown = showsAll ? found : found.slice(0, FIRST_ROWS);
  return (
    <>
      {(replies.length >= SEARCH_FROM || query !== '') && (
        <TextField label={strings.findSaved} value={query} onChangeText={setQuery} autoCorrect={false} />
      )}
      {found.length === 0 ? (
        <Text variant="help" color="secondary">
          {replies.length === 0 ? strings.noneSaved : strings.noneFound}
        </Text>
      ) : (
        <RowGroup>
          {shown.map((reply) => (
            <SavedReplyRow
              key={reply.id}
              reply={reply}
              lines={2}
              onPress={() => onPick(reply)}
              onEdit={mayChange(reply) ? () => onEdit(reply) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {shown.length < found.length && (
        <Button variant="text" label={strings.showAll(found.length)} onPress={() => setShowsAll(true)} />
      )}
      <Button variant="secondary" icon={IconPlus} label={strings.newSaved} onPress={onAdd} />
    </>
  );
}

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

interface SavedReplyRowProps {
  reply: SavedReply;
  /** How many lines of its text are shown. */
  lines: number;
  onPress: () => void;
  onEdit?: () => void;
}

function SavedReplyRow({ reply, lines, onPress, onEdit }: SavedReplyRowProps): ReactElement {
  const strings = useStrings(composerStrings);
  return (
    <View style={styles.row}>
      <Touchable guarded onPress={onPress} style={styles.words}>
        <Text variant="previewStrong" color="title" numberOfLines={1}>
          {reply.title}
        </Text>
        <Text variant="footnote" numberOfLines={lines}>
          {reply.text.replace(/\s+/g, ' ')}
        </Text>
      </Touchable>
      {onEdit && (
        <IconButton glyph={IconPencil} size={20} label={strings.edit(reply.title)} onPress={onEdit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: ROW,
  words: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
