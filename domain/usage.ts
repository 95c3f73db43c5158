export const CHANNEL_TYPES = ['radio', 'tv', 'stream'] as const;
export type ChannelType = (typeof CHANNEL_TYPES)[number];

/** Broadcast usages are counted in plays, online ones in streams. */
export const MEDIA = ['broadcast', 'online'] as const;
export type Medium = (typeof MEDIA)[number];

export const mediumOf = (channelType: ChannelType): Medium =>
  channelType === 'stream' ? 'online' : 'broadcast';
