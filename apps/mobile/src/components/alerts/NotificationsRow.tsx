import IconBell from '@tabler/icons-react-native/IconBell';
import type { ReactElement } from 'react';
import { SavedSwitchRow } from '@/components/shared/SwitchRow';
import { useStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { enableAlerts } from '@/stores/alerts/device';
import { saveProfile } from '@/stores/session/profile';

function save(notificationsOn: boolean): Promise<void> {
  // Straight after the tap, as a browser may ask for permission at no other time.
  if (notificationsOn) void enableAlerts();
  return saveProfile({ notificationsOn });
}

export function NotificationsRow({ isOn }: { isOn: boolean }): ReactElement {
  const words = useStrings(alertStrings);
  return <SavedSwitchRow icon={IconBell} label={words.notifications} value={isOn} save={save} />;
}
