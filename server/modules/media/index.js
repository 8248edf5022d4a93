import { addRoutes } from './routes.js';

export default function media(app, ctx) {
  addRoutes(app, ctx);
}
