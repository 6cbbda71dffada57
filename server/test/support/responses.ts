import type { Response } from 'supertest';

export async function countStatuses(requests: PromiseLike<Response>[]) {
  const countsByStatus: Record<number, number> = {};
  for (const { status } of await Promise.all(requests)) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

/** The status and error fields of a response, without the message. */
export function getRefusal({ status, body }: Response) {
  return { status, ...body.error, message: undefined };
}
