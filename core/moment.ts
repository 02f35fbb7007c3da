import { z } from 'zod';

const LAST_DATE = 8.64e15;

/** Milliseconds since 1970, within what a Date can show. */
export const moment = z.number().refine((time) => Math.abs(time) <= LAST_DATE);
