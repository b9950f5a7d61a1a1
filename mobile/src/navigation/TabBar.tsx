import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Banknote from 'lucide-react-native/icons/banknote';
import Gem from 'lucide-react-native/icons/gem';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Tappable from '../components/common/Tappable';
import { t } from '../i18n';
import { palette, space } from '../theme';
import type { TabName } from './routes';

const ICONS = { Currencies: Banknote, Gold: Gem, Settings: SlidersHorizontal };

/** Unlike the library's own bar, it grows with the user's text size. */
export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const Icon = ICONS[name];
        const selected = index === state.index;
        const tone = selected ? 'gold' : 'secondary';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon size={22} color={palette[tone]} />
            <AppText variant="caption" tone={tone} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
  },
});
