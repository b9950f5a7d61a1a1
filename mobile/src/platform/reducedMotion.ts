import { AccessibilityInfo } from 'react-native';

// Until the system answers, nothing moves.
let reduced = true;

function remember(value: boolean) {
  reduced = value;
}

AccessibilityInfo.isReduceMotionEnabled().then(remember, () => {});
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export function prefersReducedMotion(): boolean {
  return reduced;
}
