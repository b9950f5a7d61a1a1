import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { t } from '../../i18n';
import { palette, radius, space, textStyles, TOUCH_TARGET } from '../../theme';
import { MAX_TEXT_SCALE } from './AppText';
import Tappable from './Tappable';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  icon?: ReactNode;
  invalid?: boolean;
}

export default function TextField({
  label,
  icon,
  invalid,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.gold}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...input}
        onFocus={event => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.value === '' && styles.empty]}
      />
      {input.value !== '' && input.editable !== false && (
        <Tappable
          aria-label={`${t('common.clear')}: ${label}`}
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        >
          <X size={16} color={palette.secondary} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    columnGap: space.sm,
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  focused: { borderColor: palette.gold },
  invalid: { borderColor: palette.down },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: palette.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.section.fontSize,
    // Unlike Text, an input does not mirror this under right-to-left.
    textAlign: 'right',
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  empty: { writingDirection: 'rtl' },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
