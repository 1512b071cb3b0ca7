import { profileChange } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { FormField, FormFooter, Sheet } from '@/components/shared';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { commonStrings, useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/strings/settings';
import { saveProfile } from './saveProfile';

interface NameSheetProps {
  visible: boolean;
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ visible, displayName, onClose }: NameSheetProps): ReactElement {
  const words = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const form = useSchemaForm({
    schema: profileChange,
    defaults: { displayName },
    fieldOf: { invalid_display_name: 'displayName' },
    onSubmit: (change) => saveProfile(change).then(onClose),
  });
  return (
    <Sheet visible={visible} title={words.nameTitle} onClose={onClose}>
      <FormField
        inSheet
        form={form}
        name="displayName"
        label={words.displayName}
        help={words.displayNameHelp}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormFooter form={form} label={common.save} />
    </Sheet>
  );
}
