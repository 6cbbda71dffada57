import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import {
  BackendError,
  REQUEST_TIMEOUT_MS,
  type BackendService,
} from '../services/BackendService';
import { getApiSchema } from './getApiSchema';
import { toBackendError } from './toBackendError';
import type { Schemas } from './types';

type Request = AxiosRequestConfig & { token?: string };

export function createBackendService(serverUrl: string): BackendService {
  const client = axios.create({ baseURL: serverUrl });

  /** Aborts itself, because axios's `timeout` measures only idle time on iOS. */
  async function sendRequest<Body>({
    token,
    ...config
  }: Request): Promise<AxiosResponse<Body>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request<Body>({
        ...config,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
      });
    } catch (error) {
      throw toBackendError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  /** A captive portal answers 200, which must not pass for success. */
  async function sendCommand(request: Request): Promise<void> {
    const { status } = await sendRequest(request);
    if (status !== 204) {
      throw new BackendError('invalid_response');
    }
  }

  async function fetchBody<Name extends keyof Schemas>(
    schemaName: Name,
    request: Request,
  ): Promise<Schemas[Name]> {
    const { data } = await sendRequest(request);
    const body = getApiSchema(schemaName).safeParse(data);
    if (!body.success) {
      throw new BackendError('invalid_response');
    }
    return body.data;
  }

  return {
    async fetchBundleJson(sinceVersion) {
      const response = await sendRequest<string>({
        url: '/bundle',
        params: { since: sinceVersion },
        responseType: 'text',
      });
      return response.status === 204 ? undefined : response.data;
    },
    requestCode: email =>
      sendCommand({
        method: 'POST',
        url: '/auth/request-code',
        data: { email },
      }),
    verifyCode: (email, code) =>
      fetchBody('VerifyResponse', {
        method: 'POST',
        url: '/auth/verify',
        data: { email, code },
      }),
    revokeToken: token =>
      sendCommand({ method: 'POST', url: '/auth/sign-out', token }),
    deleteAccount: token =>
      sendCommand({ method: 'DELETE', url: '/account', token }),
    fetchSyncState: token => fetchBody('SyncState', { url: '/sync', token }),
    pushChanges: (token, data) =>
      fetchBody('SyncState', { method: 'PUT', url: '/sync', token, data }),
  };
}
