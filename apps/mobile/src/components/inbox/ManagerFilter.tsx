import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ManagerPicker } from '@/components/team/ManagerPicker';
import { Pill } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { setInboxFilters, useInbox } from '@/stores/inbox/inbox';
import { useTeam } from '@/stores/team/team';

/** It sits in the header, where a filter that hides other managers' clients cannot scroll out of sight. */
export function ManagerFilter(): ReactElement {
  const strings = useStrings(inboxStrings);
  const filters = useInbox((state) => state.filters);
  const [isPicking, setIsPicking] = useState(false);
  const managerId = filters.manager === 'none' ? undefined : filters.manager;
  const name = useTeam().data?.find(({ userId }) => userId === managerId)?.displayName;
  return (
    <>
      <Pill
        role="button"
        label={name ?? strings.manager}
        aria-label={name ? `${strings.manager}: ${name}` : strings.manager}
        trailingIcon={IconChevronDown}
        selected={managerId !== undefined}
        onPress={() => setIsPicking(true)}
        style={styles.pill}
      />
      {isPicking && (
        <ManagerPicker
          title={strings.filterByManager}
          nobodyLabel={strings.allManagers}
          selectedId={filters.manager ?? null}
          onClose={() => setIsPicking(false)}
          onPick={(member) => setInboxFilters({ ...filters, manager: member?.userId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pill: { maxWidth: '42%' } });
