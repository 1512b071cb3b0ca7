import { describeChannelFailure, type Channel } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { ChannelMark } from '@/components/shared/ChannelMark';
import { Row } from '@/components/shared/Row';
import { Text } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { formatDayAndClock } from '@/i18n/time';
import { tokenEndsSoon } from '@/stores/company/channels';
import { useServerClock } from '@/stores/shared/clock';
import type { ColorRole } from '@/theme';

const STATUS_INK: Record<Channel['status'], ColorRole> = {
  active: 'successText',
  error: 'dangerText',
  disconnected: 'secondary',
};

export function ChannelRow({ channel, onPress }: { channel: Channel; onPress: () => void }): ReactElement {
  const words = useStrings(channelStrings);
  const { channelTypes } = useStrings(commonStrings);
  const language = useLanguage();
  const { type, status, lastEventAt } = channel;
  const warning = useChannelWarning(channel);
  const lastEvent = useServerClock((now) =>
    lastEventAt ? words.lastEvent(formatDayAndClock(lastEventAt, now, language)) : words.noEvents,
  );

  return (
    <Row label={channel.displayName} leading={<ChannelMark type={type} size={40} />} onPress={onPress}>
      <Text variant="footnote" color="secondary">
        {`${channelTypes[type]} · `}
        <Text variant="pill" color={STATUS_INK[status]}>
          {words.statuses[status]}
        </Text>
      </Text>
      <Text variant="footnote" color="secondary">
        {lastEvent}
      </Text>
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
  const expiry = useServerClock((now) =>
    tokenExpiresAt && tokenEndsSoon(channel, now) ? formatDayAndClock(tokenExpiresAt, now, language) : null,
  );

  if (status === 'error')
    return failure ? describeChannelFailure(failure, language) : (errorMessage ?? undefined);
  if (expiry) return words.tokenEnds(expiry);
  const lacksAccount = type === 'messenger' && status === 'active' && !businessAccountRef;
  return lacksAccount ? words.noBusinessAccount : undefined;
}
