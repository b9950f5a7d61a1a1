import type { CurrencyCode } from '@rates/contract';
import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import { BADGE_SIZE } from '../common/Badge';
import { FLAG_IMAGES } from './flagImages';

interface Props {
  currency: CurrencyCode;
  size?: number;
}

function Flag({ currency, size = BADGE_SIZE }: Props) {
  return (
    <View aria-hidden>
      <Image
        source={FLAG_IMAGES[currency]}
        alt=""
        style={{ width: size, height: size }}
      />
    </View>
  );
}

export default memo(Flag);
