import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { BackendService } from '../services/BackendService';

const REQUEST_TIMEOUT_MS = 10_000;

export function createBackendService(serverUrl: string): BackendService {
  const client = axios.create({ baseURL: serverUrl });

  /** Aborts itself, because axios's `timeout` measures only idle time on iOS. */
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request<Body>({
        ...config,
        signal: controller.signal,
      });
    } finally {
      clearTimeout(timer);
    }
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
  };
}
