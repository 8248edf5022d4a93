import pino from 'pino';

// PostgreSQL quotes the offending value in `detail`, and in the message of a data error (class 22).
function withoutUserData(error) {
  const quotesData = /^22/.test(error.code ?? '');
  return {
    type: error.name,
    code: error.code,
    message: quotesData ? undefined : error.message,
    stack: error.stack?.slice(error.stack.indexOf('\n    at ')),
  };
}

export const createLog = (level) =>
  pino({
    level,
    serializers: {
      err: withoutUserData,
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      res: (reply) => ({ status: reply.statusCode }),
    },
  });
