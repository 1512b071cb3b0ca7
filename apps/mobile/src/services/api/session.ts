import type { CodeRequested, Language, Me, ProfileChange, SignedIn } from '@sales-chat/core';
import { request } from './client';

export const sessionApi = {
  requestCode: (email: string, language: Language): Promise<CodeRequested> =>
    request('POST', '/auth/code/request', { body: { email, language }, token: null }),
  verifyCode: (email: string, code: string, language: Language): Promise<SignedIn> =>
    request('POST', '/auth/code/verify', { body: { email, code, language }, token: null }),
  signOut: (token: string): Promise<unknown> => request('POST', '/auth/sign-out', { token }),
  getMe: (token?: string): Promise<Me> => request('GET', '/me', { token }),
  updateMe: (change: ProfileChange): Promise<Me> => request('PATCH', '/me', { body: change }),
  createCompany: (name: string): Promise<Me> => request('POST', '/companies', { body: { name } }),
};
