import { type Channel, channelChange } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { FormField, FormFooter, VERBATIM } from '@/components/forms/Form';
import { Sheet } from '@/components/shared/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { setBusinessAccount } from '@/stores/channels/channels';
import { showToast } from '@/stores/shared/toast';

/** For when the channel did not name its business account at Connect, or named the wrong one. */
export function BusinessAccountSheet({
  channel,
  onClose,
}: {
  channel: Channel;
  onClose: () => void;
}): ReactElement {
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
        inSheet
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
