import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { ConfirmAction } from '@/components/shared/Dialog';
import { Row, RowGroup } from '@/components/shared/Row';
import { useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { deleteCompany } from '@/stores/session/profile';
import { useTeam } from '@/stores/company/team';

/** Shown only to someone who is alone in their company. */
export function DeleteCompanyRow({ name }: { name: string }): ReactElement | null {
  const question = useStrings(companyStrings).delete(name);
  const [isAsking, setAsking] = useState(false);
  const team = useTeam().data?.filter(({ status }) => status !== 'deactivated');
  if (team?.length !== 1) return null;
  return (
    <>
      <RowGroup>
        <Row danger icon={IconTrash} label={question.confirmLabel} onPress={() => setAsking(true)} />
      </RowGroup>
      {isAsking && <ConfirmAction {...question} action={deleteCompany} onClose={() => setAsking(false)} />}
    </>
  );
}
