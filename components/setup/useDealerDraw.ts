import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { drawForDealer } from '@/lib/rules/dealerDraw';
import { useServices } from '@/lib/services/ServicesContext';

const CARD_DELAY_MS = 280;
/** Long enough to read who is tied. */
const REDRAW_DELAY_MS = 1200;

/** Makes a draw, and reveals its cards one at a time. */
export function useDealerDraw(seatCount: number) {
  const { random } = useServices();
  const isMotionReduced = useReducedMotion();

  function createDraw() {
    const draw = drawForDealer(seatCount, random.getUint32);
    return { ...draw, revealedCount: isMotionReduced ? draw.cards.length : 0 };
  }

  const [draw, setDraw] = useState(createDraw);
  const revealedCards = draw.cards.slice(0, draw.revealedCount);
  const nextCard = draw.cards[draw.revealedCount];
  const isBeforeRedraw = (nextCard?.roundIndex ?? 0) > (revealedCards.at(-1)?.roundIndex ?? 0);

  useEffect(() => {
    if (draw.revealedCount === draw.cards.length) return;
    const revealCard = () => setDraw({ ...draw, revealedCount: draw.revealedCount + 1 });
    const timeoutId = setTimeout(revealCard, isBeforeRedraw ? REDRAW_DELAY_MS : CARD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draw, isBeforeRedraw]);

  const roundCards = draw.cards.filter((card) => card.roundIndex === nextCard?.roundIndex);
  return {
    revealedCards,
    /** The seats that can still become the dealer. */
    candidateIndexes: nextCard ? roundCards.map((card) => card.seatIndex) : [draw.dealerSeatIndex],
    isRedrawing: (nextCard?.roundIndex ?? 0) > 0,
    /** Null until the last card is revealed. */
    dealerSeatIndex: nextCard ? null : draw.dealerSeatIndex,
    restartDraw: () => setDraw(createDraw()),
  };
}
