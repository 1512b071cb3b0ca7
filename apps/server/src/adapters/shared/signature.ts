import { createHmac, timingSafeEqual } from 'node:crypto';

/** The value of the X-Hub-Signature-256 header. */
export function signWebhook(rawBody: Buffer | string, secret: string): string {
  return `sha256=${createHmac('sha256', secret).update(rawBody).digest('hex')}`;
}

export function hasValidSignature(rawBody: Buffer, header: string | undefined, secret: string): boolean {
  if (!header || !secret) return false;
  const given = Buffer.from(header.trim().toLowerCase());
  const expected = Buffer.from(signWebhook(rawBody, secret));
  return given.length === expected.length && timingSafeEqual(given, expected);
}
