import { z } from 'zod';

/** The request header that holds the app's version. */
export const appVersionHeader = 'x-app-version';

/** `MAJOR.MINOR.PATCH`, without a suffix. */
export const appVersionPattern = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;

export const appVersionSchema = z.string().max(20).regex(appVersionPattern);
