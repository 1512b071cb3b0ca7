import type { CompanyChange } from '@sales-chat/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { problemCode } from '@/i18n';
import { sessionApi } from '@/services/api/session';
import { phoneTimeZone } from '@/services/device/timeZone';
import { acceptInvitation, setMe } from './profile';

export async function createCompany(name: string, timeZone = phoneTimeZone()): Promise<void> {
  try {
    setMe(await sessionApi.createCompany({ name, timeZone }));
  } catch (error) {
    if (problemCode(error) === 'invitation_waiting') return acceptInvitation();
    // A phone can know a zone that is newer than the server's list.
    if (problemCode(error) === 'invalid_time_zone' && timeZone !== 'UTC') return createCompany(name, 'UTC');
    throw error;
  }
}

export async function saveCompany(change: CompanyChange): Promise<void> {
  setMe(await sessionApi.updateCompany(change));
}

export async function deleteCompany(): Promise<void> {
  setMe(await sessionApi.deleteCompany());
}

export function useTimeZones(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: async () => (await sessionApi.listTimeZones()).items,
  });
}
