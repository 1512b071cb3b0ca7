import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { RequestError } from '@/components/ui';
import { useTheme } from '@/theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'sublabel' | 'icon' | 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      aria-label={row.label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.rule, true: colors.accentFill }}
      thumbColor={colors.onFill}
      // The web's switch has a colour of its own for the thumb when on.
      {...{ activeThumbColor: colors.onFill }}
    />
  );
  return <Row {...row} trailing={toggle} />;
}

interface SavedSwitchRowProps extends Omit<SwitchRowProps, 'onChange' | 'children'> {
  save: (value: boolean) => Promise<void>;
}

/** Moves at once, and springs back with the reason if the save fails. */
export function SavedSwitchRow({ value, save, ...row }: SavedSwitchRowProps): ReactElement {
  const { isPending, variables, error, mutate } = useMutation({
    mutationFn: (wanted: boolean) => save(wanted),
  });
  return (
    <SwitchRow
      {...row}
      value={isPending ? variables : value}
      onChange={(wanted) => isPending || mutate(wanted)}
    >
      <RequestError error={error} />
    </SwitchRow>
  );
}
