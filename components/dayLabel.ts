import { format } from 'date-fns/format';

/** "12 May 2026", in the device's time zone. */
export const dayLabel = (time: number): string => format(time, 'd MMM yyyy');
