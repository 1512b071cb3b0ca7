import type { ChannelConnection } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField, VERBATIM } from '@/components/shared';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';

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
