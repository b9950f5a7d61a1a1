import type { ComponentType } from 'react';
import PlaceholderAd from './PlaceholderAd';

/** What an ad network must supply. It is never mounted for a subscriber. */
export interface AdSlot {
  Banner: ComponentType;
}

export const adSlot: AdSlot = { Banner: PlaceholderAd };
