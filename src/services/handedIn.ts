import * as z from 'zod';
import type { DeviceParts } from '@/device/parts';

const settingsSchema = z.object({
  projectId: z.string().min(1),
  apiKey: z.string().min(1),
  apiUrl: z.url().transform((url) => url.replace(/\/+$/, '')),
  authEmulatorUrl: z.url().optional(),
});

export interface LaunchParts {
  settings: Partial<Record<keyof z.input<typeof settingsSchema>, unknown>>;
  device: DeviceParts;
}

let handed: LaunchParts;

/** The one door for settings and device parts: entry points and tests both come through it. */
export function handIn(parts: LaunchParts) {
  handed = parts;
}

export const device = () => handed.device;

export const settings = () => settingsSchema.parse(handed.settings);

export const faultySettings = () =>
  settingsSchema.safeParse(handed.settings).error?.issues.map(({ path }) => path.join('.')) ?? [];
