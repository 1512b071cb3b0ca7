import type { Company } from '@sales-chat/core';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClosedDates } from '@/components/company/ClosedDates';
import { DeleteCompanyRow } from '@/components/company/DeleteCompanyRow';
import { HoursSection } from '@/components/company/HoursSection';
import { NewClientsChoice } from '@/components/company/NewClientsChoice';
import { UnsavedChangesGuard } from '@/components/company/UnsavedChangesGuard';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import {
  Button,
  ErrorText,
  KeyboardAvoidingView,
  OfflineBanner,
  PushedHeader,
  RequestError,
  Screen,
} from '@/components/ui';
import { useCompanyForm } from '@/components/company/useCompanyForm';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import type { RootScreenProps } from '@/routes';
import { useSession } from '@/stores/session/session';
import { useIsOffline } from '@/stores/shared/connection';
import { showToast } from '@/stores/shared/toast';
import { space } from '@/theme';

type Props = RootScreenProps<'Company'>;

export function CompanyScreen(props: Props): ReactElement | null {
  const company = useSession(({ me }) => me?.company);
  return company ? <CompanyPage {...props} company={company} /> : null;
}

function CompanyPage({ company, navigation, route }: Props & { company: Company }): ReactElement {
  const words = useStrings(companyStrings);
  const common = useStrings(commonStrings);
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const form = useCompanyForm(company, route.params ?? {});
  const { values, problems, isSaved } = form;

  useEffect(() => {
    if (!isSaved) return;
    navigation.goBack();
    showToast({ title: words.saved, tone: 'success' });
  }, [isSaved, navigation, words]);

  const field = (name: 'name' | 'remindAfterMinutes' | 'escalateAfterMinutes'): Partial<TextFieldProps> => ({
    value: values[name],
    onChangeText: (text) => form.change({ [name]: text }),
    error: problems[name] && describeProblem(problems[name]),
  });
  const delay = { inputMode: 'numeric', placeholder: words.never } as const;

  return (
    <Screen>
      <PushedHeader title={words.title} onBack={navigation.goBack} />
      {isOffline && <OfflineBanner />}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <TextField {...field('name')} label={words.name} autoCapitalize="words" />
          <HoursSection form={form} />
          {(values.hours || problems.closedDates) && <ClosedDates form={form} />}
          <TextField
            {...field('remindAfterMinutes')}
            {...delay}
            label={words.remind}
            help={words.remindHelp}
          />
          <TextField
            {...field('escalateAfterMinutes')}
            {...delay}
            label={words.escalate}
            help={words.escalateHelp}
          />
          <NewClientsChoice form={form} />
          <DeleteCompanyRow name={company.name} />
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
          {Object.keys(problems).length > 0 ? (
            <ErrorText message={words.notSaved} />
          ) : (
            <RequestError error={form.error} />
          )}
          <Button
            size="large"
            label={common.save}
            busy={form.isSaving}
            disabled={!form.isChanged}
            onPress={form.save}
          />
        </View>
      </KeyboardAvoidingView>
      <UnsavedChangesGuard isChanged={form.isChanged && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: space.xl, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
