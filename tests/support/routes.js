/** Every route that OpenAPI describes, as `{ name: 'GET /orders/:id', method, path, parameters, body, result }`. */
export async function listRoutes(client) {
  const { paths } = await client.get('/openapi.json');
  const jsonOf = (part) => part?.content?.['application/json']?.schema;
  return Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([verb, { parameters = [], requestBody, responses }]) => {
      const [method, path] = [verb.toUpperCase(), template.replace(/{(\w+)}/g, ':$1')];
      return {
        name: `${method} ${path}`,
        method,
        path,
        parameters,
        body: jsonOf(requestBody),
        result: jsonOf(responses[200]),
      };
    }),
  );
}
