import { profileChange, type ProfileChange } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { FormField, FormFooter, useSchemaForm } from '@/components/forms/Form';
import { Sheet } from '@/components/shared/Sheet';
import { commonStrings, useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/strings/settings';

interface NameSheetProps {
  visible: boolean;
  title: string;
  help: string;
  displayName: string;
  save: (change: ProfileChange) => Promise<void>;
  onClose: () => void;
}

export function NameSheet({ help, displayName, save, ...sheet }: NameSheetProps): ReactElement {
  const words = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const form = useSchemaForm({
    schema: profileChange,
    defaults: { displayName },
    fieldOf: { invalid_display_name: 'displayName' },
    onSubmit: (change) => save(change).then(sheet.onClose),
  });
  return (
    <Sheet {...sheet}>
      <FormField
        form={form}
        name="displayName"
        label={words.displayName}
        help={help}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormFooter form={form} label={common.save} />
    </Sheet>
  );
}
