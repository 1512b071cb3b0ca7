import type { CodeRequested } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/onboarding/CodeStep';
import { EmailStep } from '@/components/onboarding/EmailStep';

export function SignInScreen(): ReactElement {
  const [{ email, delivery }, setProgress] = useState<{ email: string } & Partial<CodeRequested>>({
    email: '',
  });
  return delivery ? (
    <CodeStep email={email} delivery={delivery} onBack={() => setProgress({ email })} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={(to, how) => setProgress({ email: to, delivery: how })} />
  );
}
