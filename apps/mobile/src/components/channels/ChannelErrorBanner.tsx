import { useNavigation } from '@react-navigation/native';
import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { tokenEndsSoon, useChannels } from '@/stores/company/channels';
import { useServerClock } from '@/stores/shared/clock';

export function ChannelErrorBanner(): ReactElement | null {
  const strings = useStrings(channelStrings);
  const navigation = useNavigation();
  const channels = useChannels().data ?? [];
  const ending = useServerClock(
    (now) => channels.find((channel) => tokenEndsSoon(channel, now))?.displayName,
  );
  const broken = channels.filter(({ status }) => status === 'error').map(({ displayName }) => displayName);
  const message =
    broken.length > 0
      ? strings.channelDown(broken.join(', '), broken.length)
      : ending && strings.tokenEnding(ending);
  if (!message) return null;
  return (
    <Banner
      tone={broken.length > 0 ? 'danger' : 'warning'}
      icon={IconPlugConnectedX}
      message={message}
      onPress={() => navigation.navigate('Tabs', { screen: 'Channels' })}
    />
  );
}
