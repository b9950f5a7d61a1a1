import { GOLD_SOURCE_NAMES } from '@rates/contract';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ScreenFrame from '../../components/common/ScreenFrame';
import { t } from '../../i18n';
import { space } from '../../theme';
import { isolateLtr } from '../../utils/bidi';

const TOPICS = ['sources', 'terms', 'privacy', 'credits'] as const;

const NAMES = {
  goldSource: isolateLtr(GOLD_SOURCE_NAMES.isagha),
  goldFallback: isolateLtr(GOLD_SOURCE_NAMES['gold-price-today']),
};

export default function AboutScreen() {
  return (
    <ScreenFrame title={t('settings.about')}>
      {TOPICS.map(topic => (
        <Card key={topic} style={styles.topic}>
          <AppText role="heading" aria-level={2} variant="section">
            {t(`settings.topics.${topic}.title`)}
          </AppText>
          {t(`settings.topics.${topic}.paragraphs`, {
            ...NAMES,
            returnObjects: true,
          }).map(paragraph => (
            <AppText key={paragraph} tone="secondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  topic: { gap: space.sm },
});
