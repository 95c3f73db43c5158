export const CHANNEL_TYPE_LOOKS = {
  radio: { icon: 'radio', labelKey: 'channelRadio' },
  tv: { icon: 'tv', labelKey: 'channelTv' },
  stream: { icon: 'headset', labelKey: 'channelStream' },
} as const;

export const COUNT_KEYS = { broadcast: 'playCount', online: 'streamCount' } as const;
