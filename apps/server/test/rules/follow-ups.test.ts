import { DAY, describeAlert } from '@sales-chat/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { plus } from '../../src/common/time.ts';
import { deleteOldTaps } from '../../src/conversations/repeated-actions.ts';
import { useWorld } from '../support/suite.ts';
import { alertsOf, goTo } from './chasing.ts';
import { at, iso } from './times.ts';

describe('follow-ups', () => {
  const world = useWorld();
  const go = (time) => goTo(world, time);
  let head, ana, client, path;
  beforeEach(async () => {
    world.server.clock.set(at('10:00'));
    head = world.company.head;
    // A receipt would change the row at a moment of its own.
    await world.company.standIn.autoEvents(world.company.messenger, false);
    ana = await world.company.hire('Ana');
    client = await world.company.client('Zoë', { assignee: ana, at: at('10:00') });
    path = `/conversations/${client.id}/follow-up`;
  });

  async function promise(extra = {}) {
    await ana.reply(client.id, 'I’ll check');
    return ana.put(path, { dueAt: iso('11:00'), note: 'Ask about oak', ...extra });
  }

  it('case 39: it outlasts a message and a dismissal, then waits since its time, and is chased', async () => {
    const { followUp } = await promise();
    await go('10:05');
    await client.write('Thanks', { at: at('10:05') });
    const before = await ana.dismiss(client.id);
    const anas = await alertsOf(world, ana);
    await go('10:59:59');
    expect(await ana.row(client.id)).toEqual(before);
    expect(before.followUp).toEqual({
      id: followUp.id,
      dueAt: iso('11:00'),
      note: 'Ask about oak',
      by: ana.userId,
      byName: 'Ana',
    });

    await go('11:00:09');

    expect(await ana.row(client.id)).toEqual({
      ...before,
      state: 'unanswered',
      unansweredSince: iso('11:00'),
      waitingFromSeq: 4,
      waitingFor: 'follow_up',
      dueNote: 'Ask about oak',
      dueFollowUps: [{ seq: 4, note: 'Ask about oak' }],
      followUp: null,
      dismissedBy: null,
      lastSeq: 4,
      version: expect.any(Number),
    });
    expect((await ana.history(client.id)).items[0]).toMatchObject({
      seq: 4,
      kind: 'follow_up',
      direction: 'note',
      text: 'Ask about oak',
      createdAt: iso('11:00'),
    });
    expect([(await ana.inbox()).unansweredCount, await anas()]).toEqual([1, ['follow_up']]);
    await go('11:15:09');
    expect([await anas(), await client.received()]).toEqual([['reminder'], ['I’ll check']]);
  });

  it('case 40: a reply to a due follow-up answers it, is counted, and has no ReplyStat', async () => {
    await promise();
    await go('11:10');

    await ana.reply(client.id, 'We have oak');

    expect(await ana.row(client.id)).toMatchObject({ state: 'answered', waitingFor: null, dueNote: null });
    expect(await world.figuresOf(ana)).toMatchObject({ repliesSent: 2, replyStatCount: 1 });
  });

  it('case 41: the wait runs from the follow-up, and the ReplyStat from the client’s message', async () => {
    await promise();
    await go('11:30');
    await client.write('Any news?', { at: at('11:30') });
    expect(await ana.row(client.id)).toMatchObject({ unansweredSince: iso('11:00'), waitingFor: 'client' });
    await go('11:35');

    await ana.reply(client.id, 'We have oak');

    expect(await world.replyStats(client.id)).toMatchObject([{ seconds: 0 }, { seconds: 300 }]);
  });

  it('case 42: setting one on a waiting client changes nothing of the wait', async () => {
    const before = await ana.row(client.id);

    const row = await ana.put(path, { dueAt: iso('11:00') });

    expect(row).toEqual({ ...before, followUp: row.followUp, version: before.version + 1 });
    const anas = await alertsOf(world, ana);
    await go('10:15');
    expect(await anas()).toEqual(['reminder']);
  });

  it('case 43: a dismissal that was queued before it fell due does not cover it', async () => {
    await ana.put(path, { dueAt: iso('11:00') });
    await go('11:05');

    const row = await ana.dismiss(client.id, { clientId: 'queued', fromSeq: 1, seenSeq: 1 });

    expect(row).toMatchObject({ unansweredSince: iso('11:00'), waitingFor: 'follow_up', dueNote: null });
  });

  it('case 44: the same clientId after Done sets nothing, until it is long forgotten', async () => {
    await promise({ clientId: 'tap' });
    await ana.delete(path);
    const repeat = async () => (await ana.put(path, { dueAt: iso('11:00'), clientId: 'tap' })).followUp;
    const pruneAfter = (days) =>
      deleteOldTaps({ ...world.server.context, now: () => plus(at('10:00'), days * DAY) });

    await pruneAfter(300);
    expect(await repeat()).toBeNull();
    await pruneAfter(400);
    expect(await repeat()).not.toBeNull();
  });

  it('marks setting, replacing and Done, and Done for an older one leaves the present one', async () => {
    const socket = await world.socketOf(head);
    const first = (await promise({ clientId: 'tap' })).followUp;
    const second = (await head.put(path, { dueAt: '2027-01-04T14:00:00+02:00', note: ' Call\n them ' }))
      .followUp;

    expect((await ana.delete(`${path}?followUpId=${first.id}`)).followUp).toEqual(second);
    expect((await ana.delete(path, { followUpId: second.id })).followUp).toBeNull();
    await ana.delete(path);

    const { followUpMarks } = await ana.history(client.id);
    expect(followUpMarks).toMatchObject([
      { action: 'done', byName: 'Ana', dueAt: iso('12:00'), at: iso('10:00'), afterSeq: 2 },
      { action: 'replaced', by: head.userId, note: 'Call them' },
      { action: 'set', clientId: 'tap', note: 'Ask about oak' },
    ]);
    await socket.drain();
    expect(socket.payloads('follow-up:marked').reverse()).toEqual(followUpMarks);
    await go('13:00');
    expect((await ana.row(client.id)).state).toBe('answered');
  });

  it('is due at once, and since it was set, when its time has passed', async () => {
    expect(await promise({ dueAt: iso('08:00') })).toMatchObject({
      followUp: null,
      unansweredSince: iso('10:00'),
    });
  });

  it('can be dismissed and brought back, and that is not counted as a dismissal', async () => {
    await promise();
    await go('11:00');

    expect(await ana.dismiss(client.id)).toMatchObject({ state: 'dismissed', dueNote: null });
    expect((await ana.history(client.id)).dismissals).toHaveLength(1);
    expect((await world.figuresOf(ana)).dismissals).toBe(0);
    expect(await ana.undo(client.id)).toMatchObject({ waitingFor: 'follow_up', dueNote: 'Ask about oak' });
  });

  it('is listed by its filter when set and when due, and stays through a deactivation', async () => {
    await world.company.client('Yan', { assignee: ana });
    await promise();
    const listed = async (person) => (await person.inbox('filter=follow_up')).items.map(({ id }) => id);
    expect([await listed(ana), await listed(head)]).toEqual([[client.id], [client.id]]);

    await head.patch(`/team/${ana.userId}`, { status: 'deactivated' });
    await go('11:00');

    expect(await head.row(client.id)).toMatchObject({ assignedTo: null, waitingFor: 'follow_up' });
    expect(await listed(head)).toEqual([client.id]);
    await head.dismiss(client.id);
    expect(await listed(head)).toEqual([]);
  });

  it('is listed when it is due with no note, while a client’s message waits', async () => {
    await ana.put(path, { dueAt: iso('10:00') });

    expect((await ana.inbox('filter=follow_up')).items).toMatchObject([
      { waitingFor: 'client', dueNote: null, dueFollowUps: [{ seq: 2, note: null }] },
    ]);
  });

  it('is ended by the clientId that set it, which leaves a colleague’s alone', async () => {
    await promise({ clientId: 'first' });
    const { followUp } = await head.put(path, { dueAt: iso('12:00'), clientId: 'second' });

    expect((await ana.delete(`${path}?clientId=first`)).followUp).toEqual(followUp);
    expect((await ana.delete(path, { clientId: 'never arrived' })).followUp).toEqual(followUp);
    expect((await head.delete(`${path}?clientId=second`)).followUp).toBeNull();
  });

  describe('case 62: due between two of the client’s messages', () => {
    const stillDue = { waitingFor: 'follow_up', dueNote: 'Ask about oak', unansweredSince: iso('11:00') };
    beforeEach(async () => {
      await promise();
      await go('10:55');
      await client.write('thanks', { at: at('10:55') });
      await go('11:02');
      await client.write('so much', { at: at('11:02') });
    });

    it('every alert shows the note', async () => {
      const row = await ana.row(client.id);
      const bodies = ['message', 'follow_up', 'waiting', 'reminder', 'overdue', 'window', 'undelivered'].map(
        (reason) => describeAlert(row, reason, 'en').body,
      );

      for (const body of bodies) expect(body).toContain('Follow up: Ask about oak');
      expect(bodies[3]).toBe('Still waiting: so much\nFollow up: Ask about oak');
    });

    it('a dismissal can keep it', async () => {
      expect(await ana.dismiss(client.id, { keepFollowUps: true })).toMatchObject(stillDue);
    });

    it('a reply can keep it, and keeps its ReplyStat when a later one ends it', async () => {
      await ana.reply(client.id, 'You are welcome', { keepFollowUps: true });
      expect(await ana.row(client.id)).toMatchObject(stillDue);

      await ana.reply(client.id, 'We have oak');

      expect(await ana.row(client.id)).toMatchObject({ state: 'answered', dueFollowUps: [] });
      expect(await world.replyStats(client.id)).toMatchObject([{ seconds: 0 }, { seconds: 420 }]);
    });

    it('Done ends it alone, and its alert no longer speaks of it', async () => {
      const row = await ana.dismiss(client.id, { fromSeq: 4, seenSeq: 4 });

      expect(row).toMatchObject({ waitingFor: 'client', unansweredSince: iso('10:55'), dueFollowUps: [] });
      expect(describeAlert(row, 'follow_up', 'en').body).toBe('Waiting for a reply: so much');
    });
  });

  it('Done on a due one leaves "Not delivered" for a client who still waits', async () => {
    await promise({ dueAt: iso('10:00') });
    await client.write('Any news?', { at: at('10:00') });
    await world.company.standIn.script(world.company.messenger, ['permanent']);
    await ana.reply(client.id, 'We have oak');

    const row = await ana.dismiss(client.id, { fromSeq: 3, seenSeq: 3 });

    expect(row).toMatchObject({ waitingFor: 'client', dueFollowUps: [], notDelivered: true });
  });

  it('refuses bad input and other managers, and changes nothing', async () => {
    const ben = await world.company.hire('Ben');
    const before = await promise();
    const refusal = async (person, method, body?) => {
      const { status, body: answer } = await person.call(method, path, body);
      return `${status} ${answer.error.code}`;
    };

    for (const dueAt of ['2028-01-06T10:00:00Z', 'tomorrow', '0000-01-01T00:00:00Z', undefined])
      expect(await refusal(ana, 'PUT', { dueAt })).toBe('400 invalid_due_time');
    expect(await refusal(ana, 'PUT', { dueAt: iso('12:00'), note: 'x'.repeat(201) })).toBe(
      '400 note_too_long',
    );
    expect(await refusal(ben, 'PUT', { dueAt: iso('12:00') })).toBe('403 forbidden');
    expect(await refusal(ben, 'DELETE')).toBe('403 forbidden');
    expect(await ana.row(client.id)).toEqual(before);
  });
});
