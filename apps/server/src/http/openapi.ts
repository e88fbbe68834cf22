import swagger from '@fastify/swagger';
import {
  fileRoutes,
  hasBody,
  ledgerDaysSchema,
  oauth,
  pathParameters,
  refusalBodySchema,
  type RouteAccess,
  routes,
} from '@ride/contract';
import type { FastifyInstance, FastifySchema, RouteOptions } from 'fastify';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

type Spec = (typeof routes)[keyof typeof routes];

const schemaRegistry = z.registry<{ id?: string }>().add(refusalBodySchema, { id: 'Refusal' });

const replyOf = (description: string, schema: z.ZodType, type = 'application/json'): object => ({
  description,
  content: { [type]: { schema } },
});
const fileReply = (type: string): object => ({ 200: replyOf('Done', z.file(), type) });

const FILE_SCHEMAS: Record<keyof typeof fileRoutes, FastifySchema & { response: object }> = {
  uploadPhoto: {
    summary: 'Upload a document photo. Replies with its id',
    consumes: ['multipart/form-data'],
    body: z.object({ photo: z.file() }),
    response: { 200: replyOf('Done', z.object({ id: z.string() })) },
  },
  getPhoto: { summary: 'A document photo', response: fileReply('image/jpeg') },
  getTile: { summary: 'A vector map tile', response: fileReply('application/x-protobuf') },
  getLedgerXlsx: {
    summary: 'The ledger as a workbook',
    querystring: ledgerDaysSchema,
    response: fileReply('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'),
  },
  getLedgerCsv: {
    summary: 'The ledger, or its entries of some days',
    querystring: ledgerDaysSchema,
    response: fileReply('text/csv'),
  },
};

/** The contract has one input for a route. HTTP splits it among the path and the query or body. */
function jsonSchemaOf({ method, path, summary, input, reply }: Spec): FastifySchema & { response: object } {
  const fields = Object.entries(input.shape);
  const isInPath = ([name]: [string, unknown]): boolean => pathParameters(path).includes(name);
  const objectOf = (entries: typeof fields): z.ZodObject | undefined =>
    entries.length > 0 ? z.object(Object.fromEntries(entries)) : undefined;
  return {
    summary,
    params: objectOf(fields.filter(isInPath)),
    [hasBody(method) ? 'body' : 'querystring']: objectOf(fields.filter((field) => !isInPath(field))),
    response: { 200: replyOf('Done', reply) },
  };
}

function operation(
  operationId: string,
  access: RouteAccess,
  schema: FastifySchema & { response: object },
): FastifySchema {
  return {
    ...schema,
    operationId,
    tags: [access],
    security: access === 'public' ? [] : [{ signIn: oauth.scopes }],
    response: { ...schema.response, default: replyOf('A refusal', refusalBodySchema) },
  };
}

/** Routes carry no schema of their own, because `callRoute` checks their input. Those outside the contract are hidden. */
function schemaOf({ method, url }: RouteOptions): FastifySchema {
  const isThis = (spec: { method: string; path: string }): boolean =>
    spec.method === method && spec.path === url;
  for (const [name, spec] of Object.entries(routes))
    if (isThis(spec)) return operation(name, spec.access, jsonSchemaOf(spec));
  for (const name of Object.keys(fileRoutes) as (keyof typeof fileRoutes)[])
    if (isThis(fileRoutes[name])) return operation(name, fileRoutes[name].access, FILE_SCHEMAS[name]);
  return { hide: true };
}

/** Serves the OpenAPI document of the routes that are added after this. It is built when first asked for. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  const toJsonSchema = createJsonSchemaTransform({ schemaRegistry });
  const authorizationCode = {
    authorizationUrl: oauth.authorizePath,
    tokenUrl: oauth.tokenPath,
    scopes: Object.fromEntries(oauth.scopes.map((scope) => [scope, scope])),
  };
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bike Car Ride', version: '1' },
      components: { securitySchemes: { signIn: { type: 'oauth2', flows: { authorizationCode } } } },
    },
    transform: (input) => toJsonSchema({ ...input, schema: schemaOf(input.route) }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  app.get('/v1/openapi.json', async () => app.swagger());
}
