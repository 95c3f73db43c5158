import { lightFormat } from 'date-fns/lightFormat';

type Moment = Date | string | number;

/** The date on the phone's own calendar. */
export const localDate = (moment: Moment = new Date()) => lightFormat(moment, 'yyyy-MM-dd');

/** The time on the phone's own clock, in 24 hours like every time in the app. */
export const localTime = (moment: Moment) => lightFormat(moment, 'HH:mm');
