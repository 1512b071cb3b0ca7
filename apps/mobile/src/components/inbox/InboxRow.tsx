import { describeContent, type ConversationRow } from '@sales-chat/core';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconBell from '@tabler/icons-react-native/IconBell';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactAvatar } from '@/components/shared/ChannelMark';
import { useSpokenWait, WaitBadge } from '@/components/shared/WaitBadge';
import { Badge, Icon, IconLabel, Text, Touchable } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatLastMessageTime } from '@/i18n/time';
import { useRow } from '@/stores/inbox/inbox';
import { useIsHead } from '@/stores/session/session';
import { useServerClock } from '@/stores/shared/clock';
import { space } from '@/theme';
import { useRowNotes } from './useRowNotes';

const MIN_HEIGHT = 68;

interface InboxRowProps {
  id: string;
  onOpen: (id: string) => void;
}

/** It follows its own row in the store, so that one event renders one row. */
export const InboxRow = memo(function InboxRow({ id, onOpen }: InboxRowProps): ReactElement {
  const row = useRow(id);
  // The order is held while a finger is down, so a row that was taken away leaves its space until then.
  return row ? <RowContent row={row} onPress={() => onOpen(id)} /> : <View style={styles.row} />;
});

interface RowContentProps {
  row: ConversationRow;
  /** What a search found, in the preview's place. */
  found?: { text: string; marked: ReactNode };
  onPress: () => void;
}

export function RowContent({ row, found, onPress }: RowContentProps): ReactElement {
  const strings = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const isHead = useIsHead();
  const notes = useRowNotes(row);
  const time = useServerClock((now) => formatLastMessageTime(row.lastMessageAt, now, language));
  const dueNote = row.waitingFor === 'follow_up' ? row.dueNote : null;
  const preview = (
    found?.text ??
    dueNote ??
    describeContent(row.lastPreviewKind, row.lastPreview, language)
  ).replace(/\s+/g, ' ');
  const previewGlyph = dueNote ? IconBell : row.lastPreviewDirection === 'out' && IconArrowBackUp;
  const state =
    useSpokenWait(row.unansweredSince, row.waitingFor) ??
    (row.state === 'dismissed' ? strings.noReplyNeeded : strings.answered);
  const holder =
    row.assigneeName !== null && row.assigneeAway ? strings.away(row.assigneeName) : row.assigneeName;
  const needsHead = row.assignedTo === null || row.assigneeAway;
  const spoken = [
    row.contact.name,
    state,
    ...notes.map(({ text }) => text),
    preview,
    time,
    common.channelTypes[row.channelType],
    isHead && (holder === null ? common.unassigned : strings.assignedTo(holder)),
  ];

  return (
    <Touchable
      testID="inbox-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <ContactAvatar row={row} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="name" color="title" numberOfLines={1} style={styles.fill}>
            {row.contact.name}
          </Text>
          <Text variant="footnote" color="secondary">
            {time}
          </Text>
        </View>
        <View style={styles.preview}>
          {previewGlyph && !found && <Icon glyph={previewGlyph} size={16} />}
          <Text
            variant="preview"
            color={row.unansweredSince ? 'body' : 'secondary'}
            numberOfLines={found ? 2 : 1}
            style={styles.fill}
          >
            {found?.marked ?? preview}
          </Text>
        </View>
        {(isHead || row.state !== 'answered' || notes.length > 0) && (
          <View style={styles.marks}>
            {row.unansweredSince && <WaitBadge since={row.unansweredSince} waitingFor={row.waitingFor} />}
            {row.state === 'dismissed' && <Badge tone="neutral" label={strings.noReplyNeeded} />}
            {notes.map((note) => (
              <IconLabel key={note.text} variant="pill" {...note} />
            ))}
            {isHead && (
              <Text
                variant="footnote"
                color={needsHead ? 'accentText' : 'secondary'}
                align="right"
                numberOfLines={1}
                style={needsHead ? styles.wholeHolder : styles.holder}
              >
                {holder ?? common.unassigned}
              </Text>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  preview: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  fill: { flex: 1 },
  // A name is cut to the room that the marks leave, rather than make the row taller.
  holder: { flexGrow: 1, flexShrink: 1, flexBasis: 52, minWidth: 0 },
  wholeHolder: { flexGrow: 1, flexShrink: 1 },
});
