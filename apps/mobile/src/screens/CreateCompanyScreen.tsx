import { newCompany } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { FormField, FormFooter, useSchemaForm } from '@/components/forms/Form';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { Button, InfoBox } from '@/components/ui';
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
  const membership = useSession(({ me }) => me?.membership);
  const [wantsOwn, setWantsOwn] = useState(false);
  const form = useSchemaForm({
    schema: newCompany,
    defaults: { name: '' },
    fieldOf: { invalid_company_name: 'name' },
    onSubmit: ({ name }) => createCompany(name),
  });
  const leave = <Button variant="text" label={settings.signOut} onPress={() => void signOut()} />;

  // Most people who end up here meant to rejoin a team, and a company of their own would keep them out of it.
  const notice = membership && membership.status !== 'invited' && words.notAMember[membership.status];
  if (notice && !wantsOwn) {
    return (
      <OnboardingPage
        title={notice.title}
        intro={notice.intro(membership.companyName)}
        footer={<Button variant="secondary" label={words.createOwn} onPress={() => setWantsOwn(true)} />}
      >
        <InfoBox message={words.opensByItself(email)} />
        {leave}
      </OnboardingPage>
    );
  }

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
      {leave}
    </OnboardingPage>
  );
}
