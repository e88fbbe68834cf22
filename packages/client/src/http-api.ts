import {
  fileRoutes,
  hasBody,
  pathParameters,
  Refusal,
  routes,
  timing,
  type RefusalBody,
} from '@ride/contract';
import axios, { isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { bindRoutes, Unreachable, type RideApi } from './api';
import { bearerHeader, type ConnectionOptions } from './connection';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface HttpOptions extends ConnectionOptions {
  headers?: Record<string, string>;
  /** Told after each call whether our server answered it. */
  onReachable?(reachable: boolean): void;
}

function fillPath(
  path: string,
  input: Record<string, unknown>,
): [url: string, rest: Record<string, unknown>] {
  const parameters = pathParameters(path);
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(input[name])));
  return [url, Object.fromEntries(Object.entries(input).filter(([name]) => !parameters.includes(name)))];
}

/** A proxy's error page or a captive portal is not our server's answer. */
function isOurs({ status, data }: AxiosResponse<unknown>): boolean {
  return typeof data === 'object' && data !== null && (status < 400 || 'code' in data);
}

export function createApi(options: HttpOptions): RideApi {
  const { baseUrl, credentials, onReachable, onSignedOut } = options;
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timing.requestTimeoutMs,
    validateStatus: null,
    maxRedirects: 0,
  });

  async function attempt(request: AxiosRequestConfig, token: string | null): Promise<AxiosResponse<unknown>> {
    const headers = { ...options.headers, ...request.headers, ...bearerHeader(token) };
    const response = await http.request({ ...request, headers }).catch((error: unknown) => {
      if (isCancel(error)) throw error;
    });
    const answer = response && isOurs(response) ? response : null;
    onReachable?.(answer !== null);
    if (!answer) throw new Unreachable();
    return answer;
  }

  async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const token = (await credentials?.accessToken()) ?? null;
    let response = await attempt(request, token);
    if (response.status === 401 && credentials) {
      const fresh = await credentials.refresh(token).catch(() => Promise.reject(new Unreachable()));
      if (fresh) response = await attempt(request, fresh);
    }
    if (response.status < 400) return response.data as Reply;
    if (response.status === 401) onSignedOut?.();
    const body = response.data as RefusalBody;
    throw new Refusal(body.code, body);
  }

  return {
    ...bindRoutes((name, input, call) => {
      const { method, path } = routes[name];
      const [url, rest] = fillPath(path, input);
      return send({
        method,
        url,
        signal: call?.signal,
        ...(hasBody(method) ? { data: rest } : { params: rest }),
      });
    }),
    uploadPhoto(kind, file, onProgress) {
      const data = new FormData();
      // React Native's FormData takes a file by its URI, which the standard's types don't know.
      data.append('photo', file as Blob);
      return send({
        method: fileRoutes.uploadPhoto.method,
        url: fillPath(fileRoutes.uploadPhoto.path, { kind })[0],
        data,
        headers: { 'content-type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
      });
    },
    photoUrl: (photoId) => baseUrl + fillPath(fileRoutes.getPhoto.path, { photoId })[0],
  };
}
