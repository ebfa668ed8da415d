import { describe, expect, test } from 'vitest';
import { addDays, createReactionRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function openChallengePage(server) {
  const challenge = await (await server.createPlayer('Harshita')).sendChallenge(createReactionRun(1987));
  return { challenge, page: await server.sendRequest('GET', `/c/${challenge.id}`) };
}

describe('with no link configuration', () => {
  const server = setUpServer();

  test('a link uses the origin of the request', async () => {
    const { challenge } = await openChallengePage(server);

    expect(challenge.url).toBe(`${server.url}/c/${challenge.id}`);
  });

  test('the page has preview tags that name the sender and the test', async () => {
    const { page } = await openChallengePage(server);

    expect(page.text).toContain('<meta property="og:title" content="Harshita challenges you to Reaction Time">');
  });

  test('the page has the code and a link that opens the app', async () => {
    const { challenge, page } = await openChallengePage(server);

    expect(page.text).toContain(`>${challenge.id}<`);
    expect(page.text).toContain(`href="benchmark://c/${challenge.id}">Open in the app<`);
  });

  test("the page omits the sender's score", async () => {
    const { page } = await openChallengePage(server);

    expect(page.text).not.toMatch(/\b1,?987\b/);
  });

  test('the page has no store link', async () => {
    const { page } = await openChallengePage(server);

    expect(page.text).not.toMatch(/App Store|Google Play/);
  });

  test('the page escapes a stored name', async () => {
    const { challenge } = await openChallengePage(server);
    await server.queryRows('UPDATE identities SET display_name = $1', ['"><b>']);

    const page = await server.sendRequest('GET', `/c/${challenge.id}`);

    expect(page.text).toContain('&quot;&gt;&lt;b&gt;');
    expect(page.text).not.toContain('<b>');
  });

  test('the page of an expired challenge equals that of a malformed link', async () => {
    const { challenge } = await openChallengePage(server);
    server.now = addDays(NOW, 31);

    const page = await server.sendRequest('GET', `/c/${challenge.id}`);

    expect(page).toMatchObject({ status: 404, text: expect.stringContaining('This challenge can’t be opened') });
    expect(page.text).toBe((await server.sendRequest('GET', '/c/malformed-id')).text);
  });

  test("the page's font is served", async () => {
    const { page } = await openChallengePage(server);

    const font = await server.sendRequest('GET', /url\((.+?)\)/.exec(page.text)[1]);

    expect(font.text).toMatch(/^wOF2/);
  });

  test.each(['apple-app-site-association', 'assetlinks.json'])('%s does not exist', async (name) => {
    expect((await server.sendRequest('GET', `/.well-known/${name}`)).status).toBe(404);
  });
});

describe('with app identifiers and store addresses', () => {
  const server = setUpServer({
    APPLE_APP_ID: 'ABCDE12345.com.example.benchmark',
    ANDROID_PACKAGE_NAME: 'com.example.benchmark',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    APP_STORE_URL: 'https://apps.example/id1',
    PLAY_STORE_URL: 'https://play.example/details?id=1&hl=en',
  });

  test('the page links to both stores', async () => {
    const { page } = await openChallengePage(server);

    expect(page.text).toContain('href="https://apps.example/id1">App Store<');
    expect(page.text).toContain('href="https://play.example/details?id=1&amp;hl=en">Google Play<');
  });

  test('apple-app-site-association claims the challenge paths', async () => {
    const { body } = await server.sendRequest('GET', '/.well-known/apple-app-site-association');

    expect(body).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.com.example.benchmark'], components: [{ '/': '/c/*' }] }] },
    });
  });

  test('assetlinks.json names the package and its certificate', async () => {
    const { body } = await server.sendRequest('GET', '/.well-known/assetlinks.json');

    expect(body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'com.example.benchmark',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
