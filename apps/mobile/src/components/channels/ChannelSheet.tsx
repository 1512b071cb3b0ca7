import type { Channel } from '@sales-chat/core';
import IconBuilding from '@tabler/icons-react-native/IconBuilding';
import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import { useState, type ReactElement } from 'react';
import { FormFooter } from '@/components/forms/Form';
import { ConfirmAction } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { ErrorText, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { disconnectChannel } from '@/stores/channels/channels';
import { BusinessAccountSheet } from './BusinessAccountSheet';
import { CredentialField, useConnectForm } from './connectForm';
import { useChannelWarning } from './useChannelWarning';

/** Connecting the same account again is what replaces its credential, clears its error, or resumes it. */
export function ChannelSheet({ channel, onClose }: { channel: Channel; onClose: () => void }): ReactElement {
  const words = useStrings(channelStrings);
  const { channelTypes } = useStrings(commonStrings);
  const { id, type, accountRef, displayName, status, businessAccountRef } = channel;
  const warning = useChannelWarning(channel);
  const form = useConnectForm({ type, accountRef }, onClose);
  const [step, setStep] = useState<'business' | 'disconnect' | null>(null);

  if (step === 'business') return <BusinessAccountSheet channel={channel} onClose={onClose} />;
  if (step === 'disconnect') {
    return (
      <ConfirmAction
        title={words.disconnectTitle(displayName)}
        message={words.disconnectMessage}
        confirmLabel={words.disconnect}
        action={() => disconnectChannel(id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <Text selectable variant="help" color="secondary">
        {`${channelTypes[type]} · ${words.statuses[status]}\n${words.account}: ${accountRef}`}
      </Text>
      <ErrorText message={warning ?? undefined} />
      <CredentialField form={form} />
      <FormFooter form={form} label={status === 'disconnected' ? words.reconnect : words.replace} />
      {status !== 'disconnected' && (
        <RowGroup>
          {type === 'messenger' && (
            <Row
              icon={IconBuilding}
              label={words.businessAccount}
              sublabel={businessAccountRef ?? words.notKnown}
              onPress={() => setStep('business')}
            />
          )}
          <Row
            danger
            icon={IconPlugConnectedX}
            label={words.disconnect}
            onPress={() => setStep('disconnect')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
