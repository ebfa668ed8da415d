import { errorResponseSchema } from '@benchmark/contracts';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';

export type App = Parameters<FastifyPluginCallbackZod>[0];
export type RouteRegistrar = (app: App, context: Context) => void;

/** Fragments of a route's schema, from which the OpenAPI document is generated. */
export const TOKEN_REQUIRED = [{ bearerToken: [] }];
export const TOKEN_OPTIONAL: Record<string, string[]>[] = [{}, ...TOKEN_REQUIRED];
export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };
export const NO_CONTENT_RESPONSES = { 204: z.null().describe('Deleted'), ...ERROR_RESPONSES };
