import type { Context } from '../context';
import type { App } from '../http/route';

/** Android reads this file to open challenge links in the app. */
export function registerGetAssetLinks(app: App, { config }: Context): void {
  if (config.ANDROID_PACKAGE_NAME === undefined) {
    return;
  }
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: config.ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
  app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => [statement]);
}
