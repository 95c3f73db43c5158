import { escape } from 'es-toolkit';
import express from 'express';
import type { CaughtMail } from './smtpServer';

const MAILS_SHOWN = 200;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  details { border-top: 1px solid #8886; padding: 0.75rem 0 }
  summary { cursor: pointer }
  p { white-space: pre-wrap; overflow-wrap: anywhere }`;

const withLinks = (text: string) =>
  escape(text).replace(/^(http|songtally):\/\/\S+$/gm, '<a href="$&">$&</a>');

const entryOf = ({ to, subject, text, date }: CaughtMail, index: number) => `
  <details ${index === 0 ? 'open' : ''}>
    <summary><b>${escape(subject)}</b> · ${escape(to)} · ${date.toLocaleTimeString()}</summary>
    <p>${withLinks(text)}</p>
  </details>`;

const pageOf = (mails: readonly CaughtMail[]) => `<!doctype html>
  <html lang="en"><title>Songtally’s local inbox</title><style>${STYLE}</style>
  <h1>Local inbox</h1>
  ${mails.slice(-MAILS_SHOWN).reverse().map(entryOf).join('') || '<p>No mail yet.</p>'}`;

/** The caught mail as a page, newest first, and one address's as JSON at `/mails?to=`, oldest first. */
export const createInbox = (mails: readonly CaughtMail[]) =>
  express()
    .get('/', (_request, response) => response.send(pageOf(mails)))
    .get('/mails', ({ query }, response) => response.json(mails.filter(({ to }) => to === query.to)));
