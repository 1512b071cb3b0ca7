import { channelConnection, type ChannelConnection } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField, VERBATIM } from '@/components/forms/Form';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { connectChannel } from '@/stores/channels/channels';
import { showToast } from '@/stores/shared/toast';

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
      inSheet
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
