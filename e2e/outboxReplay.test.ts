import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { ApiClient } from '@data/api/ApiClient';
import { ApiError } from '@data/api/ApiError';
import { AttendanceOutbox } from '@data/outbox/AttendanceOutbox';
import { DeviceStorage } from '@data/storage/DeviceStorage';
import { FakeKeyValueStorage } from '@dev/FakeKeyValueStorage';
import { createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { getNextAttendanceState } from '@domain/activities/attendance';
import type { AttendanceEntry } from '@stickside/contract';

const server = setUpTestServer();

const actionArbitrary = fc.record({
  name: fc.constantFrom(
    'tapAnswer',
    'tapAnswer',
    'tapAnswer',
    'restartApp',
    'deliverResponse',
    'dropResponse',
    'timeOutRequest',
    'deliverDelayedRequest',
    'toggleNetwork',
  ),
  memberIndex: fc.nat(2),
});

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** A coach's phone with the real outbox and server, and a simulated network. */
async function createSimulation() {
  const team = await createClubTeam(server);
  const training = await createTraining(team);
  const coach = await createTeamMember(team, 'coach', { name: 'C' });
  for (const name of ['A', 'B']) await createTeamMember(team, 'player', { name });
  const item = { itemType: training.type, itemId: training.id };
  const readEntries = async () =>
    (await server.request('getAttendance', { as: coach, query: item })).body.items;
  const expectedEntries: AttendanceEntry[] = await readEntries();

  let isOnline = true;
  let pendingRequest:
    { send: () => Promise<unknown>; resolve: (body: never) => void; fail: () => void } | undefined;
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const api: Pick<ApiClient, 'request'> = {
    request: (name, input) =>
      new Promise((resolve, reject) => {
        const fail = () =>
          reject(new ApiError('networkFailure', `Simulated network failure of "${name}"`));
        const send = async () => (await server.request(name, { ...input, as: coach })).body;
        if (isOnline) pendingRequest = { send, resolve, fail };
        else fail();
      }),
  };
  function takePendingRequest() {
    const request = pendingRequest;
    pendingRequest = undefined;
    return request;
  }

  const keyValueStorage = new FakeKeyValueStorage();
  const launchOutbox = async () =>
    new AttendanceOutbox({
      storage: await DeviceStorage.open(keyValueStorage),
      api,
      clock: server.clock,
      getMemberId: () => coach.id,
    });
  let outbox = await launchOutbox();

  const actions = {
    tapAnswer(memberIndex: number) {
      const entry = expectedEntries[memberIndex] as AttendanceEntry;
      const previousState = entry.state;
      entry.state = getNextAttendanceState(previousState);
      outbox.enqueueAnswer({
        ...entry,
        ...item,
        previousState,
        expectedStartsAt: training.startsAt.toISOString(),
      });
    },
    async restartApp() {
      outbox.stop();
      actions.timeOutRequest();
      outbox = await launchOutbox();
    },
    async deliverResponse() {
      const request = takePendingRequest();
      request?.resolve((await request.send()) as never);
    },
    async dropResponse() {
      const request = takePendingRequest();
      await request?.send();
      request?.fail();
    },
    timeOutRequest() {
      const request = takePendingRequest();
      if (request) delayedRequests.push(request.send);
      request?.fail();
    },
    deliverDelayedRequest: () => delayedRequests.pop()?.(),
    toggleNetwork: () => (isOnline = !isOnline),
  };

  async function runAction(name: keyof typeof actions, memberIndex = 0) {
    await actions[name](memberIndex);
    await flushPromises();
    void outbox.replay();
    await flushPromises();
  }

  async function drainNetwork() {
    isOnline = true;
    while (outbox.getPendingAnswers().length > 0) await runAction('deliverResponse');
    while (delayedRequests.length > 0) await runAction('deliverDelayedRequest');
    outbox.stop();
  }

  return { runAction, drainNetwork, readEntries, expectedEntries };
}

it("stores each member's last answer for any sequence of network failures and restarts", async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 5, maxLength: 40, size: 'max' }),
    async actions => {
      const simulation = await createSimulation();

      for (const { name, memberIndex } of actions) await simulation.runAction(name, memberIndex);
      await simulation.drainNetwork();

      expect(await simulation.readEntries()).toEqual(simulation.expectedEntries);
    },
  );

  await fc.assert(property, { seed: 20270311, numRuns: 60 });
});
