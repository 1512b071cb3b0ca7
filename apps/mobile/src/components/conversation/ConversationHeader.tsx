import type { ConversationRow } from '@sales-chat/core';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ContactAvatar } from '@/components/shared/ChannelMark';
import { IconButton, PushedHeader, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { inboxStrings } from '@/i18n/strings/inbox';
import { callNumber } from '@/services/device/links';
import { useIsHead } from '@/stores/session/session';
import { showToast } from '@/stores/shared/toast';
import { TOUCH_TARGET } from '@/theme';
import { HeadActions } from './HeadActions';
import { CopyOnLongPress } from './LongPress';

const AVATAR_SIZE = 40;
const BACK_AND_MARGINS = 60;
/** As the room for words shrinks, or text grows, the channel's name goes first and then the avatar. */
const ROOM_FOR_CHANNEL = 190;
const ROOM_FOR_NAME = 120;

interface ConversationHeaderProps {
  row: ConversationRow | undefined;
  onBack: () => void;
}

export function ConversationHeader({ row, onBack }: ConversationHeaderProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const inbox = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const isHead = useIsHead();
  const { width, fontScale } = useWindowDimensions();
  if (!row) return <PushedHeader title={strings.title} onBack={onBack} />;

  const { contact, assigneeName, assigneeAway } = row;
  const { name, phone, username } = contact;
  const buttons = (isHead ? 2 : 0) + (phone ? 1 : 0);
  const room = (width - BACK_AND_MARGINS - AVATAR_SIZE - buttons * TOUCH_TARGET) / fontScale;
  const handle = phone ?? (username && `@${username}`);
  const channel = common.channelTypes[row.channelType];
  const details =
    !handle || handle === name ? channel : room >= ROOM_FOR_CHANNEL ? `${channel} · ${handle}` : handle;
  const describeHolder = assigneeAway ? inbox.away : inbox.assignedTo;

  function call(number: string): void {
    callNumber(number).catch(() => showToast({ tone: 'error', title: strings.cannotCall(number) }));
  }

  return (
    <PushedHeader
      title={name}
      subtitle={
        <CopyOnLongPress what="number" text={phone ?? undefined} hitSlop={TOUCH_TARGET / 3}>
          <Text variant="caption" numberOfLines={1}>
            {details}
          </Text>
          {isHead && (
            <Text variant="caption" numberOfLines={1}>
              {assigneeName === null ? common.unassigned : describeHolder(assigneeName)}
            </Text>
          )}
        </CopyOnLongPress>
      }
      leading={room >= ROOM_FOR_NAME && <ContactAvatar row={row} size={AVATAR_SIZE} />}
      actions={
        <>
          {phone ? (
            <IconButton
              glyph={IconPhone}
              color="accentText"
              label={strings.call}
              onPress={() => call(phone)}
            />
          ) : null}
          {isHead && <HeadActions row={row} />}
        </>
      }
      onBack={onBack}
    />
  );
}
