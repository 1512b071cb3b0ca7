import { newCompany } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { FormField, FormFooter } from '@/components/forms/Form';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { Button } from '@/components/ui';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';
import { useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { settingsStrings } from '@/i18n/strings/settings';
import { signOut } from '@/stores/lifecycle/signIn';
import { createCompany } from '@/stores/session/profile';
import { useSession } from '@/stores/session/session';

export function CreateCompanyScreen(): ReactElement {
  const words = useStrings(onboardingStrings);
  const settings = useStrings(settingsStrings);
  const email = useSession(({ me }) => me?.user.email ?? '');
  const form = useSchemaForm({
    schema: newCompany,
    defaults: { name: '' },
    fieldOf: { invalid_company_name: 'name' },
    onSubmit: ({ name }) => createCompany(name),
  });

  return (
    <OnboardingPage
      title={words.companyTitle}
      intro={words.companyIntro}
      footer={<FormFooter form={form} label={words.createCompany} />}
    >
      <FormField
        form={form}
        name="name"
        label={words.companyName}
        help={words.joining(email)}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <Button variant="text" label={settings.signOut} onPress={() => void signOut()} />
    </OnboardingPage>
  );
}
