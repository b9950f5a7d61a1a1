import { currencyOf, type BankId } from '@rates/contract';
import { useCallback } from 'react';
import ScreenFrame from '../../components/common/ScreenFrame';
import LastUpdated from '../../components/prices/LastUpdated';
import BankTable from '../../components/rates/BankTable';
import Flag from '../../components/rates/Flag';
import type { StackScreenProps } from '../../navigation/screenProps';

export default function BankRatesScreen({
  navigation,
  route,
}: StackScreenProps<'BankRates'>) {
  const { currency } = route.params;
  const openChart = useCallback(
    (bankId: BankId) => navigation.navigate('RateChart', { bankId, currency }),
    [currency, navigation],
  );

  return (
    <ScreenFrame
      title={currencyOf(currency).nameAr}
      badge={<Flag currency={currency} />}
      aside={<LastUpdated />}
      scroll={false}
    >
      <BankTable currency={currency} onOpenChart={openChart} />
    </ScreenFrame>
  );
}
