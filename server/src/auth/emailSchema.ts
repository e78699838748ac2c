import { z } from 'zod';

const message = 'Enter an email address like name@example.com.';

/** One spelling for each address, so that capitals and stray spaces never make a second account. */
export const emailSchema = z.string(message).trim().toLowerCase().max(254, message).pipe(z.email(message));
