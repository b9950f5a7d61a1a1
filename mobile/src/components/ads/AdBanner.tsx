import { StyleSheet, View } from 'react-native';
import { selectShowsAds } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { GUTTER, space } from '../../theme';
import { adSlot } from './adSlot';

export default function AdBanner() {
  const showsAds = useAppSelector(selectShowsAds);
  return (
    showsAds && (
      <View testID="ad-banner" style={styles.slot}>
        <adSlot.Banner />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
});
