import { useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/onboarding/CodeStep';
import { EmailStep } from '@/components/onboarding/EmailStep';

export function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
    />
  );
}
