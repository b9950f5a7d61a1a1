import { AccessibilityInfo } from 'react-native';

// Until the system answers, nothing moves.
let reduced = true;

function remember(value: boolean) {
  reduced = value;
}

export function followReducedMotion(): () => void {
  AccessibilityInfo.isReduceMotionEnabled().then(remember, () => {});
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    remember,
  );
  return () => subscription.remove();
}

export function prefersReducedMotion(): boolean {
  return reduced;
}
