import { sortBy } from 'es-toolkit';
import { startTransition, useEffect, useState } from 'react';

interface Turn {
  rank: number;
  take: () => void;
}

const waiting = new Set<Turn>();
let current: Turn | undefined;

function giveNextTurn() {
  if (current && waiting.has(current)) return;
  [current] = sortBy([...waiting], ['rank']);
  if (current) startTransition(current.take);
}

/**
 * Whatever is drawn in the background takes turns, the lowest rank first. Each turn is one render, so a tap
 * waits for one small piece at most, and throws away the work on no more than that.
 */
export function useHasHadTurn(isWaiting = true, rank = Infinity) {
  const [hasHadTurn, setHasHadTurn] = useState(false);
  useEffect(() => {
    if (!isWaiting || hasHadTurn) return;
    const turn = { rank, take: () => setHasHadTurn(true) };
    waiting.add(turn);
    queueMicrotask(giveNextTurn);
    return () => {
      waiting.delete(turn);
      queueMicrotask(giveNextTurn);
    };
  }, [isWaiting, hasHadTurn, rank]);
  return hasHadTurn;
}
