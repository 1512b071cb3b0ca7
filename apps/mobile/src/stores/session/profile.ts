import {
  FIRST_DATA_EPOCH,
  LANGUAGES,
  timeZoneNamed,
  type ChannelType,
  type Company,
  type CompanyChange,
  type Me,
  type Membership,
  type ProfileChange,
  type Role,
  type TimeZonePlace,
} from '@sales-chat/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import * as z from 'zod/mini';
import { getStrings, problemCode } from '@/i18n';
import { onboardingStrings } from '@/i18n/strings/onboarding';
import { request } from '@/services/api/client';
import { defineRecordStore, SOLE_RECORD } from '@/services/storage/recordStore';
import type { Feature } from '@/stores/shared/feature';
import { showToast } from '@/stores/shared/toast';
import { bestEffort } from '@/utils/errors';
import { revokeSignedOutTokens } from './credentials';
import { useSession } from './session';

/** One of the API's enums. Any text passes, as a newer server has values that this app lacks. */
function openEnum<T extends string>(): z.ZodMiniType<T> {
  return z.custom<T>((value) => typeof value === 'string');
}

/** Part of the sign-in, and not a cache: without it the app could not open offline after an upgrade. */
export const storedProfile = defineRecordStore<Me>(
  'me',
  z.looseObject({
    user: z.looseObject({
      userId: z.string(),
      email: z.string(),
      displayName: z.string(),
      role: z.nullable(openEnum<Role>()),
      notificationsOn: z.boolean(),
      away: z._default(z.boolean(), false),
      language: z.catch(z.enum(LANGUAGES), 'en'),
    }),
    company: z.nullable(
      z.looseObject({
        id: z.string(),
        name: z.string(),
        createdAt: z.string(),
        timeZone: z._default(z.string(), 'UTC'),
        hours: z._default(
          z.nullable(z.record(z.string(), z.array(z.object({ from: z.string(), to: z.string() })))),
          null,
        ),
        closedDates: z._default(z.array(z.string()), []),
        remindAfterMinutes: z._default(z.nullable(z.int()), 15),
        escalateAfterMinutes: z._default(z.nullable(z.int()), 60),
        newClients: z._default(openEnum<Company['newClients']>(), 'head'),
      }),
    ),
    membership: z._default(
      z.nullable(z.object({ status: openEnum<Membership['status']>(), companyName: z.string() })),
      null,
    ),
    server: z.looseObject({
      pushRelay: z.boolean(),
      standInPath: z.nullable(z.string()),
      channelTypes: z.array(openEnum<ChannelType>()),
      standInTypes: z._default(z.array(openEnum<ChannelType>()), []),
      dataEpoch: z._default(z.string(), FIRST_DATA_EPOCH),
    }),
  }),
);

/** Takes the answer of any call that returns `Me`. */
function setMe(me: Me): void {
  const current = useSession.getState().me;
  if (current?.user.userId !== me.user.userId || JSON.stringify(current) === JSON.stringify(me)) return;
  useSession.setState({ me });
  void bestEffort(storedProfile.write(me.user.userId, SOLE_RECORD, me));
}

async function refreshMe(): Promise<void> {
  const before = useSession.getState().me;
  const me = await request<Me>('GET', '/me');
  // A change that came meanwhile is newer than this answer.
  if (useSession.getState().me === before) setMe(me);
  if (me.membership?.status === 'invited') await acceptInvitation();
}

/** As signing in does, so that someone invited afterwards need not sign in again. */
async function acceptInvitation(): Promise<void> {
  const me = await request<Me>('POST', '/me/join');
  setMe(me);
  if (me.company)
    showToast({ title: getStrings(onboardingStrings).joined(me.company.name), tone: 'success' });
}

export async function saveProfile(change: ProfileChange): Promise<void> {
  setMe(await request('PATCH', '/me', { body: change }));
}

export async function createCompany(name: string, timeZone = phoneTimeZone()): Promise<void> {
  try {
    setMe(await request('POST', '/companies', { body: { name, timeZone } }));
  } catch (error) {
    if (problemCode(error) === 'invitation_waiting') return acceptInvitation();
    // A phone can know a zone that is newer than the server's list.
    if (problemCode(error) === 'invalid_time_zone' && timeZone !== 'UTC') return createCompany(name, 'UTC');
    throw error;
  }
}

export async function saveCompany(change: CompanyChange): Promise<void> {
  setMe(await request('PATCH', '/company', { body: change }));
}

export async function deleteCompany(): Promise<void> {
  setMe(await request('DELETE', '/company'));
}

export function useTimeZones(): UseQueryResult<TimeZonePlace[]> {
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: async () => (await request<{ places: TimeZonePlace[] }>('GET', '/time-zones')).places,
  });
}

/** UTC if the phone has no zone, or only an offset. */
export function phoneTimeZone(): string {
  return timeZoneNamed(getCalendars()[0].timeZone ?? '') ?? 'UTC';
}

export const profileFeature: Feature = {
  events: {
    'me:updated': (change) => {
      const { me } = useSession.getState();
      if (me) setMe({ ...me, ...change, membership: change.company ? null : me.membership });
      if (!change.company) void bestEffort(refreshMe());
    },
  },
  onResync: () => void bestEffort(revokeSignedOutTokens(), refreshMe()),
};
