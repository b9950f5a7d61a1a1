import type { CurrencyCode } from '@rates/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import ScreenFrame from '../../components/common/ScreenFrame';
import LastUpdated from '../../components/prices/LastUpdated';
import NoPrices from '../../components/prices/NoPrices';
import PullToRefresh from '../../components/prices/PullToRefresh';
import CurrencyTable from '../../components/rates/CurrencyTable';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectHasBankQuotes } from '../../store/rateSelectors';

export default function CurrencyListScreen() {
  const navigation = useNavigation();
  const hasPrices = useAppSelector(selectHasBankQuotes);
  const open = useCallback(
    (currency: CurrencyCode) => navigation.navigate('BankRates', { currency }),
    [navigation],
  );

  return (
    <ScreenFrame
      title={t('rates.title')}
      aside={<LastUpdated />}
      refreshControl={<PullToRefresh />}
    >
      {hasPrices ? <CurrencyTable onOpen={open} /> : <NoPrices />}
    </ScreenFrame>
  );
}
