import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme';

export default function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
});
