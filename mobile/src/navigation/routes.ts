import type { BankId, CurrencyCode, GoldItem } from '@rates/contract';

export const TAB_NAMES = ['Currencies', 'Gold', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export type TabRoutes = Record<TabName, undefined>;

export type ChartSubject =
  { bankId: BankId; currency: CurrencyCode } | { item: GoldItem };

export type StackRoutes = {
  Tabs: undefined;
  BankRates: { currency: CurrencyCode };
  RateChart: ChartSubject;
  NotificationSettings: undefined;
  Subscription: undefined;
  About: undefined;
};
