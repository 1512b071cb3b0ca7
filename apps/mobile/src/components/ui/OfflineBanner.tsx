import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactElement } from 'react';
import { commonStrings, useStrings } from '@/i18n';
import { Banner } from './Banner';

/** `detail` follows the word, such as how many replies wait to be sent. */
export function OfflineBanner({ detail }: { detail?: string }): ReactElement {
  const { offline } = useStrings(commonStrings);
  return <Banner tone="warning" icon={IconWifiOff} message={detail ? `${offline} · ${detail}` : offline} />;
}
