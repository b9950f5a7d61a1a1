import { parseClockTime } from '@rates/contract';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from '../common/AppText';
import TextField from '../common/TextField';

// Android's keypad has no colon, but "23.00" and "2300" are read too.
const KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  problem: string | undefined;
  /** Otherwise a problem waits until the user has finished typing. */
  insists: boolean;
  disabled: boolean;
}

export default function TimeField({
  label,
  value,
  onChange,
  problem,
  insists,
  disabled,
}: Props) {
  const [isTyping, setIsTyping] = useState(false);
  const shownProblem = insists || !isTyping ? problem : undefined;
  return (
    <View style={styles.field}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <TextField
        label={label}
        placeholder=""
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsTyping(true)}
        onBlur={() => {
          setIsTyping(false);
          const tidy = parseClockTime(value);
          if (tidy !== null && tidy !== value) {
            onChange(tidy);
          }
        }}
        keyboardType={KEYPAD}
        selectTextOnFocus
        editable={!disabled}
        invalid={shownProblem !== undefined}
      />
      {shownProblem && (
        <AppText role="alert" variant="caption" tone="down">
          {shownProblem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
