import {
  postponeBackgroundTasks,
  scheduleBackgroundTasks,
  scheduleIdleTasks,
} from './backgroundTasks';

let completedNames;

const scheduleTasks = (...names) =>
  scheduleBackgroundTasks(
    ...names.map(name => () => completedNames.push(name)),
  );

beforeEach(() => {
  jest.useFakeTimers();
  completedNames = [];
});

it('runs one task after each pause, in the order of scheduling', () => {
  scheduleTasks('first', 'second');
  scheduleTasks('third');
  jest.advanceTimersToNextTimer();
  expect(completedNames).toEqual(['first']);
  jest.runAllTimers();
  expect(completedNames).toEqual(['first', 'second', 'third']);
});

it('runs no task while other work continues', () => {
  scheduleTasks('first');
  for (let index = 0; index < 10; index++) {
    jest.advanceTimersByTime(150);
    postponeBackgroundTasks({isBusy: false});
  }
  expect(completedNames).toEqual([]);
  jest.runAllTimers();
  expect(completedNames).toEqual(['first']);
});

it('runs no task while other work is pending, however long it takes', () => {
  postponeBackgroundTasks({isBusy: true});
  scheduleTasks('first');
  jest.runAllTimers();
  expect(completedNames).toEqual([]);
  postponeBackgroundTasks({isBusy: false});
  jest.runAllTimers();
  expect(completedNames).toEqual(['first']);
});

it("cancels only the caller's remaining tasks", () => {
  const cancelTasks = scheduleTasks('first', 'cancelled');
  scheduleTasks('other');
  jest.advanceTimersToNextTimer();
  cancelTasks();
  jest.runAllTimers();
  expect(completedNames).toEqual(['first', 'other']);
});

it('continues after a task throws', () => {
  scheduleBackgroundTasks(() => {
    throw new Error('Expected failure');
  });
  scheduleTasks('next');
  expect(() => jest.advanceTimersToNextTimer()).toThrow('Expected failure');
  jest.runAllTimers();
  expect(completedNames).toEqual(['next']);
});

it('runs an idle task last, and not between the autosaves of typed text', () => {
  scheduleIdleTasks(() => completedNames.push('idle'));
  scheduleTasks('background');
  for (let index = 0; index < 5; index++) {
    jest.advanceTimersByTime(1_000);
    postponeBackgroundTasks({isBusy: false});
  }
  expect(completedNames).toEqual(['background']);
  jest.runAllTimers();
  expect(completedNames).toEqual(['background', 'idle']);
});
