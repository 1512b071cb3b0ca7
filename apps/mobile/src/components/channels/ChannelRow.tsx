import { describeChannelFailure, type Channel } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { ChannelMark } from '@/components/shared/ChannelMark';
import { Row } from '@/components/shared/Row';
import { Text } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { tokenEndsSoon } from '@/stores/company/channels';
import { useDayAndClock, useServerClock } from '@/stores/shared/clock';
import type { ColorRole } from '@/theme';

const STATUS_INK: Record<Channel['status'], ColorRole> = {
  active: 'successText',
  error: 'dangerText',
  disconnected: 'secondary',
};

export function ChannelRow({ channel, onPress }: { channel: Channel; onPress: () => void }): ReactElement {
  const words = useStrings(channelStrings);
  const { channelTypes } = useStrings(commonStrings);
  const { type, status, lastEventAt } = channel;
  const warning = useChannelWarning(channel);
  const lastEvent = useDayAndClock(lastEventAt);

  return (
    <Row label={channel.displayName} leading={<ChannelMark type={type} size={40} />} onPress={onPress}>
      <Text variant="footnote">
        {`${channelTypes[type]} · `}
        <Text variant="pill" color={STATUS_INK[status]}>
          {words.statuses[status]}
        </Text>
      </Text>
      <Text variant="footnote">{lastEvent ? words.lastEvent(lastEvent) : words.noEvents}</Text>
      {warning !== undefined && (
        <Text variant="footnote" color="dangerText">
          {warning}
        </Text>
      )}
    </Row>
  );
}

/** What a head has to do about a channel, if anything. */
export function useChannelWarning(channel: Channel): string | undefined {
  const words = useStrings(channelStrings);
  const language = useLanguage();
  const { type, status, failure, errorMessage, businessAccountRef, tokenExpiresAt } = channel;
  const expiry = useDayAndClock(tokenExpiresAt);
  const endsSoon = useServerClock((now) => tokenEndsSoon(channel, now));

  if (status === 'error')
    return failure ? describeChannelFailure(failure, language) : (errorMessage ?? undefined);
  if (endsSoon) return words.tokenEnds(expiry);
  const lacksAccount = type === 'messenger' && status === 'active' && !businessAccountRef;
  return lacksAccount ? words.noBusinessAccount : undefined;
}
