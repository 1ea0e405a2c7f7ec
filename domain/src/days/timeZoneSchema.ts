import * as z from 'zod/mini';

/** The form of an IANA name. The server checks that the zone exists. */
export const timeZoneSchema = z.string().check(z.regex(/^[A-Za-z][\w+/-]{0,63}$/));
