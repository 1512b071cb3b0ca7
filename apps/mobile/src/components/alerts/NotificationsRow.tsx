import IconBell from '@tabler/icons-react-native/IconBell';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Row } from '@/components/shared/Row';
import { RequestError } from '@/components/ui';
import { useStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { enableAlerts } from '@/stores/alerts/alerts';
import { useSaveProfile } from '@/stores/session/profile';
import { useTheme } from '@/theme';

export function NotificationsRow({ isOn }: { isOn: boolean }): ReactElement {
  const words = useStrings(alertStrings);
  const { colors } = useTheme();
  const { isPending, variables, error, mutate } = useSaveProfile();

  function change(notificationsOn: boolean): void {
    if (isPending) return;
    // Within the tap, as a browser may ask for permission at no other time.
    if (notificationsOn) void enableAlerts();
    mutate({ notificationsOn });
  }

  const toggle = (
    <Switch
      aria-label={words.notifications}
      value={isPending ? variables.notificationsOn : isOn}
      onValueChange={change}
      trackColor={{ false: colors.rule, true: colors.accentFill }}
      thumbColor={colors.onFill}
      // The web's switch has a colour of its own for the thumb when on.
      {...{ activeThumbColor: colors.onFill }}
    />
  );
  return (
    <Row icon={IconBell} label={words.notifications} trailing={toggle}>
      <RequestError error={error} />
    </Row>
  );
}
