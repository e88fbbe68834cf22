import {
  fileRoutes,
  hasBody,
  oauth,
  pathParameters,
  refusalBodySchema,
  type RouteAccess,
  type RouteName,
  routes,
} from '@ride/contract';
import { z } from 'zod';

type Operation = { method: string; path: string; access: RouteAccess } & Record<string, unknown>;

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

const asJson = (schema: object): object => ({ 'application/json': { schema } });
const refused = { description: 'A refusal', content: asJson({ $ref: '#/components/schemas/Refusal' }) };

function jsonOperation(name: RouteName): Operation {
  const { access, method, path, summary, input, reply } = routes[name];
  const { properties = {}, required = [] } = jsonSchema(input, 'input');
  const inPath = pathParameters(path);
  const inBody = hasBody(method) ? Object.keys(properties).filter((key) => !inPath.includes(key)) : [];
  const body = {
    type: 'object',
    properties: Object.fromEntries(inBody.map((key) => [key, properties[key]])),
    required: required.filter((key) => inBody.includes(key)),
  };
  return {
    method,
    path,
    access,
    operationId: name,
    summary,
    parameters: Object.entries(properties)
      .filter(([key]) => !inBody.includes(key))
      .map(([key, schema]) => ({
        name: key,
        in: inPath.includes(key) ? 'path' : 'query',
        required: required.includes(key),
        schema,
      })),
    requestBody: inBody.length > 0 ? { required: true, content: asJson(body) } : undefined,
    responses: {
      200: { description: 'Done', content: asJson(jsonSchema(reply, 'output')) },
      default: refused,
    },
  };
}

const photoForm = { type: 'object', properties: { photo: { type: 'string', format: 'binary' } } };
const FILE_DETAILS: Record<
  keyof typeof fileRoutes,
  { summary: string; type: string; body?: object; days?: string[] }
> = {
  uploadPhoto: {
    summary: 'Upload a document photo. Replies with its id',
    type: 'application/json',
    body: { required: true, content: { 'multipart/form-data': { schema: photoForm } } },
  },
  getPhoto: { summary: 'A document photo', type: 'image/jpeg' },
  getTile: { summary: 'A vector map tile', type: 'application/x-protobuf' },
  getLedgerCsv: {
    summary: 'The ledger, or its entries of some days',
    type: 'text/csv',
    days: ['from', 'to'],
  },
};

function fileOperation(name: keyof typeof fileRoutes): Operation {
  const { summary, type, body, days = [] } = FILE_DETAILS[name];
  return {
    ...fileRoutes[name],
    operationId: name,
    summary,
    parameters: [
      ...pathParameters(fileRoutes[name].path).map((key) => ({
        name: key,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...days.map((key) => ({
        name: key,
        in: 'query',
        required: false,
        schema: { type: 'string', format: 'date' },
      })),
    ],
    requestBody: body,
    responses: { 200: { description: 'Done', content: { [type]: {} } }, default: refused },
  };
}

/** The OpenAPI document of the routes that this server has. */
export function describeApi(served: readonly RouteName[]): object {
  const files = Object.keys(fileRoutes) as (keyof typeof fileRoutes)[];
  const paths: Record<string, Record<string, object>> = {};
  for (const { method, path, access, ...rest } of [
    ...served.map(jsonOperation),
    ...files.map(fileOperation),
  ]) {
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = {
      ...rest,
      tags: [access],
      security: access === 'public' ? [] : [{ signIn: oauth.scopes }],
    };
  }
  const authorizationCode = {
    authorizationUrl: oauth.authorizePath,
    tokenUrl: oauth.tokenPath,
    scopes: Object.fromEntries(oauth.scopes.map((scope) => [scope, scope])),
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Bike Car Ride', version: '1' },
    paths,
    components: {
      schemas: { Refusal: jsonSchema(refusalBodySchema, 'output') },
      securitySchemes: { signIn: { type: 'oauth2', flows: { authorizationCode } } },
    },
  };
}
