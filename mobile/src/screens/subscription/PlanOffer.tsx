import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  buyPlan,
  restorePlan,
  type BillingOutcome,
} from '../../billing/actions';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import PlanRow from '../../components/subscription/PlanRow';
import { t } from '../../i18n';
import type { Billing, PlanId } from '../../platform/billing/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { palette } from '../../theme';
import { usePlans } from './usePlans';

interface Props {
  billing: Billing;
}

/** The Subscription screen for someone who has no subscription. */
export default function PlanOffer({ billing }: Props) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { plans, retry } = usePlans(billing, isOnline);
  const [chosen, setChosen] = useState<PlanId>();
  const [busy, setBusy] = useState<'buy' | 'restore'>();
  const [outcome, setOutcome] = useState<BillingOutcome>();
  const selected = chosen ?? plans?.[0]?.productId;

  async function follow(task: typeof busy, ending: Promise<BillingOutcome>) {
    setBusy(task);
    setOutcome(undefined);
    setOutcome(await ending);
    setBusy(undefined);
  }

  return (
    <>
      <View>
        <AppText variant="section">{t('subscription.pitch')}</AppText>
        <AppText tone="secondary">{t('subscription.pitchDetail')}</AppText>
      </View>
      {!plans && (
        <ActivityIndicator
          aria-label={t('subscription.loading')}
          color={palette.gold}
        />
      )}
      {plans?.length ? (
        <Card divided role="radiogroup" aria-label={t('subscription.plans')}>
          {plans.map(plan => (
            <PlanRow
              key={plan.productId}
              plan={plan}
              selected={plan.productId === selected}
              onPress={() => setChosen(plan.productId)}
            />
          ))}
        </Card>
      ) : null}
      {!isOnline && <Notice text={t('subscription.offline')} />}
      {isOnline && plans?.length === 0 && (
        <Notice
          text={t('subscription.noPlans')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {outcome && outcome !== 'granted' && (
        <Notice text={t(`subscription.outcome.${outcome}`)} />
      )}
      <Button
        label={t('subscription.subscribe')}
        disabled={!isOnline || !selected || !!busy}
        busy={busy === 'buy'}
        onPress={() =>
          selected && follow('buy', dispatch(buyPlan(billing, selected)))
        }
      />
      <Button
        variant="secondary"
        label={t('subscription.restore')}
        disabled={!isOnline || !!busy}
        busy={busy === 'restore'}
        onPress={() => follow('restore', dispatch(restorePlan(billing)))}
      />
    </>
  );
}
