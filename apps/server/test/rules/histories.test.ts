import { dismissalCoverage, inShownOrder, MINUTE, REPLY_WINDOW_MS, SECOND } from '@sales-chat/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DATABASES, useWorld } from '../support/suite.ts';
import { goTo, NINE_TO_SEVEN } from './chasing.ts';
import { History, Team } from './histories-model.ts';
import { at } from './times.ts';

const pick = fc.nat(1000);
const steps = (weight, types, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constantFrom(...types), pick, ...fields }),
});
const settingsChange = fc.record({
  timeZone: fc.constantFrom('UTC', 'America/Santiago'),
  hours: fc.constantFrom(null, null, NINE_TO_SEVEN),
  remindAfterMinutes: fc.constantFrom(null, 5, 15),
  escalateAfterMinutes: fc.constantFrom(null, 20, 60),
  newClients: fc.constantFrom('head', 'rotate'),
});
const step = fc.oneof(
  steps(5, ['write'], { secondsLate: fc.oneof(fc.constant(0), fc.nat(900)) }),
  steps(4, ['reply'], { behind: fc.nat(3), keep: fc.boolean(), refused: fc.nat(4).map((n) => n === 0) }),
  steps(3, ['dismiss'], { behind: fc.nat(2), keep: fc.boolean(), from: fc.option(pick, { freq: 2 }) }),
  steps(3, ['fail']),
  steps(2, ['undo']),
  steps(3, ['deliver', 'retry', 'duplicate', 'assign', 'echo']),
  steps(5, ['pass'], { minutes: fc.constantFrom(4, 12, 16, 50, 70, 400, 1300) }),
  steps(3, ['follow up', 'follow up', 'done'], { minutes: fc.constantFrom(-5, 10, 60) }),
  steps(1, ['settings'], { change: settingsChange }),
  steps(3, ['away', 'share out', 'share out', 'unassign', 'erase']),
);

describe.each(DATABASES)('random histories on %s', (kind) => {
  const world = useWorld(kind);

  /** The steps that fired for each conversation. One commit may announce its step to several rooms. */
  function recordSteps() {
    const fired = new Map<string, string[]>();
    const { context } = world.server;
    const { publish } = context;
    context.publish = (notices) => {
      const raised = notices.filter(({ event }) => event === 'alert:raised').map(({ payload }) => payload);
      for (const [id, reason] of new Map(
        raised.map(({ conversationId, reason }) => [conversationId, reason]),
      )) {
        if (/reminder|overdue|window|follow_up/.test(reason))
          fired.set(id, [...(fired.get(id) ?? []), reason]);
      }
      publish(notices);
    };
    return fired;
  }

  it('keeps rows equal to the rules, fires each step once, and loses no message or follow-up', async () => {
    const { head, standIn, messenger } = world.company;
    const managers = [await world.company.hire('Ana'), await world.company.hire('Ben')];
    const team = new Team(managers.map(({ userId }) => userId));
    const fired = recordSteps();
    await standIn.autoEvents(messenger, false);
    let settings = (await head.get('/me')).company;
    let now = at('10:00').getTime();
    let runs = 0;

    function receive(history: History, createdAt, id) {
      history.receive(createdAt, id);
      if (settings.newClients === 'rotate') history.assign(history.assignedTo ?? team.deal(), now);
    }

    /** True if the client is gone. */
    async function play(client, history: History, action) {
      const chosen = (list) => list[action.pick % list.length];
      const path = `/conversations/${client.id}`;
      const seenSeq = Math.max(0, history.lastSeq - action.behind);
      const keepFollowUps = action.keep;
      const accepted = chosen(history.replies.filter(({ externalId }) => externalId));
      const windowIsOpen = now - history.lastInboundAt < REPLY_WINDOW_MS;

      if (action.type === 'write') {
        const stamp = { at: now - action.secondsLate * SECOND, id: `${runs}-${history.lastSeq + 1}` };
        await client.write(`Text ${stamp.id}`, stamp);
        receive(history, stamp.at, stamp.id);
      } else if (action.type === 'duplicate') {
        await client.write('Again', { at: now, id: chosen(history.messages.filter(({ id }) => id)).id });
      } else if (action.type === 'echo') {
        await client.send(client.bodies.echo(`Echo ${++history.lastSeq}`, { at: now }));
      } else if (action.type === 'assign' || action.type === 'unassign') {
        const assignee = action.type === 'assign' ? chosen([head, ...managers]) : null;
        await head.assign(client.id, assignee);
        history.assign(assignee?.userId ?? null, now);
      } else if (action.type === 'reply' && windowIsOpen) {
        if (action.refused) await standIn.script(messenger, ['permanent']);
        const message = await head.reply(client.id, `Reply ${++history.lastSeq}`, { seenSeq, keepFollowUps });
        const reply = { message, seenSeq, keepFollowUps, status: 'failed' };
        history.replies.push(reply);
        if (!action.refused) history.accept(reply, message, now);
      } else if (action.type === 'retry' && windowIsOpen) {
        const failed = chosen(history.replies.filter(({ status }) => status === 'failed'));
        if (failed) history.accept(failed, await head.retry(failed.message), now);
      } else if (action.type === 'fail' && accepted) {
        await client.send(client.bodies.status(accepted.externalId, 'failed'));
        if (accepted.status === 'sent') [accepted.status, accepted.answer.stands] = ['failed', false];
      } else if (action.type === 'deliver' && accepted) {
        await client.send(client.bodies.status(accepted.externalId, 'delivered'));
        [accepted.status, accepted.answer.stands] = ['delivered', true];
      } else if (action.type === 'dismiss') {
        const tap = {
          seenSeq,
          keepFollowUps,
          fromSeq: action.from === null ? null : action.from % (history.lastSeq + 1),
        };
        const coveredSeqs = dismissalCoverage(history.verdict.uncovered, tap);
        const { dismissalId: id } = await head.dismiss(client.id, tap);
        const dismissal = {
          kind: 'dismissal',
          id,
          by: head.userId,
          at: now,
          coveredSeqs,
          clock: history.clock,
        };
        if (coveredSeqs.length > 0) history.answers.push({ ...dismissal, stands: true });
      } else if (action.type === 'undo') {
        const latest = history.standing.at(-1);
        const { status } = await head.call('DELETE', `${path}/dismiss`);
        expect(status).toBe(latest?.kind === 'dismissal' ? 200 : 409);
        if (status === 200) history.undo(latest);
      } else if (action.type === 'pass') {
        now += action.minutes * MINUTE;
      } else if (action.type === 'follow up') {
        const [dueAt, note] = [now + action.minutes * MINUTE, `Note ${history.followUps.length}`];
        await head.put(`${path}/follow-up`, { dueAt: new Date(dueAt), note });
        history.setFollowUp({ dueAt: Math.max(dueAt, now), note });
      } else if (action.type === 'done') {
        await head.delete(`${path}/follow-up`);
        history.setFollowUp(null);
      } else if (action.type === 'settings') {
        ({ company: settings } = await head.patch('/company', action.change));
      } else if (action.type === 'away') {
        const manager = chosen(managers);
        if (!team.away.delete(manager.userId)) team.away.add(manager.userId);
        await manager.patch('/me', { away: team.away.has(manager.userId) });
      } else if (action.type === 'share out') {
        const from = history.assignedTo;
        const { status } = await head.call('POST', '/conversations/share-out', { from });
        expect(status).toBe(team.takers(from).length > 0 ? 200 : 409);
        if (status === 200 && history.waits) history.assign(team.deal(from), now);
      } else if (action.type === 'erase') {
        const { status } = await head.call('DELETE', path);
        expect(status).toBe(history.waits ? 409 : 200);
        return !history.waits;
      }
    }

    async function expectAgreement(client, history: History) {
      await goTo(world, now);
      history.catchUp(settings, now);
      const { answerState, replyStats } = history.verdict;
      const iso = (time) => time && new Date(time).toISOString();
      const { items, unansweredCount } = await head.inbox();
      expect(items).toMatchObject([
        {
          ...answerState,
          unansweredSince: iso(answerState.unansweredSince),
          answeredAt: iso(answerState.answeredAt),
          dueNote: answerState.dueFollowUps.at(-1)?.note ?? null,
          lastSeq: history.lastSeq,
          lastInboundAt: iso(history.lastInboundAt),
          assignedTo: history.assignedTo,
          assigneeAway: team.away.has(history.assignedTo),
          overdue: history.clock?.overdue ?? false,
          followUp: history.followUp && { note: history.followUp.note },
        },
      ]);
      expect(unansweredCount).toBe(Number(history.waits));
      expect(await world.replyStats(client.id)).toEqual(
        replyStats.map(({ replyId, managerId, seconds }) => ({ messageId: replyId, managerId, seconds })),
      );
      const stored = world.server.db.selectFrom('conversations').where('id', '=', client.id);
      expect(await stored.select(['clock_started_at', 'due_at']).executeTakeFirst()).toEqual({
        clock_started_at: history.clock && new Date(history.clock.startedAt),
        due_at: history.dueAt(settings, now),
      });
      expect(fired.get(client.id) ?? []).toEqual(history.steps);
    }

    async function expectNothingLost(client, history: History) {
      const [row, { items, followUpMarks }] = [await head.row(client.id), await head.history(client.id)];
      const entries = items.filter(({ direction }) => direction === 'note');
      const shown = items.filter(({ direction, status }) => direction !== 'note' && status !== 'failed');
      const withFate = (wanted) =>
        history.followUps.filter(({ fate }) => fate === wanted).map(({ note }) => note);
      expect(items.filter(({ direction }) => direction !== 'out')).toHaveLength(history.messages.length);
      expect(row.lastPreview).toBe(inShownOrder(shown).at(-1).text);
      expect(entries.map(({ text }) => text).reverse()).toEqual(withFate('due'));
      expect(followUpMarks.filter(({ action }) => action !== 'set')).toHaveLength(withFate('ended').length);
    }

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 36, size: 'max' }),
      async (actions) => {
        await goTo(world, now);
        const history = new History();
        const client = await world.company.client(`Client ${++runs}`, { at: now, id: `${runs}-1` });
        receive(history, now, `${runs}-1`);
        history.catchUp(settings, now);

        for (const action of actions) {
          await goTo(world, (now += 7 * SECOND));
          history.catchUp(settings, now);
          if (await play(client, history, action)) return void expect((await head.inbox()).items).toEqual([]);
          await expectAgreement(client, history);
        }
        await expectNothingLost(client, history);

        // Each run has the company's Inbox and rotation to itself.
        await head.dismiss(client.id);
        await head.delete(`/conversations/${client.id}`);
      },
    );
    await fc.assert(property, {
      seed: Number(process.env.PROPERTY_SEED ?? 20270104),
      numRuns: Number(process.env.PROPERTY_RUNS ?? 20),
      endOnFailure: true,
    });
  });
});
