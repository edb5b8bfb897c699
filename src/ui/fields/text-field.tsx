import { useId, useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { Icon, type Glyph } from "../controls/icon";
import { Text } from "../controls/text";
import { makeStyles, radius, space, TARGET, typography, useTheme } from "../theme/theme";

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's type and colours, with no frame: its surroundings must show the focus. */
export function Input({ label, style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.dim}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, style]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: Glyph;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({ hideLabel, hint, error, icon, trailing, containerStyle, ...input }: TextFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && <FieldLabel>{input.label}</FieldLabel>}
      <View style={[styles.frame, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} size={18} />}
        <Input
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          {...input}
          style={[styles.framed, input.multiline && styles.multiline, input.style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError id={noteId}>{error}</FieldError>
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption" color="dim">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** The visible twin of a control's accessible name, which screen readers therefore skip. */
export function FieldLabel({ children }: { children: string }) {
  return (
    <Text aria-hidden variant="caption" weight="semibold" color="dim">
      {children}
    </Text>
  );
}

export function FieldError({ id, children }: { id?: string; children: string }) {
  return (
    <Text id={id} role="alert" aria-live="assertive" variant="caption" color="danger">
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: { ...typography.body, color: colors.text, padding: 0, outlineWidth: 0, outlineStyle: "solid" },
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  framed: { flex: 1, minWidth: 0, minHeight: TARGET, paddingVertical: 10, paddingRight: space.md },
  multiline: { minHeight: 2 * TARGET, textAlignVertical: "top" },
}));
