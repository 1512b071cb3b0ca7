import { describeContent, type ConversationRow } from '@sales-chat/core';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactAvatar } from '@/components/shared/ChannelMark';
import { useSpokenWait, WaitBadge } from '@/components/shared/WaitBadge';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatLastMessageTime } from '@/i18n/time';
import { useRow } from '@/stores/inbox/inbox';
import { useIsHead } from '@/stores/session/session';
import { useServerClock } from '@/stores/shared/clock';
import { space } from '@/theme';
import { useRowNote } from './useRowNote';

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

function RowContent({ row, onPress }: { row: ConversationRow; onPress: () => void }): ReactElement {
  const strings = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const isHead = useIsHead();
  const note = useRowNote(row);
  const time = useServerClock((now) => formatLastMessageTime(row.lastMessageAt, now, language));
  const preview = describeContent(row.lastPreviewKind, row.lastPreview, language).replace(/\s+/g, ' ');
  const state =
    useSpokenWait(row.unansweredSince) ??
    (row.state === 'dismissed' ? strings.noReplyNeeded : strings.answered);
  const holder = row.assigneeName === null ? common.unassigned : strings.assignedTo(row.assigneeName);
  const spoken = [
    row.contact.name,
    state,
    note?.text,
    preview,
    time,
    common.channelTypes[row.channelType],
    isHead && holder,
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
        <View style={styles.line}>
          <View style={[styles.withIcon, styles.fill]}>
            {row.lastPreviewDirection === 'out' && <Icon glyph={IconArrowBackUp} size={16} />}
            <Text
              variant="preview"
              color={row.unansweredSince ? 'body' : 'secondary'}
              numberOfLines={1}
              style={styles.fill}
            >
              {preview}
            </Text>
          </View>
          {row.unansweredSince && <WaitBadge since={row.unansweredSince} />}
          {row.state === 'dismissed' && <Badge tone="neutral" label={strings.noReplyNeeded} />}
        </View>
        {(isHead || note) && (
          <View style={styles.line}>
            {isHead && (
              <Text
                variant="footnote"
                color={row.assignedTo ? 'secondary' : 'accentText'}
                numberOfLines={1}
                style={styles.fill}
              >
                {row.assigneeName ?? common.unassigned}
              </Text>
            )}
            {note && (
              <View style={styles.withIcon}>
                <Icon glyph={note.glyph} size={14} color={note.color} />
                <Text variant="pill" color={note.color} style={styles.shrink}>
                  {note.text}
                </Text>
              </View>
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
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
