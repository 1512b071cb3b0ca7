import { LANGUAGES } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Row, RowGroup, Sheet } from '@/components/shared';
import { ErrorText } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useLanguage, useStrings } from '@/i18n';
import { LANGUAGE_NAMES, settingsStrings } from '@/i18n/strings/settings';
import { saveProfile } from './saveProfile';

/** The language is kept on the server, which words pushes and mail in it too. */
export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const words = useStrings(settingsStrings);
  const current = useLanguage();
  const { busy, error, run } = useAction();
  return (
    <Sheet title={words.language} onClose={onClose}>
      <RowGroup>
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            label={LANGUAGE_NAMES[language]}
            selected={language === current}
            disabled={busy}
            onPress={() => run(() => saveProfile({ language }).then(onClose))}
          />
        ))}
      </RowGroup>
      <ErrorText message={error} />
    </Sheet>
  );
}
