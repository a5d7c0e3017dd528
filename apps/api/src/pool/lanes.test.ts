import { setImmediate as turn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLanes } from './lanes';

test('work for the model takes turns on one worker, and other work passes it', async () => {
  const lanes = createLanes(2);
  const running = new Map();
  const begin = (name, usesModel) =>
    lanes.use(
      usesModel,
      (worker) => new Promise((finish, fail) => running.set(name, { worker, finish, fail })),
    );
  const [first] = [begin('photo', true), begin('next photo', true), begin('logo', false)];
  await turn();
  expect([...running.keys()]).toEqual(['photo', 'logo']);

  running.get('logo').finish();
  await turn();
  expect(lanes.waitingCount()).toBe(1);

  running.get('photo').fail(new Error('damaged'));
  await expect(first).rejects.toThrow('damaged');
  await turn();
  expect(running.get('next photo').worker).toBe(running.get('photo').worker);
  await lanes.close();
});

test('closing refuses the work that is waiting', async () => {
  const lanes = createLanes(1);
  lanes.use(false, () => turn());
  const refused = expect(lanes.use(false, () => turn())).rejects.toThrow('closed');
  await lanes.close();
  await refused;
});
