import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Row, RowGroup } from '@/components/shared/Row';
import { SavedSwitchRow } from '@/components/shared/SwitchRow';
import { Banner, RequestError, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { enableAlerts, useAlerts } from '@/stores/alerts/device';
import { useTestAlert } from '@/stores/alerts/testAlert';
import { saveProfile } from '@/stores/session/profile';
import { useSession } from '@/stores/session/session';
import { showToast } from '@/stores/shared/toast';

export function AlertSettings({ isOn }: { isOn: boolean }): ReactElement {
  const words = useStrings(alertStrings);
  const isBrowser = useAlerts(({ gateway }) => gateway.platform === null);
  const hasTokenFailed = useAlerts((alerts) => alerts.hasTokenFailed);
  const hasRelay = useSession(({ me }) => me?.server.pushRelay);
  const limit = isBrowser ? words.closedPage : !hasRelay && words.closedApp;
  return (
    <RowGroup footer={isOn ? limit || undefined : words.notificationsHelp}>
      <NotificationsRow isOn={isOn} />
      {isOn && hasRelay && hasTokenFailed && (
        <Row danger icon={IconAlertTriangle} label={words.pushesBroken} sublabel={words.pushesBrokenHelp} />
      )}
      {isOn && <TestAlertRow />}
    </RowGroup>
  );
}

function saveNotifications(notificationsOn: boolean): Promise<void> {
  // Straight after the tap, as a browser may ask for permission at no other time.
  if (notificationsOn) void enableAlerts();
  return saveProfile({ notificationsOn });
}

function NotificationsRow({ isOn }: { isOn: boolean }): ReactElement {
  const words = useStrings(alertStrings);
  return <SavedSwitchRow icon={IconBell} label={words.notifications} value={isOn} save={saveNotifications} />;
}

function TestAlertRow(): ReactElement {
  const words = useStrings(alertStrings);
  const { isPending, data: outcome, error, mutate } = useTestAlert();
  const hasWorked = outcome?.end === 'arrived' || outcome?.end === 'no_relay';
  return (
    <Row
      icon={IconBellRinging}
      label={words.sendTest}
      sublabel={isPending ? words.testing : undefined}
      trailing={<></>}
      disabled={isPending}
      onPress={() => mutate()}
    >
      {outcome && (
        <Text role="alert" variant="footnote" color={hasWorked ? 'secondary' : 'dangerText'}>
          {[words.testEnds[outcome.end], outcome.detail].filter(Boolean).join('\n')}
        </Text>
      )}
      <RequestError error={error} />
    </Row>
  );
}

export function PermissionBanner(): ReactElement | null {
  const words = useStrings(alertStrings);
  const isDenied = useAlerts(({ permission }) => permission === 'denied');
  if (!isDenied) return null;

  function openSystemSettings(): void {
    if (Platform.OS !== 'web') return void Linking.openSettings();
    // A page cannot open the browser's settings, so it says where they are, and looks again.
    showToast({ title: words.deniedInBrowser });
    void enableAlerts();
  }

  return <Banner tone="warning" icon={IconBellOff} message={words.denied} onPress={openSystemSettings} />;
}
