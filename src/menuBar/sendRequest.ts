import type { HostRequest, MenuBarHost } from './types';

export const NO_RESPONSE_STATUS = 0;

export type HostResponse = { status: number; body: string };

type RequestOptions = { token?: string; body?: object };

export function sendRequest(
  host: MenuBarHost,
  method: HostRequest['method'],
  path: string,
  { token, body }: RequestOptions = {},
): Promise<HostResponse> {
  const request: HostRequest = {
    method,
    path,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  };
  return new Promise(resolve =>
    host.sendRequest(JSON.stringify(request), (status, responseBody) =>
      resolve({ status, body: responseBody }),
    ),
  );
}
