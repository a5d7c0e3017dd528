/**
 * Makes one query serve all who are waiting for it. Callers share a run, but only one that starts after they ask,
 * so none gets an answer older than its question.
 */
export function shareRuns<Value, Question = void>(
  run: (questions: Question[]) => Promise<Value>,
): (question: Question) => Promise<Value> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Value> | undefined;
  const waiting: Question[] = [];
  return (question) => {
    waiting.push(question);
    if (next) return next;
    next = running.then(() => {
      next = undefined;
      return run(waiting.splice(0));
    });
    running = next.catch(() => undefined);
    return next;
  };
}
