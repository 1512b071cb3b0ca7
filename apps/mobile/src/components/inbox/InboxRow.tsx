import {
  describeContent,
  replyWindowAt,
  shownDueNote,
  windowCountdown,
  type ConversationRow,
} from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconHourglassLow from '@tabler/icons-react-native/IconHourglassLow';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactAvatar } from '@/components/shared/ChannelMark';
import { useSpokenWait, WaitBadge } from '@/components/shared/WaitBadge';
import { Badge, Icon, IconLabel, Text, Touchable, type Glyph } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatLastMessageTime, formatWait } from '@/i18n/time';
import type { QueuedAction } from '@/stores/conversation/actions';
import { useHasDraft } from '@/stores/conversation/drafts';
import { useFollowUp } from '@/stores/conversation/followUps';
import { useActionsOf } from '@/stores/conversation/queue';
import { useRow } from '@/stores/inbox/inbox';
import { useIsHead } from '@/stores/session/session';
import { useDayAndClock, useServerClock } from '@/stores/shared/clock';
import { ROW, space, type ColorRole } from '@/theme';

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
  found?: { text: string; marked: ReactNode; at?: string };
  onPress: () => void;
}

export function RowContent({ row, found, onPress }: RowContentProps): ReactElement {
  const strings = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const isHead = useIsHead();
  const notes = useRowNotes(row);
  const time = useServerClock((now) => formatLastMessageTime(found?.at ?? row.lastMessageAt, now, language));
  const dueNote =
    shownDueNote(row) || (row.dueFollowUps.length > 0 && row.waitingFor === 'client' && strings.followUp);
  // With no message waiting, the note is what the row is about.
  const hasPreview = found || !dueNote || row.waitingFor === 'client';
  const words = found?.text ?? describeContent(row.lastPreviewKind, row.lastPreview, language);
  const preview = words.replace(/\s+/g, ' ');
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
    hasPreview && preview,
    dueNote,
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
          <Text variant="name" numberOfLines={1} style={styles.fill}>
            {row.contact.name}
          </Text>
          <Text variant="footnote">{time}</Text>
        </View>
        {hasPreview && (
          <View style={styles.preview}>
            {row.lastPreviewDirection === 'out' && !found && <Icon glyph={IconArrowBackUp} size={16} />}
            <Text
              variant="preview"
              color={row.unansweredSince ? 'body' : 'secondary'}
              numberOfLines={found ? 2 : 1}
              style={styles.fill}
            >
              {found?.marked ?? preview}
            </Text>
          </View>
        )}
        {dueNote && (
          <View style={styles.preview}>
            <Icon glyph={IconBell} size={16} />
            <Text variant="preview" color="body" numberOfLines={1} style={styles.fill}>
              {dueNote}
            </Text>
          </View>
        )}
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

interface RowNote {
  text: string;
  glyph: Glyph;
  color: ColorRole;
}

const trouble = (text: string, glyph: Glyph = IconAlertCircle): RowNote => ({
  text,
  glyph,
  color: 'dangerText',
});
const pending = (text: string): RowNote => ({ text, glyph: IconClock, color: 'secondary' });

/** What a row says beside its wait, the most pressing first. Most rows have none or one. */
function useRowNotes(row: ConversationRow): RowNote[] {
  const { overdue } = useStrings(inboxStrings);
  return [
    row.overdue ? trouble(overdue, IconAlertTriangle) : undefined,
    useAnswerNote(row),
    useWindowNote(row),
    useFollowUpNote(row),
  ].filter((note) => note !== undefined);
}

/** The most pressing thing to say about an answer that has not reached the client. */
function useAnswerNote(row: ConversationRow): RowNote | undefined {
  const strings = useStrings(inboxStrings);
  const actions = useActionsOf(row.id);
  const hasDraft = useHasDraft(row.id);
  const has = (kind: QueuedAction['kind'], hasFailed: boolean): boolean =>
    actions.some((action) => action.kind === kind && Boolean(action.failure) === hasFailed);

  if (has('reply', true)) return trouble(strings.replyNotSent);
  if (has('dismissal', true) && row.state === 'unanswered') return trouble(strings.dismissalNotSaved);
  if (row.notDelivered) return trouble(strings.notDelivered);
  if (has('reply', false) || has('retry', false)) return pending(strings.replyPending);
  if (has('dismissal', false)) return pending(strings.dismissalPending);
  return hasDraft ? { text: strings.draft, glyph: IconPencil, color: 'accentText' } : undefined;
}

function useWindowNote(row: ConversationRow): RowNote | undefined {
  const strings = useStrings(inboxStrings);
  const minutesLeft = useServerClock((now) =>
    replyWindowAt(row, now) === 'human_agent' ? null : windowCountdown(row, now),
  );
  if (minutesLeft === null) return undefined;
  return minutesLeft > 0
    ? trouble(strings.windowClosesIn(formatWait(minutesLeft * 60)), IconHourglassLow)
    : { text: strings.windowClosed, glyph: IconLock, color: 'secondary' };
}

function useFollowUpNote(row: ConversationRow): RowNote | undefined {
  const strings = useStrings(inboxStrings);
  const followUp = useFollowUp(row);
  const due = useDayAndClock(followUp?.dueAt);
  if (followUp?.failedAction) return trouble(strings.followUpNotSaved);
  return due ? { text: strings.followUpSet(due), glyph: IconBell, color: 'accentText' } : undefined;
}

const styles = StyleSheet.create({
  row: { ...ROW, minHeight: 68, gap: space.md, paddingHorizontal: space.lg, paddingVertical: 10 },
  lines: { flex: 1, gap: 2 },
  line: { ...ROW, gap: space.sm },
  preview: { ...ROW, gap: space.xs },
  marks: { ...ROW, flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
  fill: { flex: 1 },
  // A name is cut to the room that the marks leave, rather than make the row taller.
  holder: { flexGrow: 1, flexShrink: 1, flexBasis: 52, minWidth: 0 },
  wholeHolder: { flexGrow: 1, flexShrink: 1 },
});
