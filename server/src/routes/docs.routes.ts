import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { API, errorReplySchema, type ApiRoute } from '@gcv/protocol';
import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import { z } from 'zod';
import { version } from '../../../package.json';

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describeRoute([operationId, { method, path, summary, input, reply }]: [string, ApiRoute]): RouteConfig {
  const fields = Object.entries(input.shape);
  const params = z.object(Object.fromEntries(fields.filter(([name]) => path.includes(`:${name}`))));
  const others = fields.filter(([name]) => !(name in params.shape));
  const rest = z.object(Object.fromEntries(others));
  const carried = method === 'get' ? { query: rest } : { body: { required: true, content: asJson(rest) } };
  return {
    operationId,
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: path.startsWith('/api/') ? [{ session: [] }] : [],
    request: { params, ...(others.length > 0 && carried) },
    responses: {
      200: { description: 'Done', content: asJson(reply) },
      default: { description: 'Refused', content: asJson(errorReplySchema.meta({ id: 'Refusal' })) },
    },
  };
}

/** The API reference, generated from the `API` table. */
export function docsRouter(): Router {
  const document = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries(API).map((entry) => ({ type: 'route' as const, route: describeRoute(entry) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Group Cycling Voice', version } });

  return Router()
    .get('/api-docs/openapi.json', (_request, response) => void response.json(document))
    .use(
      '/api-docs',
      swaggerUi.serve,
      // Its validator badge would send the document's address to a third party.
      swaggerUi.setup(document, { customSiteTitle: 'Group Cycling Voice API', swaggerOptions: { validatorUrl: null } }),
    );
}
