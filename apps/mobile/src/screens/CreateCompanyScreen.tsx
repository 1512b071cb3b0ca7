import { newCompany } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { FormField, FormFooter } from '@/components/shared';
import { Button } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { settingsStrings } from '@/i18n/strings/settings';
import { api } from '@/services/api';
import { setMe, signOut, useSession } from '@/stores/session';

export function CreateCompanyScreen(): ReactElement {
  const words = useStrings(onboardingStrings);
  const settings = useStrings(settingsStrings);
  const email = useSession(({ me }) => me?.user.email ?? '');
  const form = useSchemaForm({
    schema: newCompany,
    defaults: { name: '' },
    fieldOf: { invalid_company_name: 'name' },
    onSubmit: async ({ name }) => setMe(await api.createCompany(name)),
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
