import type { CurrencyCode } from '@rates/contract';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

let waiting: CurrencyCode | null = null;

/** For a tap on a notification, which may come before the first screen. */
export function openBankRates(currency: CurrencyCode): void {
  waiting = currency;
  openWaitingScreen();
}

export function openWaitingScreen(): void {
  if (waiting && navigationRef.isReady()) {
    navigationRef.navigate('BankRates', { currency: waiting });
    waiting = null;
  }
}
