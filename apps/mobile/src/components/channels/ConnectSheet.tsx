import { channelConnection, type ChannelConnection, type ServerInfo } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormField, FormFooter, useSchemaForm, VERBATIM, type SchemaForm } from '@/components/forms/Form';
import { Sheet } from '@/components/shared/Sheet';
import { InfoBox, PillChoice } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { connectChannel } from '@/stores/company/channels';
import { showToast } from '@/stores/shared/toast';

interface ConnectSheetProps {
  visible: boolean;
  server: ServerInfo;
  onClose: () => void;
}

/** Stays mounted while closed, so that a stray tap outside loses nothing typed. */
export function ConnectSheet({ visible, server, onClose }: ConnectSheetProps): ReactElement {
  const words = useStrings(channelStrings);
  const common = useStrings(commonStrings);
  const { channelTypes, standInTypes } = server;
  const form = useConnectForm({ type: channelTypes[0] ?? 'messenger', accountRef: '' }, onClose);
  const { field: type } = useController({ control: form.control, name: 'type' });

  return (
    <Sheet visible={visible} title={words.connectTitle} onClose={onClose}>
      {channelTypes.length === 0 ? (
        <InfoBox message={words.noTypes} />
      ) : (
        <>
          <PillChoice
            label={words.type}
            options={channelTypes}
            names={common.channelTypes}
            value={type.value}
            onChange={type.onChange}
          />
          {standInTypes.includes(type.value) && <InfoBox message={words.localMode} />}
          <FormField
            {...VERBATIM}
            form={form}
            name="accountRef"
            label={words.account}
            help={words.accountHelp[type.value]}
            autoComplete="off"
          />
          <CredentialField form={form} />
          <FormFooter form={form} label={words.connectSubmit} />
        </>
      )}
    </Sheet>
  );
}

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
      const channel = await connectChannel(connection);
      if (channel.untested) showToast({ title: words.untested });
      else if (channel.status === 'error')
        showToast({ title: words.cannotSend(channel.displayName), tone: 'error' });
      else showToast({ title: words.connected(channel.displayName), tone: 'success' });
      onConnected();
    },
  });
}

export function CredentialField({ form }: { form: SchemaForm<ChannelConnection> }): ReactElement {
  const words = useStrings(channelStrings);
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <FormField
      {...VERBATIM}
      form={form}
      name="credential"
      label={words.credential}
      help={`${words.credentialHelp[type]} ${words.credentialPrivacy}`}
      // Hidden, so that the keyboard does not learn it, and marked so that no password manager offers to keep it.
      secureTextEntry
      autoComplete="one-time-code"
      importantForAutofill="no"
    />
  );
}
