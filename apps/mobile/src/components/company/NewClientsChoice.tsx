import { companySettings } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/shared/Row';
import type { CompanyForm } from './useCompanyForm';
import { useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { useTeam } from '@/stores/company/team';

export function NewClientsChoice({ form: { values, change } }: { form: CompanyForm }): ReactElement {
  const words = useStrings(companyStrings);
  const names = useTeam()
    .data?.filter(({ status, takesNewClients, away }) => status === 'active' && takesNewClients && !away)
    .map(({ displayName }) => displayName);
  const rotation = names && (names.length > 0 ? words.inRotation(names.join(', ')) : words.emptyRotation);
  return (
    <RowGroup title={words.newClients} footer={values.newClients === 'rotate' ? rotation : undefined}>
      {companySettings.shape.newClients.options.map((option) => (
        <Row
          key={option}
          label={words.newClientOptions[option].label}
          sublabel={words.newClientOptions[option].help}
          selected={option === values.newClients}
          onPress={() => change({ newClients: option })}
        />
      ))}
    </RowGroup>
  );
}
