import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import type { ReactElement } from 'react';
import { Row } from '@/components/shared/Row';
import { RequestError, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { useTestAlert } from '@/stores/alerts/testAlert';

export function TestAlertRow(): ReactElement {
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
