import type * as SentryModule from '@sentry/react-native';

// The SDK starts an interval when it is imported. As a real timer, it would outlive this file.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual<typeof SentryModule>('@sentry/react-native');
const { createErrorReporter } = jest.requireActual('../../src/native/error-reporter');

const DSN = 'https://key@sentry.example/1';
const PERSONAL_DATA = {
  name: 'Harshita',
  token: 'tok_5b1e9c0d4f7a',
  identityId: '7d0f3c52-1c2b-4f0e-9a51-3e8b6d2c4a10',
  link: 'https://benchmark.example/c/K7M2QX9P',
  address: '203.0.113.7',
};

/** Starts the real SDK with a transport that records each envelope as `[header, items]`. */
function startReporter(dsn: string | undefined) {
  const envelopes = [];
  const transport = () => ({
    async send(envelope) {
      envelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  const reporter = createErrorReporter({ dsn, release: 'benchmark@1.0.0', transport });
  async function getEnvelopes() {
    await Sentry.flush();
    return envelopes;
  }
  return { ...reporter, getEnvelopes };
}

afterEach(async () => {
  await Sentry.close();
});

test('sends nothing without a DSN', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { reportError, getEnvelopes } = startReporter(undefined);

  reportError(new Error('failure'));

  expect(await getEnvelopes()).toEqual([]);
});

test('sends one error event with its type, code and stack, and no other item', async () => {
  const { reportError, getEnvelopes } = startReporter(DSN);

  reportError(Object.assign(new RangeError('failure'), { code: 13 }));

  const exception = {
    type: 'RangeError',
    value: '13',
    stacktrace: { frames: expect.arrayContaining([expect.anything()]) },
  };
  const items = (await getEnvelopes()).flatMap(([, envelopeItems]) => envelopeItems);
  expect(items).toMatchObject([
    [{ type: 'event' }, { release: 'benchmark@1.0.0', exception: { values: [exception] } }],
  ]);
});

test.each([
  ['an error', (text) => Object.assign(new Error(text, { cause: new Error(text) }), { code: text })],
  ['a string', (text) => text],
  ['an object', (text) => ({ message: text, ...PERSONAL_DATA })],
])('the envelope of %s holds no personal data', async (_description, createError) => {
  const { reportError, getEnvelopes } = startReporter(DSN);
  const text = Object.values(PERSONAL_DATA).join(' ');
  Sentry.setUser({ id: PERSONAL_DATA.identityId, username: PERSONAL_DATA.name, ip_address: PERSONAL_DATA.address });
  Sentry.addBreadcrumb({ message: text });
  Sentry.setExtra('text', text);
  Sentry.setTag('text', text);
  Sentry.setContext('request', PERSONAL_DATA);

  reportError(createError(text));

  const envelopes = await getEnvelopes();
  expect(envelopes).toHaveLength(1);
  expect(Object.values(PERSONAL_DATA).filter((value) => JSON.stringify(envelopes).includes(value))).toEqual([]);
});

test('a message with a link on its second line does not become a stack frame', async () => {
  const { reportError, getEnvelopes } = startReporter(DSN);

  reportError(new Error(`Cannot open\n${PERSONAL_DATA.link}\n  at ${PERSONAL_DATA.name} (${PERSONAL_DATA.link})`));

  expect(JSON.stringify(await getEnvelopes())).not.toMatch(/K7M2QX9P|Harshita/);
});

test('tells Sentry not to infer the IP address', async () => {
  const { reportError, getEnvelopes } = startReporter(DSN);

  reportError(new Error('failure'));

  expect(JSON.stringify(await getEnvelopes())).toContain('"infer_ip":"never"');
});

test('installs only the integrations for errors and source maps, without the native SDK', () => {
  startReporter(DSN);

  const options = Sentry.getClient()?.getOptions();

  expect(options).toMatchObject({
    enableNative: false,
    integrations: ['ReactNativeErrorHandlers', 'Dedupe', 'RewriteFrames', 'DebugMeta'].map((name) => ({ name })),
  });
});
