import { lightFormat } from 'date-fns/lightFormat';

/** The date on the phone's own calendar. */
export const localDate = (moment = new Date()) => lightFormat(moment, 'yyyy-MM-dd');

/** The time on the phone's own clock, in 24 hours like every time in the app. */
export const localTime = (moment: Date) => lightFormat(moment, 'HH:mm');
