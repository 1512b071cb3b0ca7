import IconBell from '@tabler/icons-react-native/IconBell';
import { useState, type ReactElement } from 'react';
import { Switch } from 'react-native';
import { Row } from '@/components/shared';
import { ErrorText } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/strings/settings';
import { enableAlerts } from '@/stores/alerts';
import { useTheme } from '@/theme';
import { saveProfile } from './saveProfile';

export function NotificationsRow({ isOn }: { isOn: boolean }): ReactElement {
  const words = useStrings(settingsStrings);
  const { colors } = useTheme();
  const { busy, error, run } = useAction();
  const [asked, setAsked] = useState(isOn);

  function change(notificationsOn: boolean): void {
    if (busy) return;
    // Within the tap, as a browser may ask for permission at no other time.
    if (notificationsOn) void enableAlerts();
    setAsked(notificationsOn);
    run(() => saveProfile({ notificationsOn }));
  }

  const toggle = (
    <Switch
      aria-label={words.notifications}
      value={busy ? asked : isOn}
      onValueChange={change}
      trackColor={{ false: colors.rule, true: colors.accentFill }}
      thumbColor={colors.onFill}
      // The web's switch has a colour of its own for the thumb when on.
      {...{ activeThumbColor: colors.onFill }}
    />
  );
  return (
    <Row icon={IconBell} label={words.notifications} trailing={toggle}>
      <ErrorText message={error} />
    </Row>
  );
}
