import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { VERBATIM } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { chooseServer } from '@/stores/session/server';
import { OnboardingPage } from './OnboardingPage';

interface ServerStepProps {
  /** The address in use, or empty for none. */
  current: string;
  onDone: () => void;
}

export function ServerStep({ current, onDone }: ServerStepProps): ReactElement {
  const words = useStrings(onboardingStrings);
  const common = useStrings(commonStrings);
  const [address, setAddress] = useState(current);
  const {
    data: problem,
    error,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: () => chooseServer(address),
    onSuccess: (found) => found ?? onDone(),
  });
  const submit = (): void => void (isPending || mutate());

  return (
    <OnboardingPage
      title={common.appName}
      intro={words.promise}
      footer={<Button size="large" label={words.continue} busy={isPending} onPress={submit} />}
    >
      <TextField
        {...VERBATIM}
        label={words.server}
        help={words.serverHelp}
        placeholder={words.serverPlaceholder}
        error={error ? describeProblem(error) : problem ? words.serverProblems[problem] : undefined}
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
