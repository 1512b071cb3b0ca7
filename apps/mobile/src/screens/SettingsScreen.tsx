import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState, type ReactElement } from 'react';
import { NotificationsRow } from '@/components/alerts/NotificationsRow';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { NameSheet } from '@/components/settings/NameSheet';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Row, RowGroup } from '@/components/shared/Row';
import { TabPage } from '@/components/shared/TabPage';
import { Avatar } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { LANGUAGE_NAMES, settingsStrings } from '@/i18n/strings/settings';
import { tabStrings } from '@/i18n/strings/tabs';
import { useAlerts } from '@/stores/alerts/alerts';
import { resync } from '@/stores/lifecycle/resync';
import { useSession } from '@/stores/session/session';

export function SettingsScreen(): ReactElement {
  const words = useStrings(settingsStrings);
  const alertWords = useStrings(alertStrings);
  const { roles } = useStrings(commonStrings);
  const { names } = useStrings(tabStrings);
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
          </RowGroup>
          <RowGroup title={words.preferences} footer={alertWords.notificationsHelp}>
            <Row
              icon={IconLanguage}
              label={words.language}
              sublabel={LANGUAGE_NAMES[user.language]}
              onPress={() => setSheet('language')}
            />
            <NotificationsRow isOn={user.notificationsOn} />
          </RowGroup>
          <RowGroup>
            <SignOutRow />
          </RowGroup>
          <NameSheet
            key={user.displayName}
            visible={sheet === 'name'}
            displayName={user.displayName}
            onClose={close}
          />
          {sheet === 'language' && <LanguageSheet onClose={close} />}
        </>
      )}
    </TabPage>
  );
}
