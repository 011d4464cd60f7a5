import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { getLocale } from '@/i18n';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

// React Native's fetch rejects `{ uri }` upload parts, which its XMLHttpRequest accepts.
export const http = axios.create({ adapter: 'xhr', timeout: REQUEST_TIMEOUT_MS });

/** Sends one request and throws an ApiError on failure. `route` names it in error reports. */
export async function sendRequest<Result>(
  route: string,
  config: AxiosRequestConfig,
): Promise<Result> {
  try {
    const headers = { 'Accept-Language': getLocale(), ...config.headers };
    return (await http.request<Result>({ ...config, headers })).data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { response } = error;
    throw new ApiError(
      route,
      response?.status ?? 0,
      response ? { ...response.data } : { code: 'network_error' },
    );
  }
}
