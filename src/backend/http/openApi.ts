import {toJsonSchema} from '@valibot/to-json-schema';
import type * as v from 'valibot';
import {version} from '../../../package.json';
import type {Endpoint} from '../../shared/contracts/endpoint';
import {ApiError} from '../../shared/contracts/errors';

const SECURITY: Record<Endpoint['auth'], object[]> = {
  none: [],
  optional: [{}, {user: []}],
  user: [{user: []}],
  operator: [{operator: []}],
};

function schemaOf(schema: v.GenericSchema, typeMode: 'input' | 'output') {
  // Steps such as trimming have no form in JSON Schema.
  const converted = toJsonSchema(schema, {
    target: 'draft-2020-12',
    errorMode: 'ignore',
    typeMode,
  });
  delete converted.$schema;
  return converted;
}

const json = (schema: object) => ({content: {'application/json': {schema}}});

function parameters(place: 'path' | 'query', schema?: v.GenericSchema) {
  if (!schema) return [];
  const {properties = {}, required = []} = schemaOf(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function success({answer, status}: Endpoint) {
  if (answer) return json(schemaOf(answer, 'output'));
  return status === 204 ? {} : {content: {'application/octet-stream': {}}};
}

export function describeApi(endpoints: Record<string, Endpoint>): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries(endpoints)) {
    const {method, path, summary, auth, params, query, body} = endpoint;
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = {
      operationId,
      summary,
      security: SECURITY[auth],
      parameters: [
        ...parameters('path', params),
        ...parameters('query', query),
      ],
      requestBody: body && {required: true, ...json(schemaOf(body, 'input'))},
      responses: {
        [endpoint.status]: {description: 'Done', ...success(endpoint)},
        default: {
          description: 'Refused',
          ...json({$ref: '#/components/schemas/Error'}),
        },
      },
    };
  }
  const bearer = {type: 'http', scheme: 'bearer'};
  return {
    openapi: '3.1.0',
    info: {title: 'Ski Guide API', version},
    paths,
    components: {
      schemas: {Error: schemaOf(ApiError, 'output')},
      securitySchemes: {user: bearer, operator: bearer},
    },
  };
}
