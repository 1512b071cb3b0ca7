import { useNavigation } from '@react-navigation/native';
import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState, type ReactElement } from 'react';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { NameSheet } from '@/components/settings/NameSheet';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Row, RowGroup } from '@/components/shared/Row';
import { SavedSwitchRow } from '@/components/shared/SwitchRow';
import { TabPage } from '@/components/shared/TabPage';
import { Avatar } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { LANGUAGE_NAMES, settingsStrings } from '@/i18n/strings/settings';
import { tabStrings } from '@/i18n/strings/tabs';
import { useAlerts } from '@/stores/alerts/device';
import { resync } from '@/stores/lifecycle/resync';
import { saveProfile } from '@/stores/session/profile';
import { useSession } from '@/stores/session/session';

export function SettingsScreen(): ReactElement {
  const words = useStrings(settingsStrings);
  const { roles } = useStrings(commonStrings);
  const { names } = useStrings(tabStrings);
  const navigation = useNavigation();
  const me = useSession((session) => session.me ?? undefined);
  const isDenied = useAlerts(({ permission }) => permission === 'denied');
  const [sheet, setSheet] = useState<'name' | 'language' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <TabPage title={names.Settings} banner={isDenied && <PermissionBanner />} data={me} reload={resync}>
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
