import { useId, useState } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../../styles';
import { Announced } from './Announced';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const KEYPADS = {
  money: { inputMode: 'decimal' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
};

/** The error under a field, or under any other control. */
export function FieldError({ id, message }) {
  if (!message) return null;
  return (
    <Row id={id} role="alert" gap={6} align="flex-start">
      <Icon name="alert-circle" size={15} color="danger" style={{ marginTop: 2 }} />
      <Text variant="small" color="danger">
        {message}
      </Text>
      <Announced text={message} />
    </Row>
  );
}

/**
 * A labelled input. Other props go to the TextInput.
 * @param kind picks the keypad: money (which also shows "$"), decimal, integer, phone, email, name or code
 * @param counter shows how much of `maxLength` is used
 * @param right an element inside the box, after the text
 */
export function Field({
  label,
  hint,
  error,
  kind,
  counter,
  icon,
  suffix,
  right,
  style,
  inputStyle,
  ...rest
}) {
  const { prefix = kind === 'money' ? '$' : undefined, onFocus, onBlur, ...input } = rest;
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const trackFocus = (isFocused, listener) => (event) => {
    setFocused(isFocused);
    listener?.(event);
  };
  const ring = error ? colors.danger : focused && colors.primary;

  return (
    <Stack gap={6} style={style}>
      {Boolean(label) && (
        <Row justify="space-between">
          <Text variant="label">{label}</Text>
          {counter && (
            <Text
              variant="caption"
              color="quiet"
              style={styles.whole}
            >{`${input.value?.length ?? 0}/${input.maxLength}`}</Text>
          )}
        </Row>
      )}
      <View
        style={[styles.box, ring && { borderColor: ring }, focused && { boxShadow: `0 0 0 1px ${ring}` }]}
      >
        {icon && <Icon name={icon} size={18} color="quiet" />}
        {prefix && <Text color="quiet">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.8}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
          {...KEYPADS[kind]}
          {...input}
        />
        {Boolean(suffix) && (
          <Text color="quiet" style={styles.whole}>
            {suffix}
          </Text>
        )}
        {right}
      </View>
      <FieldError id={noteId} message={error} />
      {Boolean(hint) && !error && (
        <Text id={noteId} variant="small" color="quiet">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: space.ms, textAlignVertical: 'top' },
  whole: { flexShrink: 0 },
}));
