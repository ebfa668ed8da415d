import type { Context } from '../context';
import type { App } from '../http/route';

/** iOS reads this file to open challenge links in the app. */
export function registerGetAppleAppSiteAssociation(app: App, { config }: Context): void {
  if (config.APPLE_APP_ID === undefined) {
    return;
  }
  const association = { applinks: { details: [{ appIDs: [config.APPLE_APP_ID], components: [{ '/': '/c/*' }] }] } };
  app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () => association);
}
