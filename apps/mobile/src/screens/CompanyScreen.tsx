import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function CompanyScreen(): ReactElement {
  return <Screen />;
}
