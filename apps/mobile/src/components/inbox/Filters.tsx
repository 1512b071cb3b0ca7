import { channelType, type InboxFilters } from '@sales-chat/core';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CHANNEL_GLYPHS } from '@/components/shared/ChannelMark';
import { ManagerPicker } from '@/components/team/ManagerPicker';
import { Pill, PillRow, type PillRowItem } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { useTeam } from '@/stores/company/team';
import { setInboxFilters, useInbox } from '@/stores/inbox/inbox';
import { listName } from '@/stores/inbox/merge';
import { useIsHead } from '@/stores/session/session';

export function FilterChips(): ReactElement {
  const strings = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const filters = useInbox((state) => state.filters);
  const isHead = useIsHead();

  function toggle<Name extends keyof InboxFilters>(
    name: Name,
    value: InboxFilters[Name],
    label: string,
  ): PillRowItem {
    const selected = filters[name] === value;
    return {
      key: `${name} ${value}`,
      label,
      selected,
      onPress: () => setInboxFilters({ ...filters, [name]: selected ? undefined : value }),
    };
  }

  const pills: PillRowItem[] = [
    {
      key: 'all',
      label: strings.all,
      selected: listName(filters) === listName({}),
      onPress: () => setInboxFilters({}),
    },
    toggle('filter', 'unanswered', strings.unanswered),
    ...(isHead ? [toggle('manager', 'none', common.unassigned)] : []),
    toggle('filter', 'follow_up', strings.followUps),
    ...channelType.options.map((type) => ({
      ...toggle('channel', type, common.channelTypes[type]),
      icon: CHANNEL_GLYPHS[type],
    })),
  ];
  return <PillRow pills={pills} />;
}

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
