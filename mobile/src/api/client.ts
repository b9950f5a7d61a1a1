import { SECOND } from '@rates/contract';
import axios from 'axios';
import { API_ORIGIN } from '../config/apiOrigin';
import type { FailureCause } from '../store/syncSlice';

export const REQUEST_TIMEOUT = 10 * SECOND;

export const http = axios.create({
  baseURL: API_ORIGIN,
  timeout: REQUEST_TIMEOUT,
  // Shorter than the default, which each minute's poll would carry.
  headers: { Accept: '*/*' },
});

export function serverUrl(path: string): string {
  return `${http.defaults.baseURL}${path}`;
}

export function failureCauseOf(error: unknown): FailureCause {
  return axios.isAxiosError(error) && !error.response
    ? 'unreachable'
    : 'server';
}
