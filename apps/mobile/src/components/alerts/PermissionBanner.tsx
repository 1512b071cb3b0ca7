import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/ui';
import { useStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { enableAlerts } from '@/stores/alerts/device';
import { showToast } from '@/stores/shared/toast';

export function PermissionBanner(): ReactElement {
  const words = useStrings(alertStrings);

  function openSystemSettings(): void {
    if (Platform.OS !== 'web') return void Linking.openSettings();
    // A page cannot open the browser's settings, so it says where they are, and looks again.
    showToast({ title: words.deniedInBrowser });
    void enableAlerts();
  }

  return <Banner tone="warning" icon={IconBellOff} message={words.denied} onPress={openSystemSettings} />;
}
