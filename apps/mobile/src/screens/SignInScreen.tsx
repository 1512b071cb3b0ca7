import type { CodeRequested } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/onboarding/CodeStep';
import { EmailStep } from '@/components/onboarding/EmailStep';
import { ServerStep } from '@/components/onboarding/ServerStep';
import { Button } from '@/components/ui';
import { useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { useChosenServer } from '@/stores/session/server';

export function SignInScreen(): ReactElement {
  const words = useStrings(onboardingStrings);
  const server = useChosenServer();
  const [isChoosingServer, setChoosingServer] = useState(server === '');
  const [{ email, delivery }, setProgress] = useState<{ email: string } & Partial<CodeRequested>>({
    email: '',
  });

  if (isChoosingServer) return <ServerStep current={server ?? ''} onDone={() => setChoosingServer(false)} />;
  if (delivery) return <CodeStep email={email} delivery={delivery} onBack={() => setProgress({ email })} />;
  return (
    <EmailStep initialEmail={email} onCodeSent={(to, how) => setProgress({ email: to, delivery: how })}>
      {server ? (
        <Button
          variant="text"
          size="small"
          label={words.changeServer(server)}
          onPress={() => setChoosingServer(true)}
        />
      ) : null}
    </EmailStep>
  );
}
