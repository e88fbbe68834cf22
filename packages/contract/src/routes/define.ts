import type { z } from 'zod';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type RouteAccess = 'public' | 'user' | 'operator';

export interface RouteSpec<Input extends z.ZodObject = z.ZodObject, Reply extends z.ZodType = z.ZodType> {
  access: RouteAccess;
  method: HttpMethod;
  path: string;
  summary: string;
  /** The path's parameters, plus the query of a GET or DELETE, or else the JSON body. */
  input: Input;
  reply: Reply;
}

export function route<Input extends z.ZodObject, Reply extends z.ZodType>(
  access: RouteAccess,
  line: `${HttpMethod} /${string}`,
  summary: string,
  input: Input,
  reply: Reply,
): RouteSpec<Input, Reply> {
  const [method, path] = line.split(' ') as [HttpMethod, string];
  return { access, method, path: `/v1${path}`, summary, input, reply };
}

export function pathParameters(path: string): string[] {
  return Array.from(path.matchAll(/:(\w+)/g), (match) => match[1]);
}

export function hasBody(method: HttpMethod): boolean {
  return method !== 'GET' && method !== 'DELETE';
}
