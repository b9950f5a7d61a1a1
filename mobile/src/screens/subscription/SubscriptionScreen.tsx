import { selectBilling } from '../../billing/actions';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import LinkRow from '../../components/common/LinkRow';
import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/screenProps';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import PlanOffer from './PlanOffer';

export default function SubscriptionScreen({
  navigation,
}: StackScreenProps<'Subscription'>) {
  const dispatch = useAppDispatch();
  const billing = useAppSelector(selectBilling);
  const heldPlan = useAppSelector(
    ({ entitlement }) => entitlement.adFree && entitlement.productId,
  );

  if (!billing) {
    return (
      <ScreenFrame title={t('subscription.title')}>
        <EmptyState
          title={t('subscription.phoneOnly.title')}
          message={t('subscription.phoneOnly.message')}
        />
      </ScreenFrame>
    );
  }

  const { manage } = billing;
  const reportFailure = () =>
    dispatch(toastShown(t('subscription.outcome.failed')));
  return (
    <ScreenFrame title={t('subscription.title')}>
      {heldPlan ? (
        <EmptyState
          title={t('subscription.active')}
          message={t(`subscription.plan.${heldPlan}.name`)}
          action={
            manage && {
              label: t('subscription.manage'),
              variant: 'secondary',
              onPress: () => manage(heldPlan).catch(reportFailure),
            }
          }
        />
      ) : (
        <PlanOffer billing={billing} />
      )}
      <AppText variant="caption" tone="secondary">
        {t('subscription.renewal')}
      </AppText>
      <Card divided>
        <LinkRow
          title={t('subscription.terms')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </ScreenFrame>
  );
}
