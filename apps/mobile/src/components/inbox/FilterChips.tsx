import { channelType, type InboxFilters } from '@sales-chat/core';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CHANNEL_GLYPHS } from '@/components/shared';
import { PillRow, type PillRowItem } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { listName } from '@/services/inbox/inboxData';
import { setInboxFilters, useInbox } from '@/stores/inbox';
import { useIsHead } from '@/stores/session';
import { useTeam } from '@/stores/team';
import { ManagerPicker } from './ManagerPicker';

export function FilterChips(): ReactElement {
  const strings = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const filters = useInbox((state) => state.filters);
  const isHead = useIsHead();
  const [isPicking, setIsPicking] = useState(false);
  const managerId = filters.manager === 'none' ? undefined : filters.manager;
  const managerName = useTeam(({ items }) => items?.find(({ userId }) => userId === managerId)?.displayName);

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

  const headsPills: PillRowItem[] = [
    {
      key: 'manager',
      role: 'button',
      label: managerName ?? strings.manager,
      'aria-label': managerName ? `${strings.manager}: ${managerName}` : strings.manager,
      trailingIcon: IconChevronDown,
      selected: managerId !== undefined,
      onPress: () => setIsPicking(true),
    },
    toggle('manager', 'none', common.unassigned),
  ];
  const pills: PillRowItem[] = [
    {
      key: 'all',
      label: strings.all,
      selected: listName(filters) === listName({}),
      onPress: () => setInboxFilters({}),
    },
    toggle('filter', 'unanswered', strings.unanswered),
    ...(isHead ? headsPills : []),
    ...channelType.options.map((type) => ({
      ...toggle('channel', type, common.channelTypes[type]),
      icon: CHANNEL_GLYPHS[type],
    })),
  ];

  return (
    <View>
      <PillRow pills={pills} />
      {isPicking && isHead && (
        <ManagerPicker
          title={strings.filterByManager}
          nobodyLabel={strings.allManagers}
          selectedId={filters.manager ?? null}
          onClose={() => setIsPicking(false)}
          onPick={(member) => setInboxFilters({ ...filters, manager: member?.userId })}
        />
      )}
    </View>
  );
}
