/// <reference lib="es2024.string" />
import { hasBody, type HttpMethod } from '@ride/contract';

/** Text that goes into a request as it stands, where no encoder would write it. */
export class Verbatim {
  constructor(
    readonly inJson: string,
    readonly inUrl: string,
  ) {}
}

function toJson(value: unknown): string {
  if (value instanceof Verbatim) return value.inJson;
  if (Array.isArray(value)) return `[${value.map((item) => toJson(item ?? null))}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const members = Object.entries(value).filter(([, member]) => member !== undefined);
  return `{${members.map(([key, member]) => `${JSON.stringify(key)}:${toJson(member)}`)}}`;
}

function toUrlPart(value: unknown) {
  if (value instanceof Verbatim) return value.inUrl;
  return encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : toJson(value ?? null));
}

/** An array repeats its key. */
function toQuery(fields: object) {
  const pairs = Object.entries(fields).flatMap(([key, value]) =>
    value === undefined ? [] : [value].flat().map((each) => `${key}=${toUrlPart(each)}`),
  );
  return pairs.join('&');
}

function toBody(fields: object, encoding?: 'form' | 'photo') {
  if (!encoding) return { body: toJson(fields), type: 'application/json' };
  if (encoding === 'form') return { body: toQuery(fields), type: 'application/x-www-form-urlencoded' };
  const body = new FormData();
  for (const [key, value] of Object.entries(fields))
    body.append(key, value instanceof Blob ? value : toUrlPart(value));
  return { body };
}

/** Calls a route such as `PUT /v1/rides/:rideId/rating` with any values at all. Follows no redirect. */
export async function rawRequest(
  baseUrl: string,
  route: string,
  input: Record<string, unknown>,
  { headers = {}, encoding }: { headers?: object; encoding?: 'form' | 'photo' } = {},
) {
  const [method, pattern] = route.split(' ') as [HttpMethod, string];
  const inPath = new Set<string>();
  const path = pattern.replace(/:(\w+)|\*/g, (_match, name = '*') => {
    inPath.add(name);
    return name === '*' ? toUrlPart(input[name]).replaceAll('%2F', '/') : toUrlPart(input[name]);
  });
  const fields = Object.fromEntries(Object.entries(input).filter(([name]) => !inPath.has(name)));
  const { body, type } = hasBody(method) ? toBody(fields, encoding) : {};
  const response = await fetch(baseUrl + path + (hasBody(method) ? '' : `?${toQuery(fields)}`), {
    method,
    body,
    headers: { ...(type && { 'content-type': type }), ...headers },
    redirect: 'manual',
  });
  const text = await response.text();
  const json = text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
  return { status: response.status, headers: response.headers, text, json };
}
