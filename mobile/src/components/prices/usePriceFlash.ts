import { directionOf, SECOND, type SidePrice } from '@rates/contract';
import { useEffect, useRef, useState } from 'react';
import { prefersReducedMotion } from '../../platform/reducedMotion';

const FLASH_FOR = 1.5 * SECOND;

/**
 * The direction of a price that has just changed on screen, and otherwise
 * "flat". A recycled row gets another `subject`, which is no change.
 */
export function usePriceFlash(subject: string, value: SidePrice) {
  const { price } = value;
  const shown = useRef({ subject, price });
  const [flashing, setFlashing] = useState<string | null>(null);

  useEffect(() => {
    const before = shown.current;
    shown.current = { subject, price };
    const changed = before.subject === subject && before.price !== price;
    if (changed && !prefersReducedMotion()) {
      setFlashing(subject);
      const timer = setTimeout(() => setFlashing(null), FLASH_FOR);
      return () => {
        clearTimeout(timer);
        setFlashing(null);
      };
    }
  }, [subject, price]);

  return flashing === subject ? directionOf(value) : 'flat';
}
