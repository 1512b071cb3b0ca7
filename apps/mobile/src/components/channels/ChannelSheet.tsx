import { channelChange, type Channel } from '@sales-chat/core';
import IconBuilding from '@tabler/icons-react-native/IconBuilding';
import IconPlugConnectedX from '@tabler/icons-react-native/IconPlugConnectedX';
import { useState, type ReactElement } from 'react';
import { FormField, FormFooter, useSchemaForm, VERBATIM } from '@/components/forms/Form';
import { ConfirmAction } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { ErrorText, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { disconnectChannel, setBusinessAccount } from '@/stores/company/channels';
import { showToast } from '@/stores/shared/toast';
import { useChannelWarning } from './ChannelRow';
import { CredentialField, useConnectForm } from './ConnectSheet';

interface ChannelSheetProps {
  channel: Channel;
  onClose: () => void;
}

/** Connecting the same account again is what replaces its credential, clears its error, or resumes it. */
export function ChannelSheet({ channel, onClose }: ChannelSheetProps): ReactElement {
  const words = useStrings(channelStrings);
  const { channelTypes } = useStrings(commonStrings);
  const { id, type, accountRef, displayName, status, businessAccountRef } = channel;
  const question = words.disconnect(displayName);
  const warning = useChannelWarning(channel);
  const form = useConnectForm({ type, accountRef }, onClose);
  const [step, setStep] = useState<'business' | 'disconnect' | null>(null);

  if (step === 'business') return <BusinessAccountSheet channel={channel} onClose={onClose} />;
  if (step === 'disconnect') {
    return <ConfirmAction {...question} action={() => disconnectChannel(id)} onClose={onClose} />;
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <Text selectable variant="help" color="secondary">
        {`${channelTypes[type]} · ${words.statuses[status]}\n${words.account}: ${accountRef}`}
      </Text>
      <ErrorText message={warning} />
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
            label={question.confirmLabel}
            onPress={() => setStep('disconnect')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

/** For when the channel did not name its business account at Connect, or named the wrong one. */
function BusinessAccountSheet({ channel, onClose }: ChannelSheetProps): ReactElement {
  const words = useStrings(channelStrings);
  const form = useSchemaForm({
    schema: channelChange,
    defaults: { businessAccountRef: channel.businessAccountRef ?? '' },
    fieldOf: { wrong_business_account: 'businessAccountRef' },
    onSubmit: async (change) => {
      await setBusinessAccount(channel.id, change);
      showToast({ title: words.businessAccountSaved, tone: 'success' });
      onClose();
    },
  });
  return (
    <Sheet title={channel.displayName} onClose={onClose}>
      <FormField
        {...VERBATIM}
        form={form}
        name="businessAccountRef"
        label={words.businessAccount}
        help={words.businessAccountHelp}
        autoComplete="off"
      />
      <FormFooter form={form} label={words.saveBusinessAccount} />
    </Sheet>
  );
}
