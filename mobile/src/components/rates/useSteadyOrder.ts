import { useEffect, useMemo, useReducer, useRef } from 'react';
import type { PointerEvent } from 'react-native';

// Long enough to cover the gap between a scroll and the tap that follows it.
const SETTLE_AFTER = 800;

type Contact = 'touch' | 'mouse' | 'drag';

/**
 * Holds a list's order while it is touched or scrolling, so that a row never
 * moves from under a finger; its prices still change in place. A new `choice`
 * is the user's own doing and applies at once.
 */
export function useSteadyOrder<Id>(order: Id[], choice: string) {
  const shown = useRef({ order, choice, isBehind: false });
  const held = useRef(false);
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  const { cancel, ...handlers } = useMemo(() => {
    const contacts = new Set<Contact>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function release() {
      held.current = contacts.size > 0;
      if (!held.current && shown.current.isBehind) {
        redraw();
      }
    }
    function hold() {
      held.current = true;
      clearTimeout(timer);
      timer = setTimeout(release, SETTLE_AFTER);
    }
    const begin = (contact: Contact) => () => {
      contacts.add(contact);
      hold();
    };
    const end = (contact: Contact) => () => contacts.delete(contact) && hold();

    return {
      cancel: () => clearTimeout(timer),
      touchProps: {
        onTouchStart: begin('touch'),
        onTouchEnd: end('touch'),
        onTouchCancel: end('touch'),
        onPointerDown: ({ nativeEvent }: PointerEvent) =>
          nativeEvent.pointerType === 'mouse' && begin('mouse')(),
        onPointerUp: end('mouse'),
        onPointerLeave: end('mouse'),
      },
      // Android cancels the touch once the list starts to scroll.
      scrollProps: {
        onScrollBeginDrag: begin('drag'),
        onScrollEndDrag: end('drag'),
        onScroll: () => held.current && hold(),
      },
    };
  }, []);

  useEffect(() => cancel, [cancel]);

  const steady =
    held.current && shown.current.choice === choice
      ? shown.current.order
      : order;
  useEffect(() => {
    shown.current = { order: steady, choice, isBehind: steady !== order };
  });

  return { order: steady, ...handlers };
}
