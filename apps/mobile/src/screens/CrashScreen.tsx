import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, EmptyView, Screen } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { prepareToReload } from '@/stores/lifecycle/startApp';
import { bestEffort } from '@/utils/errors';

async function reload(): Promise<void> {
  await prepareToReload();
  // Expo's reload does nothing in a browser.
  if (Platform.OS === 'web') location.reload();
  else await reloadAppAsync();
}

/** Takes the place of every screen after an error in rendering. The queue goes on sending behind it. */
export function CrashScreen(): ReactElement {
  const common = useStrings(commonStrings);
  return (
    <Screen>
      <EmptyView icon={IconAlertTriangle} title={common.crashTitle} help={common.crashHelp}>
        <Button label={common.reload} onPress={() => void bestEffort(reload())} />
      </EmptyView>
    </Screen>
  );
}
