import { Router } from 'express';

const LINKED_PATHS = ['/place/*', '/sign-in'];

/** Serves the files by which iOS and Android verify that the app may open this host's links. */
export function createAppLinkRouter({ config: { iosAppId, androidApp } }) {
  const router = Router();

  if (iosAppId) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      const components = LINKED_PATHS.map((path) => ({ '/': path }));
      response.json({ applinks: { details: [{ appIDs: [iosAppId], components }] } });
    });
  }

  if (androidApp) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      const target = {
        namespace: 'android_app',
        package_name: androidApp.packageName,
        sha256_cert_fingerprints: androidApp.certificateSha256.split(','),
      };
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }

  return router;
}
