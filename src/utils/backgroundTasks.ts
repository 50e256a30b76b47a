/** Work that prepares what the user may need next. One task runs at a time, each after a pause in other work. */
const PAUSE_MS = 200;

const pendingTasks = new Set<() => void>();
let timeout: ReturnType<typeof setTimeout> | undefined;

/** Starts the pause before the next task again. */
export function postponeBackgroundTasks(): void {
  clearTimeout(timeout);
  const [task] = pendingTasks;
  if (task) {
    timeout = setTimeout(() => {
      pendingTasks.delete(task);
      postponeBackgroundTasks();
      task();
    }, PAUSE_MS);
  }
}

/** Runs `tasks` after those that were scheduled earlier. Returns a function that cancels the remaining ones. */
export function scheduleBackgroundTasks(...tasks: (() => void)[]): () => void {
  tasks.forEach(task => pendingTasks.add(task));
  postponeBackgroundTasks();
  return () => {
    tasks.forEach(task => pendingTasks.delete(task));
    postponeBackgroundTasks();
  };
}
