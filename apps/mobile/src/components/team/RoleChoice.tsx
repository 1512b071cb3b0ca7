import { role, type Role } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/shared/Row';
import { commonStrings, useStrings } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';

interface RoleChoiceProps {
  value: Role;
  disabled?: boolean;
  onChange: (role: Role) => void;
}

export function RoleChoice({ value, disabled, onChange }: RoleChoiceProps): ReactElement {
  const words = useStrings(teamStrings);
  const { roles } = useStrings(commonStrings);
  return (
    <RowGroup title={words.role}>
      {role.options.map((option) => (
        <Row
          key={option}
          label={roles[option]}
          sublabel={words.roleHelp[option]}
          selected={option === value}
          disabled={disabled}
          onPress={() => option !== value && onChange(option)}
        />
      ))}
    </RowGroup>
  );
}
