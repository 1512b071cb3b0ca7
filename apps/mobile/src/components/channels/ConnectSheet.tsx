import type { ServerInfo } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormField, FormFooter, VERBATIM } from '@/components/forms/Form';
import { Sheet } from '@/components/shared/Sheet';
import { InfoBox, PillChoice } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { channelStrings } from '@/i18n/strings/channels';
import { CredentialField, useConnectForm } from './connectForm';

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
            inSheet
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
