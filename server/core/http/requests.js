import multipart from '@fastify/multipart';
import { id, object, text } from '../schema.js';
import { compileForJson, compileForUrl } from '../validation.js';

function paramsSchemaOf(url) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const schemaOf = (name) => (name === 'id' || name.endsWith('Id') ? id : text(100));
  return names.length > 0 && object(Object.fromEntries(names.map((name) => [name, schemaOf(name)])));
}

/** How bodies, queries and path parameters are read and checked. */
export async function readRequests(app) {
  app.setValidatorCompiler(({ schema, httpPart }) => (httpPart === 'body' ? compileForJson : compileForUrl)(schema));

  // An action's body may be left out.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  await app.register(multipart);
  app.addHook('preValidation', (request, reply, done) => {
    request.body ??= {};
    done();
  });

  app.addHook('onRoute', (options) => {
    const params = options.schema?.params ?? paramsSchemaOf(options.url);
    if (params) options.schema = { ...options.schema, params };
  });
}
