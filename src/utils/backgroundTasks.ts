/** Work that prepares what the user may need next. One task runs at a time, each after a pause in other work. */
type Task = () => unknown;

interface TaskQueue {
  pauseMs: number;
  tasks: Set<Task>;
}

const backgroundQueue: TaskQueue = {pauseMs: 200, tasks: new Set()};
/** Its pause is longer than the interval at which typing saves its text. */
const idleQueue: TaskQueue = {pauseMs: 1_500, tasks: new Set()};

let timeout: ReturnType<typeof setTimeout> | undefined;
let isSuspended = false;

function restartPause() {
  clearTimeout(timeout);
  const {pauseMs, tasks} =
    backgroundQueue.tasks.size > 0 ? backgroundQueue : idleQueue;
  const [task] = tasks;
  if (task && !isSuspended) {
    timeout = setTimeout(() => {
      tasks.delete(task);
      restartPause();
      task();
    }, pauseMs);
  }
}

/** Starts the pause before the next task again. With `isBusy`, no task runs before the next call. */
export function postponeBackgroundTasks({isBusy}: {isBusy: boolean}): void {
  isSuspended = isBusy;
  restartPause();
}

function enqueueTasks(queue: TaskQueue, tasks: Task[]): () => void {
  tasks.forEach(task => queue.tasks.add(task));
  restartPause();
  return () => {
    tasks.forEach(task => queue.tasks.delete(task));
    restartPause();
  };
}

/** Runs `tasks` after those that were scheduled earlier. Returns a function that cancels the remaining ones. */
export const scheduleBackgroundTasks = (...tasks: Task[]) =>
  enqueueTasks(backgroundQueue, tasks);

/** For tasks that are long enough to delay a key. They run after all background tasks, and never during typing. */
export const scheduleIdleTasks = (...tasks: Task[]) =>
  enqueueTasks(idleQueue, tasks);
