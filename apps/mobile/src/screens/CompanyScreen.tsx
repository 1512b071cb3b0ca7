import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { companySettings, type Company } from '@sales-chat/core';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClosedDates } from '@/components/company/ClosedDates';
import { WorkingHours } from '@/components/company/WorkingHours';
import { useCompanyForm, type CompanyForm, type SettingName } from '@/components/company/useCompanyForm';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { ConfirmAction, Dialog } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import {
  Button,
  ErrorText,
  KeyboardAvoidingView,
  OfflineBanner,
  PushedHeader,
  RequestError,
  Screen,
} from '@/components/ui';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import type { RootScreenProps } from '@/routes';
import { useTeam } from '@/stores/company/team';
import { deleteCompany } from '@/stores/session/profile';
import { useSession } from '@/stores/session/session';
import { useIsOffline } from '@/stores/shared/connection';
import { showToast } from '@/stores/shared/toast';
import { space, themedStyles } from '@/theme';

type Props = RootScreenProps<'Company'>;

export function CompanyScreen(props: Props): ReactElement | null {
  const company = useSession(({ me }) => me?.company);
  return company ? <CompanyPage {...props} company={company} /> : null;
}

function CompanyPage({ company, navigation, route }: Props & { company: Company }): ReactElement {
  const words = useStrings(companyStrings);
  const styles = useStyles();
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

  function problemWith(name: SettingName): string | undefined {
    return problems[name] && (name === 'hours' ? words.noOpenDay : describeProblem(problems[name]));
  }
  // Each problem is repeated above Save, as its field may be scrolled out of view.
  const summary = (Object.keys(problems) as SettingName[]).map(
    (name) => `${words.labels[name]}: ${problemWith(name)}`,
  );

  const field = (name: 'name' | 'remindAfterMinutes' | 'escalateAfterMinutes'): TextFieldProps => ({
    label: words.labels[name],
    value: values[name],
    onChangeText: (text) => form.change({ [name]: text }),
    error: problemWith(name),
  });
  const delay = { inputMode: 'numeric', placeholder: words.never } as const;

  return (
    <Screen>
      <PushedHeader title={words.title} onBack={navigation.goBack} />
      {isOffline && <OfflineBanner />}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <TextField {...field('name')} autoCapitalize="words" />
          <WorkingHours form={form} />
          {(values.hours || values.closedDates.length > 0) && (
            <ClosedDates
              dates={values.closedDates}
              onChange={(closedDates) => form.change({ closedDates })}
            />
          )}
          <TextField {...field('remindAfterMinutes')} {...delay} help={words.remindHelp} />
          <TextField {...field('escalateAfterMinutes')} {...delay} help={words.escalateHelp} />
          <NewClientsChoice form={form} />
          <DeleteCompanyRow name={company.name} />
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
          {summary.length > 0 ? (
            <ErrorText message={[words.notSaved, ...summary].join('\n')} />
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

function NewClientsChoice({ form: { values, change } }: { form: CompanyForm }): ReactElement {
  const words = useStrings(companyStrings);
  const names = useTeam()
    .data?.filter(({ status, takesNewClients, away }) => status === 'active' && takesNewClients && !away)
    .map(({ displayName }) => displayName);
  const rotation = names && (names.length > 0 ? words.inRotation(names.join(', ')) : words.emptyRotation);
  return (
    <RowGroup title={words.labels.newClients} footer={values.newClients === 'rotate' ? rotation : undefined}>
      {companySettings.shape.newClients.options.map((option) => (
        <Row
          key={option}
          label={words.newClientOptions[option].label}
          sublabel={words.newClientOptions[option].help}
          selected={option === values.newClients}
          onPress={() => change({ newClients: option })}
        />
      ))}
    </RowGroup>
  );
}

/** Shown only to someone who is alone in their company. */
function DeleteCompanyRow({ name }: { name: string }): ReactElement | null {
  const question = useStrings(companyStrings).delete(name);
  const [isAsking, setAsking] = useState(false);
  const team = useTeam().data?.filter(({ status }) => status !== 'deactivated');
  if (team?.length !== 1) return null;
  return (
    <>
      <RowGroup>
        <Row danger icon={IconTrash} label={question.confirmLabel} onPress={() => setAsking(true)} />
      </RowGroup>
      {isAsking && <ConfirmAction {...question} action={deleteCompany} onClose={() => setAsking(false)} />}
    </>
  );
}

/** Asks before its screen is left with changes, by whatever way. */
function UnsavedChangesGuard({ isChanged }: { isChanged: boolean }): ReactElement | null {
  const { discard } = useStrings(companyStrings);
  const navigation = useNavigation();
  // A tapped alert opens its conversation over the screen, and must not wait for an answer.
  const isFocused = useIsFocused();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isChanged, ({ data }) => setLeaving(data.action));
  if (!leaving || !isFocused) return null;
  return (
    <Dialog
      {...discard}
      destructive
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1 },
  content: { gap: space.xl, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
}));
