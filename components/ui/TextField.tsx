import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';
import { TEXT_STYLES } from '@/lib/theme/typography';

import { InlineMessage } from './InlineMessage';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  errorMessage?: string | null;
  /** A button beside the field. */
  accessory?: ReactNode;
}

export function TextField({ label, errorMessage = null, accessory, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focused,
            errorMessage !== null && styles.invalid,
          ]}
          {...props}
        />
        {accessory ? <View>{accessory}</View> : null}
      </View>
      {errorMessage !== null && <InlineMessage text={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
