import { z } from 'zod';

/** The limit before normalisation, which can remove spaces and combine marks. */
const MAX_RAW_DISPLAY_NAME_LENGTH = 200;

export const identitySchema = z.object({ id: z.string(), displayName: z.string(), createdAt: z.iso.datetime() });
export type Identity = z.infer<typeof identitySchema>;

export const createdIdentitySchema = identitySchema.extend({ token: z.string() });
export type CreatedIdentity = z.infer<typeof createdIdentitySchema>;

export const updateIdentityRequestSchema = z.object({ displayName: z.string().max(MAX_RAW_DISPLAY_NAME_LENGTH) });
