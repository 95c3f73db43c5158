import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { Courier } from './courier';

const TIMEOUT_MS = 20_000;

const settingsSchema = z.object({
  /** Such as `smtps://user:password@mail.example.org`. */
  smtpUrl: z.url({ protocol: /^smtps?$/ }),
  from: z.email(),
  passwordPage: z.url().optional(),
});

const refusalSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.number().min(500) });

export function createSmtpCourier(settings: unknown): Courier {
  const { smtpUrl, from, passwordPage } = settingsSchema.parse(settings);
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    // A password never travels unencrypted.
    requireTLS: new URL(smtpUrl).password !== '',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    passwordPage,
    async send({ id, to, ...content }) {
      try {
        await transport.sendMail({
          ...content,
          from: { name: 'Songtally', address: from },
          to: { name: '', address: to },
          messageId: `<${id}.${from}>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return 'sent';
      } catch (error) {
        if (refusalSchema.safeParse(error).success) return 'refused';
        throw error;
      }
    },
  };
}
