import type { Company } from '../../apps/server/test/support/company.ts';
import { webhooksFrom } from '../../apps/server/test/support/webhook-bodies.ts';
import { minutesAgo } from './chat.ts';

/** "Client 1" to "Client <count>" each write once, a minute apart and in that order. */
export async function crowdWrites({ deliver, messenger }: Company, count: number) {
  for (let first = 1; first <= count; first += 20) {
    const numbers = Array.from({ length: Math.min(20, count - first + 1) }, (_, index) => first + index);
    await Promise.all(
      numbers.map((number) =>
        deliver(
          messenger,
          webhooksFrom(messenger, `Client ${number}`).text('Hello', { at: minutesAgo(count + 1 - number) }),
        ),
      ),
    );
  }
}
