import type { Files } from '@/device/parts';

const savedUris: string[] = [];

/** Keeps files in memory, and shares one by downloading it. */
export const browserFiles: Files = {
  save({ bytes, contentType, fileName }) {
    const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
    savedUris.push(uri);
    return { uri, contentType, fileName };
  },
  share({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    return Promise.resolve();
  },
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  removeAll: () => savedUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
};
