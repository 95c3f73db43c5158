import { useState } from 'react';

export function useHasBeen(isNow: boolean) {
  const [hasBeen, setHasBeen] = useState(isNow);
  if (isNow && !hasBeen) setHasBeen(true);
  return hasBeen;
}
