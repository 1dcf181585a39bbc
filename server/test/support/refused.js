import assert from 'node:assert/strict';

/** Asserts that an answer from `send` is this refusal, and gives the code of each field's problem. */
export async function refused(sending, status, code) {
  const answer = await sending;
  assert.deepEqual([answer.status, answer.body.error?.code], [status, code], JSON.stringify(answer.body));
  return Object.fromEntries(
    Object.entries(answer.body.error.problems ?? {}).map(([path, problem]) => [path, problem.code]),
  );
}

export const namesIn = ({ items }) => items.map(({ name }) => name);
