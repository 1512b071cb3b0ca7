import type { ShareOutResult } from '@sales-chat/core';
import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Avatar, Button, LoadingOrError, RequestError, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { navigationRef } from '@/routes';
import { shareOut, useShareOutPlan } from '@/stores/company/team';
import { useInbox } from '@/stores/inbox/inbox';
import { showToast } from '@/stores/shared/toast';
import { space } from '@/theme';
import { hasStatus } from '@/utils/errors';

/** Offered under the Unassigned chip and the Manager filter, while someone on that list waits. */
export function ShareOut(): ReactElement | null {
  const strings = useStrings(inboxStrings);
  const manager = useInbox(({ filters }) => filters.manager);
  const hasWaits = useInbox(({ data, ids }) => data.known.get(ids[0] ?? '')?.row?.state === 'unanswered');
  const [isOpen, setIsOpen] = useState(false);
  const close = useCallback(() => setIsOpen(false), []);
  if (!manager) return null;
  return (
    <>
      {hasWaits && (
        <Button
          variant="outline"
          size="small"
          icon={IconArrowsSplit}
          label={strings.shareOut}
          onPress={() => setIsOpen(true)}
          style={styles.offer}
        />
      )}
      <Sheet visible={isOpen} title={strings.shareOut} onClose={close}>
        <Plan from={manager === 'none' ? null : manager} onClose={close} />
      </Sheet>
    </>
  );
}

function Plan({ from, onClose }: { from: string | null; onClose: () => void }): ReactElement {
  const strings = useStrings(inboxStrings);
  const { data: plan, error, refetch } = useShareOutPlan(from);
  const sharing = useMutation({
    mutationFn: (shown: ShareOutResult) => shareOut(from, shown),
    onError: () => refetch(),
    onSuccess: ({ moved }) => {
      onClose();
      showToast({ tone: 'success', title: strings.sharedOut(moved) });
    },
  });

  if (hasStatus(error, 409)) {
    return (
      <>
        <Text variant="help">{strings.nobodyTakesClients}</Text>
        <Button label={strings.openTeam} onPress={() => navigationRef.navigate('Tabs', { screen: 'Team' })} />
      </>
    );
  }
  if (!plan) return <LoadingOrError error={error} onRetry={refetch} />;
  if (plan.moved === 0) return <Text variant="help">{strings.nobodyWaiting}</Text>;
  return (
    <>
      <RowGroup footer={strings.shareOutHelp}>
        {plan.shares.map(({ userId, displayName, count }) => (
          <Row
            key={userId}
            label={displayName}
            leading={<Avatar name={displayName} size={24} />}
            trailing={<Text variant="button">{strings.clients(count)}</Text>}
          />
        ))}
      </RowGroup>
      <RequestError error={sharing.error} />
      <Button
        guarded
        label={strings.shareOutCount(plan.moved)}
        busy={sharing.isPending}
        onPress={() => sharing.mutate(plan)}
      />
    </>
  );
}

const styles = StyleSheet.create({ offer: { marginHorizontal: space.lg, marginVertical: space.xs } });
