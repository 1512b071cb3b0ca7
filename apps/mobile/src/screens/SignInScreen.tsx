import { codeRequest, codeVerification, type CodeRequested } from '@sales-chat/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormField, FormFooter, useSchemaForm, VERBATIM } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { Button, RequestError } from '@/components/ui';
import { useBackKey } from '@/components/shared/useBackKey';
import { commonStrings, describeProblem, useLanguage, useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { requestSignInCode, signIn } from '@/stores/lifecycle/signIn';
import { chooseServer, useChosenServer } from '@/stores/session/server';
import { showToast } from '@/stores/shared/toast';
import { fonts } from '@/theme';

export function SignInScreen(): ReactElement {
  const server = useChosenServer();
  const [isChoosingServer, setChoosingServer] = useState(server === '');
  const [{ email, delivery }, setProgress] = useState<{ email: string } & Partial<CodeRequested>>({
    email: '',
  });

  if (isChoosingServer) return <ServerStep current={server ?? ''} onDone={() => setChoosingServer(false)} />;
  if (delivery) return <CodeStep email={email} delivery={delivery} onBack={() => setProgress({ email })} />;
  return (
    <EmailStep
      initialEmail={email}
      onChangeServer={() => setChoosingServer(true)}
      onCodeSent={(to, how) => setProgress({ email: to, delivery: how })}
    />
  );
}

interface ServerStepProps {
  /** The address in use, or empty for none. */
  current: string;
  onDone: () => void;
}

function ServerStep({ current, onDone }: ServerStepProps): ReactElement {
  const words = useStrings(onboardingStrings);
  const common = useStrings(commonStrings);
  const [address, setAddress] = useState(current);
  const check = useMutation({
    mutationFn: () => chooseServer(address),
    onSuccess: (problem) => problem ?? onDone(),
  });
  const submit = (): void => void (check.isPending || check.mutate());
  const problem = check.data ? words.serverProblems[check.data] : undefined;

  return (
    <OnboardingPage
      title={common.appName}
      intro={words.promise}
      footer={<Button size="large" label={words.continue} busy={check.isPending} onPress={submit} />}
    >
      <TextField
        {...VERBATIM}
        label={words.server}
        help={words.serverHelp}
        placeholder={words.serverPlaceholder}
        error={check.error ? describeProblem(check.error) : problem}
        inputMode="url"
        returnKeyType="go"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={submit}
      />
      {current ? <Button variant="text" label={common.cancel} onPress={onDone} /> : null}
    </OnboardingPage>
  );
}

interface EmailStepProps {
  initialEmail: string;
  onChangeServer: () => void;
  onCodeSent: (email: string, delivery: CodeRequested['delivery']) => void;
}

function EmailStep({ initialEmail, onChangeServer, onCodeSent }: EmailStepProps): ReactElement {
  const server = useChosenServer();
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
      {server ? (
        <Button variant="inline" label={words.changeServer(server)} onPress={onChangeServer} />
      ) : null}
    </OnboardingPage>
  );
}

interface CodeStepProps {
  email: string;
  delivery: CodeRequested['delivery'];
  onBack: () => void;
}

function CodeStep({ email, delivery, onBack }: CodeStepProps): ReactElement {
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
          variant="inline"
          label={words.sendAgain}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="inline" label={words.changeAddress} onPress={onBack} />
      </View>
      <RequestError error={resend.error} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  code: { ...fonts.semibold, fontSize: 22, letterSpacing: 6, textAlign: 'center' },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
