import type { Dismissal } from '@sales-chat/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatDayAndClock } from '@/i18n/time';
import type { QueuedDismissal } from '@/stores/queue/actions';
import { undoDismissal } from '@/stores/queue/answers';
import { removeAction, retryAction } from '@/stores/queue/queue';
import { useServerClock } from '@/stores/shared/clock';
import { radius, space, themedStyles, type ColorRole } from '@/theme';

interface DismissalMarkProps {
  dismissal: Dismissal;
  isLatestAnswer: boolean;
  isUndoing: boolean;
}

export function DismissalMark({ dismissal, isLatestAnswer, isUndoing }: DismissalMarkProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const { id, conversationId, byName, at, undoneAt } = dismissal;
  const note = undoneAt ? strings.undone : isUndoing ? strings.undoPending : undefined;
  return (
    <Mark title={strings.markedBy(byName)} color={undoneAt ? 'secondary' : 'body'} time={at} note={note}>
      {isLatestAnswer && !note && (
        <Button
          variant="text"
          size="small"
          label={strings.undo}
          onPress={() => void undoDismissal(conversationId, id)}
        />
      )}
    </Mark>
  );
}

export function QueuedDismissalMark({ action }: { action: QueuedDismissal }): ReactElement {
  const strings = useStrings(conversationStrings);
  const inbox = useStrings(inboxStrings);
  const { clientId, queuedAt, failure, attempted } = action;
  return (
    <Mark
      title={failure ? inbox.dismissalNotSaved : inbox.dismissalPending}
      color={failure ? 'dangerText' : 'body'}
      time={queuedAt}
    >
      {failure && (
        <Button
          variant="text"
          size="small"
          label={strings.retry}
          onPress={() => void retryAction(clientId)}
        />
      )}
      {/* Once a request has left, only the server can take it back. */}
      {(failure || !attempted) && (
        <Button
          variant="text"
          size="small"
          label={failure ? strings.discard : strings.undo}
          onPress={() => void removeAction(clientId)}
        />
      )}
    </Mark>
  );
}

interface MarkProps {
  title: string;
  color: ColorRole;
  time: string | number;
  note?: string;
  children: ReactNode;
}

function Mark({ title, color, time, note, children }: MarkProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const when = useServerClock((now) => formatDayAndClock(time, now, language));
  return (
    <View testID="dismissal" style={styles.mark}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="pill" color={color}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {note ? `${when} · ${note}` : when}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  words: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
