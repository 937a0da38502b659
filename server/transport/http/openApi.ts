import * as z from 'zod';

import { endpointNames, endpoints, errorBody, type Endpoint } from '#contract';

import { version } from '../../../package.json';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const refusal = { $ref: '#/components/responses/Refusal' };

/** Describes the endpoint table as OpenAPI 3.1. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of endpointNames) {
    const endpoint: Endpoint = endpoints[name];
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = { operationId: name, ...operationOf(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Renovasi', version },
    servers: [{ url: '/' }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'A refusal', content: json(errorBody) } },
    },
  };
}

function operationOf(endpoint: Endpoint): object {
  const { summary, access } = endpoint;
  return {
    summary,
    tags: [endpoint.path.split('/')[1]],
    description: access === 'public' ? 'Needs no session.' : `For: ${access.join(', ')}.`,
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: parametersOf(endpoint),
    requestBody: requestBodyOf(endpoint),
    responses: { ...successOf(endpoint), '4XX': refusal, '5XX': refusal },
  };
}

function parametersOf({ path, query }: Endpoint): object[] {
  const { properties = {}, required = [] } = query ? schemaOf(query) : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string', format: 'uuid' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestBodyOf({ body, file }: Endpoint): object | undefined {
  if (!file) return body && { required: !body.safeParse(undefined).success, content: json(body) };
  const properties = {
    file: { type: 'string', format: 'binary' },
    ...(body && schemaOf(body).properties),
  };
  const schema = { type: 'object', properties, required: ['file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function successOf({ response, creates }: Endpoint): object {
  if (!response) return { 204: { description: 'Done' } };
  const content = typeof response === 'string' ? { [response]: {} } : json(response);
  return creates
    ? { 201: { description: 'Created', content } }
    : { 200: { description: 'The result', content } };
}

function json(schema: z.ZodType): object {
  return { 'application/json': { schema: schemaOf(schema) } };
}

/** The input side also suits answers: it leaves them open to fields that a later version adds. */
function schemaOf(schema: z.ZodType): JsonSchema {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}
