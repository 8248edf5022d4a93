import { addRoutes } from './routes.js';
import { deleteUnusedMedia } from './store.js';

export default function media(app, ctx) {
  ctx.jobs.every('hour', 'delete unused media', deleteUnusedMedia);
  addRoutes(app, ctx);
}
