import type { Channel } from '@sales-chat/core';
import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import { useState, type ReactElement } from 'react';
import { ConfirmAction, FormFooter, Row, RowGroup, Sheet } from '@/components/shared';
import { ErrorText, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { api } from '@/services/api';
import { channels } from '@/stores/channels';
import { CredentialField } from './CredentialField';
import { useConnectForm } from './useConnectForm';

/** Connecting the same account again is what replaces its credential, mends it, or resumes it. */
export function ChannelSheet({ channel, onClose }: { channel: Channel; onClose: () => void }): ReactElement {
  const words = useStrings(channelStrings);
  const { channelTypes } = useStrings(commonStrings);
  const { id, type, accountRef, displayName, status, errorMessage } = channel;
  const form = useConnectForm({ type, accountRef }, onClose);
  const [isDisconnecting, setDisconnecting] = useState(false);

  if (isDisconnecting) {
    return (
      <ConfirmAction
        title={words.disconnectTitle(displayName)}
        message={words.disconnectMessage}
        confirmLabel={words.disconnect}
        action={async () => channels.upsert(await api.disconnectChannel(id))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <Text selectable variant="help" color="secondary">
        {`${channelTypes[type]} · ${words.statuses[status]}\n${words.account}: ${accountRef}`}
      </Text>
      {status === 'error' && <ErrorText message={errorMessage ?? undefined} />}
      <CredentialField form={form} />
      <FormFooter form={form} label={status === 'disconnected' ? words.reconnect : words.replace} />
      {status !== 'disconnected' && (
        <RowGroup>
          <Row
            danger
            icon={IconPlugConnectedX}
            label={words.disconnect}
            onPress={() => setDisconnecting(true)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
