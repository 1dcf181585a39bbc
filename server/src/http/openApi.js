import { createRequire } from 'node:module';

const { version } = createRequire(import.meta.url)('../../package.json');

const BOUNDS = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};
const TYPES = ['string', 'number', 'boolean', 'array', 'object'];

/** JSON Schema from what Yup's `describe()` says of a schema. */
function jsonSchema({ type, nullable, oneOf = [], tests = [], fields, innerType }) {
  const schema = {};
  const name = tests.some((test) => test.name === 'integer') ? 'integer' : type;
  if (TYPES.includes(type)) schema.type = nullable ? [name, 'null'] : name;
  if (oneOf.length > 0) schema.enum = nullable ? [...new Set([...oneOf, null])] : oneOf;
  for (const { params = {} } of tests) {
    for (const [bound, keyword] of Object.entries(BOUNDS[type] ?? {})) {
      if (typeof params[bound] === 'number') schema[keyword] = params[bound];
    }
    if (params.regex && !params.regex.ignoreCase) schema.pattern = params.regex.source;
  }
  if (innerType) schema.items = jsonSchema(innerType);
  if (fields) {
    const entries = Object.entries(fields);
    schema.properties = Object.fromEntries(entries.map(([key, field]) => [key, jsonSchema(field)]));
    schema.required = entries.filter(([, field]) => isRequired(field)).map(([key]) => key);
  }
  return schema;
}

const isRequired = (field) => field.optional === false && field.default === undefined;
const asJson = (schema) => ({ 'application/json': { schema } });

const REFUSAL = {
  description: 'A refusal',
  content: asJson({
    type: 'object',
    properties: {
      error: {
        type: 'object',
        required: ['code', 'message'],
        properties: {
          code: { type: 'string' },
          message: { type: 'string' },
          fields: { type: 'object', additionalProperties: { type: 'string' } },
        },
      },
    },
  }),
};

function requestBody({ body, form }) {
  if (!form) return body && { content: asJson(jsonSchema(body.describe())) };
  const schema = jsonSchema(form.describe());
  schema.properties.file = { type: 'string', contentMediaType: 'application/octet-stream' };
  schema.required.push('file');
  return { content: { 'multipart/form-data': { schema } } };
}

function operation({ url, summary, access, query, body, form }) {
  const inPath = [...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries(query?.describe().fields ?? {}).map(([name, field]) => ({
    name,
    in: 'query',
    required: isRequired(field),
    schema: jsonSchema(field),
  }));
  return {
    summary,
    tags: [url.split('/')[1]],
    security: access === 'public' ? [] : [{ token: [] }],
    parameters: [...inPath, ...inQuery],
    requestBody: requestBody({ body, form }),
    responses: { '2XX': { description: 'Done' }, default: { $ref: '#/components/responses/refusal' } },
  };
}

/** The API's description, from the route table and the schemas that validate its requests. */
function openApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Proof Service', version },
    paths,
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } }, responses: { refusal: REFUSAL } },
  };
}

export function serveOpenApi(app, routes) {
  let description;
  app.get('/openapi.json', async () => (description ??= openApi(routes)));
}
