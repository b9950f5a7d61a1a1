import { useNavigation } from '@react-navigation/native';
import MasterSwitch from '../../components/alerts/MasterSwitch';
import Card from '../../components/common/Card';
import LinkRow from '../../components/common/LinkRow';
import ListRow from '../../components/common/ListRow';
import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';

export default function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <ScreenFrame title={t('settings.title')}>
      <MasterSwitch />
      <Card divided>
        <LinkRow
          title={t('alerts.title')}
          subtitle={t('settings.alertsNote')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LinkRow
          title={t('subscription.title')}
          subtitle={t('settings.subscriptionNote')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          title={t('settings.language')}
          subtitle={t('settings.languageNote')}
        />
        <LinkRow
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </ScreenFrame>
  );
}
