import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CharacterCounter } from './CharacterCounter';
import { colors, fontFamilies, MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { MAX_FONT_SCALE } from '../../../styles/typography';
import { AppText } from '../app-text/AppText';
import { FieldLayout, type FieldDescription } from '../field-layout/FieldLayout';
import { fieldStyles } from '../field-layout/fieldStyles';
import { IconButton } from '../icon-button/IconButton';

const PASSWORD_INPUT_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export interface TextFieldProps extends FieldDescription, Omit<TextInputProps, 'style'> {
  /** A unit before the value, such as `$`. */
  prefix?: string;
  /** A control after the value, such as a Max button. */
  accessory?: ReactNode;
  isPassword?: boolean;
  /** Sets the value in the monospaced font, for amounts and addresses. */
  isFigure?: boolean;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  maxCharacterCount?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  accessory,
  isPassword = false,
  isFigure = false,
  maxCharacterCount,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const valueStyle = [fieldStyles.value, isFigure && styles.figure];
  const counter = maxCharacterCount !== undefined && (
    <CharacterCounter count={inputProps.value?.length ?? 0} maxCount={maxCharacterCount} />
  );

  return (
    <FieldLayout label={label} error={error} hint={hint} counter={counter}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          (isPassword || Boolean(accessory)) && styles.boxWithControl,
        ]}
      >
        {prefix ? (
          <AppText color="muted" style={valueStyle}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? undefined}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accentPressed}
          secureTextEntry={isPassword && !isPasswordVisible}
          style={[styles.input, valueStyle, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {accessory}
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={t(isPasswordVisible ? 'field.hidePassword' : 'field.showPassword')}
            color="muted"
            size="md"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  boxWithControl: { paddingRight: spacing.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.textPrimary,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: { fontFamily: fontFamilies.mono },
  multiline: {
    minHeight: 112,
    maxHeight: 176,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
});
