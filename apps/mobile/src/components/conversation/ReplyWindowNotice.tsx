import {
  HUMAN_AGENT_WINDOW_MS,
  REPLY_WINDOW_MS,
  replyWindowAt,
  windowClosesAt,
  windowCountdown,
  type ConversationRow,
} from '@sales-chat/core';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import IconTemplate from '@tabler/icons-react-native/IconTemplate';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text, useIsKeyboardOpen } from '@/components/ui';
import { useStrings } from '@/i18n';
import { replyWindowStrings } from '@/i18n/strings/replyWindow';
import { formatWait } from '@/i18n/time';
import { callNumber } from '@/services/device/links';
import type { Coverage } from '@/stores/conversation/actions';
import { useTemplates } from '@/stores/conversation/templates';
import { useServerClock } from '@/stores/shared/clock';
import { radius, ROW, space, themedStyles } from '@/theme';
import { bestEffort } from '@/utils/errors';
import { TemplateSheet } from './TemplateSheet';

interface ReplyWindowNoticeProps {
  row: ConversationRow;
  /** Fixes which messages the template answers, before its sheet covers the history. */
  onChooseTemplate: (open: (coverage: Coverage) => void) => void;
  onSent: () => void;
}

/** Says that the channel's reply window is closing or closed, and what can still be sent. */
export function ReplyWindowNotice(props: ReplyWindowNoticeProps): ReactElement | null {
  const { row } = props;
  const strings = useStrings(replyWindowStrings);
  const window = useServerClock((now) => replyWindowAt(row, now));
  const words = useServerClock((now) => {
    const minutesLeft = windowCountdown(row, now);
    if (window === 'open') return minutesLeft ? strings.closesIn(formatWait(minutesLeft * 60)) : null;
    if (window !== 'human_agent') return strings.closed;
    const endsAt = (windowClosesAt(row) ?? 0) - REPLY_WINDOW_MS + HUMAN_AGENT_WINDOW_MS;
    return strings.humanAgent(formatWait((endsAt - now) / 1000));
  });
  if (window === 'template') return <TemplateNotice {...props} />;
  return words ? <Notice words={words} isQuiet={window === 'open' || !row.unansweredSince} /> : null;
}

function TemplateNotice({ row, onChooseTemplate, onSent }: ReplyWindowNoticeProps): ReactElement {
  const strings = useStrings(replyWindowStrings);
  const { data, isError } = useTemplates(row);
  const [coverage, setCoverage] = useState<Coverage | null>(null);
  const { phone } = row.contact;
  const hasNone = data?.length === 0;
  const isQuiet = !row.unansweredSince;
  const words = hasNone ? strings.noTemplates : isQuiet ? strings.hasClosed : strings.templateOnly;

  return (
    <>
      <Notice words={words} isQuiet={isQuiet}>
        {!hasNone && (
          <Button
            variant={isQuiet ? 'text' : 'primary'}
            size="small"
            icon={isQuiet ? undefined : IconTemplate}
            label={strings.useTemplate}
            onPress={() => onChooseTemplate(setCoverage)}
          />
        )}
        {phone && (hasNone || (isError && !data)) ? (
          <Button
            role="link"
            variant={isQuiet || !hasNone ? 'text' : 'primary'}
            size="small"
            icon={IconPhone}
            label={strings.call(phone)}
            onPress={() => void bestEffort(callNumber(phone))}
          />
        ) : null}
      </Notice>
      <TemplateSheet row={row} coverage={coverage} onSent={onSent} onClose={() => setCoverage(null)} />
    </>
  );
}

interface NoticeProps {
  words: string;
  /** A small line in place of a card, for when no waiting client is affected. */
  isQuiet: boolean;
  children?: ReactNode;
}

function Notice({ words, isQuiet, children }: NoticeProps): ReactElement | null {
  const styles = useStyles();
  // Hidden while typing: on a small phone, it and the keyboard would leave no room for the messages.
  const isTyping = useIsKeyboardOpen();
  if (isTyping) return null;
  return (
    <View style={isQuiet ? styles.line : styles.card}>
      <Text variant="footnote" color={isQuiet ? 'secondary' : 'body'} style={isQuiet && styles.lineWords}>
        {words}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  lineWords: { flexGrow: 1, flexBasis: 110, paddingLeft: space.xs },
  card: {
    gap: space.sm,
    marginHorizontal: space.md,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
