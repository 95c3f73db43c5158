/** The key and text under which the app keeps an answer on the device. */
export const savedEntry = (memberId, path, answer, fetchedAt = Date.now()) => [
  `songtally:answers:1:${memberId}:${path}`,
  JSON.stringify({ fetchedAt, answer }),
];
