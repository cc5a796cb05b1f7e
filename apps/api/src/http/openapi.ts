import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { defineEndpoint, type Endpoint } from '@salpim/contract/endpoint';
import { errorResponseSchema } from '@salpim/contract/errors';
import { z } from 'zod';
import { SerializedJson } from '../common/response';
import { defineRoute, type Route } from '../common/route';

const openApiEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/openapi.json',
  summary: 'Get this description',
  access: 'public',
  response: z.looseObject({}),
});

function describeJson(schema: z.ZodType) {
  return { content: { 'application/json': { schema } } };
}

function describeBody(endpoint: Endpoint) {
  if (endpoint.upload) {
    return {
      content: {
        'application/octet-stream': { schema: { type: 'string', format: 'binary' } as const },
      },
    };
  }
  return endpoint.body && describeJson(endpoint.body);
}

function describeSecurity({ access }: Endpoint): RouteConfig['security'] {
  if (access === 'public') return [];
  return access === 'optional' ? [{}, { bearer: [] }] : [{ bearer: [] }];
}

function createOpenApiDocument(endpoints: Endpoint[]) {
  const generator = new OpenAPIHono();
  generator.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const endpoint of endpoints) {
    generator.openAPIRegistry.registerPath({
      method: endpoint.method.toLowerCase() as RouteConfig['method'],
      path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
      summary: endpoint.summary,
      'x-access': endpoint.access,
      security: describeSecurity(endpoint),
      request: { params: endpoint.params, query: endpoint.query, body: describeBody(endpoint) },
      responses: {
        [endpoint.status ?? 200]: { description: 'Success', ...describeJson(endpoint.response) },
        default: { description: 'Error', ...describeJson(errorResponseSchema) },
      },
    });
  }
  return generator.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Salpim API', version: '1' },
  });
}

export function createOpenApiRoute(routes: Route[]): Route {
  const endpoints = [...routes.map((route) => route.endpoint), openApiEndpoint];
  let document: SerializedJson | undefined;
  return defineRoute(openApiEndpoint, () => {
    document ??= new SerializedJson(JSON.stringify(createOpenApiDocument(endpoints)));
    return document;
  });
}
