import { LANGUAGES } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { RequestError } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { LANGUAGE_NAMES, settingsStrings } from '@/i18n/strings/settings';
import { useSaveProfile } from '@/stores/session/profile';

/** The language is kept on the server, which words pushes and mail in it too. */
export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const words = useStrings(settingsStrings);
  const current = useLanguage();
  const { isPending, error, mutate } = useSaveProfile();
  return (
    <Sheet title={words.language} onClose={onClose}>
      <RowGroup>
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            label={LANGUAGE_NAMES[language]}
            selected={language === current}
            disabled={isPending}
            onPress={() => mutate({ language }, { onSuccess: onClose })}
          />
        ))}
      </RowGroup>
      <RequestError error={error} />
    </Sheet>
  );
}
