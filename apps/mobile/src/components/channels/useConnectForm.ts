import { channelConnection, type ChannelConnection } from '@sales-chat/core';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { api } from '@/services/api';
import { channels } from '@/stores/channels';
import { showToast } from '@/stores/toast';

/** The credential lives only in the form's memory, and leaves it once the server has it. */
export function useConnectForm(
  account: Omit<ChannelConnection, 'credential'>,
  onConnected: () => void,
): SchemaForm<ChannelConnection> {
  const words = useStrings(channelStrings);
  return useSchemaForm({
    schema: channelConnection,
    defaults: { ...account, credential: '' },
    fieldOf: { invalid_credential: 'credential' },
    onSubmit: async (connection) => {
      const channel = await api.connectChannel(connection);
      channels.upsert(channel);
      showToast({ title: words.connected(channel.displayName), tone: 'success' });
      onConnected();
    },
  });
}
