import { dismissalCoverage, inShownOrder, judge } from '@sales-chat/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DATABASES, useWorld } from '../support/suite.ts';
import { at } from './times.ts';

const pick = fc.nat(1000);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ type: fc.constant('write'), secondsLate: fc.oneof(fc.constant(0), fc.nat(900)) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('reply'),
      behind: fc.nat(3),
      refused: fc.nat(4).map((n) => n === 0),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('dismiss'), behind: fc.nat(2), from: fc.option(pick) }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('fail'), pick }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('deliver', 'retry', 'undo'), pick }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('duplicate', 'assign', 'echo'), pick }) },
);

/** What happened, kept whole. The server sees only the end of it, and must agree with the rules on all of it. */
class History {
  lastSeq = 1;
  messages = [];
  replies = [];
  answers = [];

  get standing() {
    return this.answers.filter((answer) => answer.stands);
  }

  get verdict() {
    return judge(this.messages, this.standing);
  }

  accept(reply, message, now) {
    Object.assign(reply, { externalId: message.externalId, status: 'sent' });
    reply.answer = {
      kind: 'reply',
      id: message.id,
      by: message.sentBy,
      at: now,
      seenSeq: reply.seenSeq,
      stands: true,
    };
    this.answers.push(reply.answer);
  }
}

describe.each(DATABASES)('random histories on %s', (kind) => {
  const world = useWorld(kind);

  it('keeps the stored row, the stats and the count equal to the rules, with no message lost', async () => {
    const { head, standIn, messenger } = world.company;
    const team = [null, head, await world.company.hire('Ana')];
    await standIn.autoEvents(messenger, false);
    let now = at('10:00').getTime();
    let runs = 0;
    let waitingBefore = 0;

    async function play(client, history: History, action) {
      const chosen = (list) => list[action.pick % list.length];
      const seenSeq = Math.max(0, history.lastSeq - action.behind);
      const accepted = chosen(history.replies.filter(({ externalId }) => externalId));

      if (action.type === 'write') {
        const message = {
          seq: ++history.lastSeq,
          createdAt: now - action.secondsLate * 1000,
          id: `${runs}-${history.lastSeq}`,
        };
        await client.write(`Text ${message.seq}`, { at: message.createdAt, id: message.id });
        history.messages.push(message);
      } else if (action.type === 'duplicate') {
        await client.write('Again', { at: now, id: chosen(history.messages).id });
      } else if (action.type === 'echo') {
        await client.send(client.bodies.echo(`Echo ${++history.lastSeq}`, { at: now }));
      } else if (action.type === 'assign') {
        await head.assign(client.id, chosen(team));
      } else if (action.type === 'reply') {
        if (action.refused) await standIn.script(messenger, ['permanent']);
        const message = await head.reply(client.id, `Reply ${++history.lastSeq}`, { seenSeq });
        const reply = { message, seenSeq, status: 'failed' };
        history.replies.push(reply);
        if (!action.refused) history.accept(reply, message, now);
      } else if (action.type === 'retry') {
        const failed = chosen(history.replies.filter(({ status }) => status === 'failed'));
        if (failed) history.accept(failed, await head.retry(failed.message), now);
      } else if (action.type === 'fail' && accepted) {
        await client.send(client.bodies.status(accepted.externalId, 'failed'));
        if (accepted.status === 'sent') [accepted.status, accepted.answer.stands] = ['failed', false];
      } else if (action.type === 'deliver' && accepted) {
        await client.send(client.bodies.status(accepted.externalId, 'delivered'));
        [accepted.status, accepted.answer.stands] = ['delivered', true];
      } else if (action.type === 'dismiss') {
        const tap = { seenSeq, fromSeq: action.from === null ? null : action.from % (history.lastSeq + 1) };
        const coveredSeqs = dismissalCoverage(history.verdict.uncovered, tap);
        const { dismissalId: id } = await head.dismiss(client.id, tap);
        if (coveredSeqs.length > 0)
          history.answers.push({
            kind: 'dismissal',
            id,
            by: head.userId,
            at: now,
            coveredSeqs,
            stands: true,
          });
      } else if (action.type === 'undo') {
        const latest = history.standing.at(-1);
        const { status } = await head.call('DELETE', `/conversations/${client.id}/dismiss`);
        expect(status).toBe(latest?.kind === 'dismissal' ? 200 : 409);
        if (status === 200) latest.stands = false;
      }
    }

    async function expectAgreement(client, history: History) {
      const { answerState, replyStats } = history.verdict;
      const iso = (time) => time && new Date(time).toISOString();
      expect(await head.row(client.id)).toMatchObject({
        ...answerState,
        unansweredSince: iso(answerState.unansweredSince),
        answeredAt: iso(answerState.answeredAt),
        lastSeq: history.lastSeq,
      });
      expect(await world.replyStats(client.id)).toEqual(
        replyStats.map(({ replyId, managerId, seconds }) => ({ messageId: replyId, managerId, seconds })),
      );
    }

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 30, size: 'max' }),
      async (actions) => {
        world.server.clock.set(now);
        const history = new History();
        history.messages.push({ seq: 1, createdAt: now, id: `${++runs}-1` });
        const client = await world.company.client(`Client ${runs}`, { at: now, id: `${runs}-1` });

        for (const action of actions) {
          world.server.clock.set((now += 7000));
          await play(client, history, action);
          await expectAgreement(client, history);
        }

        const [row, { items }] = [await head.row(client.id), await head.history(client.id)];
        expect(items.filter(({ direction }) => direction === 'in')).toHaveLength(history.messages.length);
        expect(row.lastPreview).toBe(inShownOrder(items.filter(({ status }) => status !== 'failed')).at(-1).text);
        waitingBefore += row.state === 'unanswered' ? 1 : 0;
        expect((await head.inbox()).unansweredCount).toBe(waitingBefore);
      },
    );
    await fc.assert(property, {
      seed: 20270104,
      numRuns: Number(process.env.PROPERTY_RUNS ?? 25),
      endOnFailure: true,
    });
  });
});
