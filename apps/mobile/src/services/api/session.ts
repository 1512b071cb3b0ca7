import type {
  CodeRequested,
  CompanyChange,
  ErasureList,
  Language,
  Me,
  NewCompany,
  ProfileChange,
  SignedIn,
  TimeZonePlace,
} from '@sales-chat/core';
import { request } from './client';

export const sessionApi = {
  requestCode: (email: string, language: Language): Promise<CodeRequested> =>
    request('POST', '/auth/code/request', { body: { email, language }, token: null }),
  verifyCode: (email: string, code: string, language: Language): Promise<SignedIn> =>
    request('POST', '/auth/code/verify', { body: { email, code, language }, token: null }),
  signOut: (token: string, server: string): Promise<unknown> =>
    request('POST', '/auth/sign-out', { token, server }),
  getMe: (token?: string): Promise<Me> => request('GET', '/me', { token }),
  updateMe: (change: ProfileChange): Promise<Me> => request('PATCH', '/me', { body: change }),
  join: (): Promise<Me> => request('POST', '/me/join'),
  createCompany: (company: NewCompany): Promise<Me> => request('POST', '/companies', { body: company }),
  updateCompany: (change: CompanyChange): Promise<Me> => request('PATCH', '/company', { body: change }),
  deleteCompany: (): Promise<Me> => request('DELETE', '/company'),
  listErasures: (): Promise<ErasureList> => request('GET', '/erasures'),
  listTimeZones: (): Promise<{ places: TimeZonePlace[] }> => request('GET', '/time-zones'),
};
