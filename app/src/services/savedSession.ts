import { Session } from '@heroku-management/contract';
import * as z from 'zod';

/** The token is stored with the address of the backend that issued it, and goes to no other. */
export const SavedSession = Session.extend({
  version: z.literal(1),
  backendUrl: z.string(),
  createdAt: z.string(),
});
export type SavedSession = z.infer<typeof SavedSession>;
