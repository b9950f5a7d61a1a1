import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Section from './Section';

interface Props {
  title: string;
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

export default function ChipGroup({ title, role, children }: Props) {
  return (
    <Section title={title}>
      <View role={role} aria-label={title} style={styles.chips}>
        {children}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
