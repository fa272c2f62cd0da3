import { createLockFixture, PIN } from '../../test/fixtures/lockFixture';
import { LifecycleState } from '../types/services/system';
import { Settings } from '../types/settings';
import { createStore } from './createStore';
import { savePin } from './lockCredentialThunks';
import { selectIsCovered, selectIsLocked } from './lockSelectors';
import { startSession } from './lockSlice';
import { handleLifecycleState, lockNow } from './lockThunks';

async function createUnlockedStore(settings: Partial<Settings> = {}) {
  const app = await createLockFixture(settings);
  const store = await createStore(app);
  store.dispatch(startSession());
  return {
    ...app,
    store,
    isLocked: () => selectIsLocked(store.getState()),
    isCovered: () => selectIsCovered(store.getState()),
    emitState: (state: LifecycleState, systemUiAllowanceMs = 0) =>
      store.dispatch(handleLifecycleState(state, systemUiAllowanceMs)),
  };
}

test.each([
  { autoLockSeconds: 60, allowanceMs: 0, elapsedMs: 59_999, expected: false },
  { autoLockSeconds: 60, allowanceMs: 0, elapsedMs: 60_000, expected: true },
  { autoLockSeconds: 60, allowanceMs: 0, elapsedMs: -1, expected: true },
  { autoLockSeconds: 300, allowanceMs: 60_000, elapsedMs: 299_999, expected: false },
  { autoLockSeconds: 300, allowanceMs: 60_000, elapsedMs: 300_000, expected: true },
  { autoLockSeconds: 0, allowanceMs: 60_000, elapsedMs: 59_999, expected: false },
  { autoLockSeconds: 0, allowanceMs: 60_000, elapsedMs: 60_000, expected: true },
] as const)(
  'isLocked is $expected after $elapsedMs ms with autoLockSeconds $autoLockSeconds and an allowance of $allowanceMs ms',
  async ({ autoLockSeconds, allowanceMs, elapsedMs, expected }) => {
    const { clock, emitState, isLocked } = await createUnlockedStore({ autoLockSeconds });

    emitState('background', allowanceMs);
    clock.advanceTime(elapsedMs);
    emitState('active');

    expect(isLocked()).toBe(expected);
  },
);

test('locks on entering the background when autoLockSeconds is 0', async () => {
  const { emitState, isLocked } = await createUnlockedStore({ autoLockSeconds: 0 });

  emitState('background');

  expect(isLocked()).toBe(true);
});

test('covers without locking while the app is inactive', async () => {
  const { emitState, isCovered, isLocked } = await createUnlockedStore({ autoLockSeconds: 0 });

  emitState('inactive');

  expect([isCovered(), isLocked()]).toEqual([true, false]);
});

test('does not restart the timeout on a repeated background event', async () => {
  const { clock, emitState, isLocked } = await createUnlockedStore();

  emitState('background');
  clock.advanceTime(40_000);
  emitState('background');
  clock.advanceTime(40_000);
  emitState('active');

  expect(isLocked()).toBe(true);
});

test('passes through no state that is uncovered and unlocked after the timeout', async () => {
  const { clock, emitState, isCovered, isLocked, store } = await createUnlockedStore();
  emitState('background');
  clock.advanceTime(60_000);
  const isHiddenValues = new Set<boolean>();
  store.subscribe(() => isHiddenValues.add(isCovered() || isLocked()));

  emitState('active');

  expect([...isHiddenValues]).toEqual([true]);
});

test('neither covers nor locks when the lock was skipped', async () => {
  const { emitState, isCovered, isLocked } = await createUnlockedStore({
    lockStatus: 'skipped',
    autoLockSeconds: 0,
  });

  emitState('background');

  expect([isCovered(), isLocked()]).toEqual([false, false]);
});

test('stays locked when a PIN change completes after the lock', async () => {
  const { isLocked, store } = await createUnlockedStore();

  const result = store.dispatch(savePin(PIN));
  store.dispatch(lockNow());
  await result;

  expect(isLocked()).toBe(true);
});

test.each([
  { jobName: 'recording', isAborted: true },
  { jobName: 'report', isAborted: false },
])('locking leaves the $jobName job with aborted $isAborted', async ({ jobName, isAborted }) => {
  const { jobRunner, store } = await createUnlockedStore();
  const signal = jobRunner.runJob(jobName, async jobSignal => jobSignal);

  store.dispatch(lockNow());

  expect((await signal).aborted).toBe(isAborted);
});
