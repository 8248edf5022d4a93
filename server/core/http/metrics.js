import { once } from 'node:events';
import http from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { StartupError } from '../startup-error.js';

/** Serves Prometheus metrics on a port of their own, so that no proxy in front of the API can expose them. */
export async function serveMetrics(app, ctx) {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.02, 0.1, 0.5, 2, 10],
    registers,
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode: status, elapsedTime }) => {
    requests.observe({ method, route: routeOptions.url ?? 'unknown', status }, elapsedTime / 1000);
  });

  const gauge = (name, help, read) => {
    const metric = new Gauge({ name, help, registers, collect: () => metric.set(read()) });
  };
  gauge('connected_users', 'Users with a socket on this node', ctx.sockets.countUsers);
  gauge('database_queries_waiting', 'Queries waiting for a connection', () => ctx.pool.waitingCount);

  const server = http.createServer(async (request, response) => {
    response.setHeader('content-type', register.contentType).end(await register.metrics());
  });
  await once(server.listen(ctx.config.metrics), 'listening').catch((error) => {
    throw new StartupError(`Metrics cannot be served at METRICS_PORT: ${error.code}`);
  });
  app.addHook('onClose', async () => server.close().closeAllConnections());
}
