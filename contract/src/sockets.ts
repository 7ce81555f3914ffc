import * as z from 'zod';
import { ErrorDetail } from './errors.ts';

/** A browser cannot set a socket's headers, so it offers this subprotocol and then the token. */
export const BEARER_SUBPROTOCOL = 'bearer';

export const PING_INTERVAL_MS = 4_000;
export const DEAD_LINK_MS = 10_000;

export const PingFrame = z.object({ type: z.literal('ping') });

export const EndFrame = z.object({ type: z.literal('end'), error: ErrorDetail.optional() });
export type EndFrame = z.infer<typeof EndFrame>;
