import { codeRequest, type CodeRequested } from '@sales-chat/core';
import type { ReactElement, ReactNode } from 'react';
import { FormField, FormFooter, VERBATIM } from '@/components/forms/Form';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { requestSignInCode } from '@/stores/lifecycle/signIn';
import { OnboardingPage } from './OnboardingPage';

interface EmailStepProps {
  initialEmail: string;
  /** Under the field. */
  children?: ReactNode;
  onCodeSent: (email: string, delivery: CodeRequested['delivery']) => void;
}

export function EmailStep({ initialEmail, children, onCodeSent }: EmailStepProps): ReactElement {
  const words = useStrings(onboardingStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const form = useSchemaForm({
    schema: codeRequest,
    defaults: { email: initialEmail },
    fieldOf: { invalid_email: 'email' },
    onSubmit: async ({ email }) => {
      const { delivery } = await requestSignInCode(email, language);
      onCodeSent(email, delivery);
    },
  });

  return (
    <OnboardingPage
      title={common.appName}
      intro={words.promise}
      footer={<FormFooter form={form} label={words.continue} />}
    >
      <FormField
        {...VERBATIM}
        form={form}
        name="email"
        label={words.email}
        placeholder={words.emailPlaceholder}
        inputMode="email"
        autoComplete="email"
      />
      {children}
    </OnboardingPage>
  );
}
