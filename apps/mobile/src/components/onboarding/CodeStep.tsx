import { codeVerification, type CodeRequested } from '@sales-chat/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormField, FormFooter } from '@/components/forms/Form';
import { Button, RequestError } from '@/components/ui';
import { useBackKey } from '@/hooks/useBackKey';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLanguage, useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { requestSignInCode, signIn } from '@/stores/lifecycle/signIn';
import { showToast } from '@/stores/shared/toast';
import { fonts } from '@/theme';
import { OnboardingPage } from './OnboardingPage';

interface CodeStepProps {
  email: string;
  delivery: CodeRequested['delivery'];
  onBack: () => void;
}

export function CodeStep({ email, delivery, onBack }: CodeStepProps): ReactElement {
  const words = useStrings(onboardingStrings);
  const language = useLanguage();
  const resend = useMutation({ mutationFn: sendAgain });
  const form = useSchemaForm({
    schema: codeVerification,
    defaults: { email, code: '' },
    fieldOf: { invalid_code: 'code', code_expired: 'code' },
    onSubmit: ({ code }) => signIn(email, code, language),
  });
  useBackKey(onBack);

  async function sendAgain(): Promise<void> {
    await requestSignInCode(email, language);
    form.reset();
    showToast({ title: words.sentAgain, tone: 'success' });
  }

  return (
    <OnboardingPage
      title={words.codeTitle}
      intro={words.whereCodeIs[delivery](email)}
      footer={<FormFooter form={form} label={words.signIn} />}
    >
      {/* No maxLength: it would cut a code that is pasted with spaces. */}
      <FormField
        form={form}
        name="code"
        label={words.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <View style={styles.others}>
        <Button
          variant="text"
          size="small"
          label={words.sendAgain}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="text" size="small" label={words.changeAddress} onPress={onBack} />
      </View>
      <RequestError error={resend.error} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  code: { ...fonts.semibold, fontSize: 22, letterSpacing: 6, textAlign: 'center' },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
