import { HOST } from '../local';

export const MAIL_PORTS = { smtp: 2525, inbox: 8025 };
export const INBOX_URL = `http://${HOST}:${MAIL_PORTS.inbox}`;
