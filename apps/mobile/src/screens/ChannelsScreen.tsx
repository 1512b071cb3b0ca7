import { useIsFocused } from '@react-navigation/native';
import type { Channel } from '@sales-chat/core';
import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';
import IconPlugConnected from '@tabler/icons-react-native/IconPlugConnected';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useEffect, useState, type ReactElement } from 'react';
import { ChannelRow } from '@/components/channels/ChannelRow';
import { ChannelSheet } from '@/components/channels/ChannelSheet';
import { ConnectSheet } from '@/components/channels/ConnectSheet';
import { Row, RowGroup } from '@/components/shared/Row';
import { TabPage } from '@/components/shared/TabPage';
import { Button, EmptyView } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { openServerPage } from '@/services/device/links';
import { channelsList, useChannels } from '@/stores/company/channels';
import { useSession } from '@/stores/session/session';

const hasNoEventsYet = ({ status, lastEventAt }: Channel): boolean =>
  status === 'active' && lastEventAt === null;

export function ChannelsScreen(): ReactElement {
  const words = useStrings(channelStrings);
  const { tabs } = useStrings(commonStrings);
  const server = useSession(({ me }) => me?.server);
  const standInPath = server?.standInPath;
  const isFocused = useIsFocused();
  const { data: items, error } = useChannels();
  const [isConnecting, setConnecting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = items?.find(({ id }) => id === openId);
  const startConnecting = (): void => setConnecting(true);

  // Not every webhook sends a channel event, so the last event's time is fetched on each visit.
  useEffect(() => {
    if (isFocused) void channelsList.refresh();
  }, [isFocused]);

  const connect = items?.length !== 0 && (
    <Button variant="inline" icon={IconPlus} label={words.connect} onPress={startConnecting} />
  );
  return (
    <>
      <TabPage
        title={tabs.Channels}
        actions={connect}
        data={items}
        error={error}
        reload={channelsList.refresh}
      >
        {(list) =>
          list.length === 0 ? (
            <EmptyView icon={IconPlugConnected} title={words.emptyTitle} help={words.emptyHelp}>
              <Button icon={IconPlus} label={words.connect} onPress={startConnecting} />
            </EmptyView>
          ) : (
            <>
              <RowGroup footer={list.some(hasNoEventsYet) ? words.noEventsHelp : undefined}>
                {list.map((channel) => (
                  <ChannelRow key={channel.id} channel={channel} onPress={() => setOpenId(channel.id)} />
                ))}
              </RowGroup>
              {standInPath ? (
                <RowGroup>
                  <Row
                    icon={IconExternalLink}
                    label={words.writeAsClient}
                    sublabel={words.writeAsClientHelp}
                    onPress={() => openServerPage(standInPath)}
                  />
                </RowGroup>
              ) : null}
            </>
          )
        }
      </TabPage>
      {server && <ConnectSheet visible={isConnecting} server={server} onClose={() => setConnecting(false)} />}
      {open && <ChannelSheet key={open.id} channel={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
