import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Config } from './config';
import type { Clock } from './context';
import type { DatabaseConnection } from './database/connection';
import { ApiError } from './http/api-error';
import { MAX_BODY_BYTES, sendError } from './http/error-handler';
import { createGuards } from './http/guards';
import type { App } from './http/route';
import type { Logger } from './logger';
import { ROUTE_REGISTRARS } from './routes';

/** The time allowed to receive a whole request. */
const REQUEST_TIMEOUT_MS = 30_000;
/** The smallest value, because 0 disables the timeout. */
const CLOSING_KEEP_ALIVE_TIMEOUT_MS = 1;

export interface AppOptions {
  config: Config;
  connection: DatabaseConnection;
  getNow: Clock;
  /** Browser origins that may call the API. The phone app needs none. */
  allowedOrigins: string[];
  logger: Logger;
}

export async function createApp({ config, connection, getNow, allowedOrigins, logger }: AppOptions): Promise<App> {
  const app = Fastify({
    loggerInstance: logger,
    // Fastify's request log holds the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches this path`);
  });
  app.decorateRequest('identityId', null);
  // Responses hold tokens, names and current ranks, which no cache may keep.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // Closing ends only the idle connections. A busy one would delay it by the whole keep-alive timeout of 72 s.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = CLOSING_KEEP_ALIVE_TIMEOUT_MS;
    done();
  });

  // The challenge page loads only relative URLs, which need no upgrade over HTTPS and would fail with one over HTTP.
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await app.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    strictPreflight: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Benchmark API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const context = { config, database: connection.database, getNow, guards: createGuards(connection, config) };
  for (const registerRoute of ROUTE_REGISTRARS) {
    registerRoute(app, context);
  }
  return app;
}
