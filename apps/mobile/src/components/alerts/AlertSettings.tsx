import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/shared/Row';
import { useStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { useAlerts } from '@/stores/alerts/device';
import { useSession } from '@/stores/session/session';
import { NotificationsRow } from './NotificationsRow';
import { TestAlertRow } from './TestAlertRow';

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
