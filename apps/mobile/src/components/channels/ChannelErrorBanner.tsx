import { useNavigation } from '@react-navigation/native';
import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { useChannels } from '@/stores/channels/channels';

export function ChannelErrorBanner(): ReactElement | null {
  const strings = useStrings(channelStrings);
  const navigation = useNavigation();
  const broken = useChannels().data?.filter(({ status }) => status === 'error') ?? [];
  if (broken.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon={IconPlugConnectedX}
      message={strings.channelDown(broken.map(({ displayName }) => displayName).join(', '), broken.length)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Channels' })}
    />
  );
}
