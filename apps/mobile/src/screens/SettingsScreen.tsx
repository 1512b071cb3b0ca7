import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '@sales-chat/core';
import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AlertSettings, PermissionBanner } from '@/components/alerts/AlertSettings';
import { NameSheet } from '@/components/settings/NameSheet';
import { Dialog } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { SavedSwitchRow } from '@/components/shared/SwitchRow';
import { TabPage } from '@/components/shared/TabPage';
import { Avatar, RequestError } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { LANGUAGE_NAMES, settingsStrings } from '@/i18n/strings/settings';
import { draftedIds } from '@/stores/conversation/drafts';
import { useQueue } from '@/stores/conversation/queue';
import { resync } from '@/stores/lifecycle/resync';
import { signOut } from '@/stores/lifecycle/signIn';
import { saveProfile } from '@/stores/session/profile';
import { useSession } from '@/stores/session/session';

export function SettingsScreen(): ReactElement {
  const words = useStrings(settingsStrings);
  const { roles, tabs } = useStrings(commonStrings);
  const navigation = useNavigation();
  const me = useSession((session) => session.me ?? undefined);
  const [sheet, setSheet] = useState<'name' | 'language' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <TabPage title={tabs.Settings} banner={<PermissionBanner />} data={me} reload={resync}>
      {({ user, company }) => (
        <>
          <RowGroup title={company?.name}>
            <Row
              leading={<Avatar name={user.displayName} />}
              label={user.displayName}
              sublabel={`${roles[user.role ?? 'manager']}\n${user.email}`}
            />
            <Row icon={IconPencil} label={words.changeName} onPress={() => setSheet('name')} />
            <SavedSwitchRow
              icon={IconMoon}
              label={words.away}
              sublabel={words.awayHelp}
              value={user.away}
              save={(away) => saveProfile({ away })}
            />
          </RowGroup>
          <RowGroup title={words.preferences}>
            {user.role === 'head' && (
              <Row
                icon={IconBuildingStore}
                label={words.company}
                sublabel={words.companyHelp}
                onPress={() => navigation.navigate('Company')}
              />
            )}
            <Row
              icon={IconLanguage}
              label={words.language}
              sublabel={LANGUAGE_NAMES[user.language]}
              onPress={() => setSheet('language')}
            />
          </RowGroup>
          <AlertSettings isOn={user.notificationsOn} />
          <RowGroup>
            <SignOutRow />
          </RowGroup>
          <NameSheet
            key={user.displayName}
            visible={sheet === 'name'}
            title={words.nameTitle}
            help={words.displayNameHelp}
            displayName={user.displayName}
            save={saveProfile}
            onClose={close}
          />
          {sheet === 'language' && <LanguageSheet onClose={close} />}
        </>
      )}
    </TabPage>
  );
}

/** The language is kept on the server, which also writes pushes and mail in it. */
function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const words = useStrings(settingsStrings);
  const current = useLanguage();
  const { isPending, error, mutate } = useMutation({ mutationFn: saveProfile });
  return (
    <Sheet title={words.language} onClose={onClose}>
      <RowGroup>
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            label={LANGUAGE_NAMES[language]}
            selected={language === current}
            disabled={isPending}
            onPress={() => mutate({ language }, { onSuccess: onClose })}
          />
        ))}
      </RowGroup>
      <RequestError error={error} />
    </Sheet>
  );
}

/** Signing out erases whatever has not left the phone, so it asks first if there is any. */
function SignOutRow(): ReactElement {
  const words = useStrings(settingsStrings);
  const [warning, setWarning] = useState<string | null>(null);

  function warnOrSignOut(): void {
    const drafts = draftedIds().length;
    const { actions } = useQueue.getState();
    const dismissals = actions.filter(({ kind }) => kind === 'dismissal').length;
    const replies = actions.filter(({ kind }) => kind === 'reply' || kind === 'retry').length;
    const others = actions.length - dismissals - replies;
    const losses = [
      replies > 0 && words.unsentReplies(replies),
      dismissals > 0 && words.unsentDismissals(dismissals),
      others > 0 && words.unsentChanges(others),
      drafts > 0 && words.drafts(drafts),
    ].filter(Boolean);
    if (losses.length === 0) void signOut();
    else setWarning([...losses, words.signOutMessage].join(' '));
  }

  return (
    <>
      <Row danger icon={IconLogout} label={words.signOut} onPress={warnOrSignOut} />
      {warning !== null && (
        <Dialog
          destructive
          title={words.signOutTitle}
          message={warning}
          confirmLabel={words.signOut}
          onConfirm={() => void signOut()}
          onCancel={() => setWarning(null)}
        />
      )}
    </>
  );
}
