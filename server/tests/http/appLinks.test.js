import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer(() => ({
  environment: {
    IOS_APP_ID: 'TEAM.app.mahalla',
    ANDROID_PACKAGE: 'app.mahalla',
    ANDROID_CERTIFICATE_SHA256: 'AA:BB,CC:DD',
  },
}));

it('associates the place and sign-in links with the iOS app', async () => {
  const { body } = await server
    .createClient()
    .get('/.well-known/apple-app-site-association')
    .expect(200);
  expect(body.applinks.details).toEqual([
    { appIDs: ['TEAM.app.mahalla'], components: [{ '/': '/place/*' }, { '/': '/sign-in' }] },
  ]);
});

it('lists each signing certificate of the Android app', async () => {
  const { body } = await server.createClient().get('/.well-known/assetlinks.json').expect(200);
  expect(body[0].target).toMatchObject({
    package_name: 'app.mahalla',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});
