import { type Channel, describeChannelFailure } from '@sales-chat/core';
import { useLanguage, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { formatDayAndClock } from '@/i18n/time';
import { tokenEndsSoon } from '@/stores/channels/channels';
import { useServerClock } from '@/stores/shared/clock';

/** What a head has to do about a channel, if anything. */
export function useChannelWarning(channel: Channel): string | null {
  const words = useStrings(channelStrings);
  const language = useLanguage();
  const { type, status, failure, errorMessage, businessAccountRef, tokenExpiresAt } = channel;
  const expiry = useServerClock((now) =>
    tokenExpiresAt && tokenEndsSoon(channel, now) ? formatDayAndClock(tokenExpiresAt, now, language) : null,
  );

  if (status === 'error') return failure ? describeChannelFailure(failure, language) : errorMessage;
  if (expiry) return words.tokenEnds(expiry);
  return type === 'messenger' && status === 'active' && !businessAccountRef ? words.noBusinessAccount : null;
}
