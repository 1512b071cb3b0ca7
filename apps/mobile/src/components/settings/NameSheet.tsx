import { profileChange } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { FormField, FormFooter } from '@/components/forms/Form';
import { Sheet } from '@/components/shared/Sheet';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';
import { commonStrings, useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/strings/settings';
import { saveProfile } from '@/stores/session/profile';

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
