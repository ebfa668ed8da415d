import type { App } from '../http/route';

export function registerGetOpenApiDocument(app: App): void {
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
