import { useState } from 'react';
import { View } from 'react-native';
import { day } from '#domain/schemas/common.js';
import { useTheme } from '../../styles';

// At 16 px or more, Safari doesn't zoom in on a focused input.
const INVISIBLE = { position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0, fontSize: 16 };

/** Lays the browser's own date input, unseen, over its children. Days are `YYYY-MM-DD`. */
export function DatePicker({ label, value, min, max, onChange, style, children }) {
  const { colors, dark } = useTheme();
  // While a date is typed, the input passes through days like 0020-01-05, which it must keep and nobody else see.
  const [typing, setTyping] = useState(null);
  const [focused, setFocused] = useState(false);

  function change({ target }) {
    const whole = day.safeParse(target.value).success;
    setTyping(whole ? null : target.value);
    if (whole) onChange(target.value);
  }

  return (
    <View style={[style, focused && { boxShadow: `0 0 0 2px ${colors.primary}`, borderRadius: 12 }]}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={typing ?? value ?? ''}
        min={min}
        max={max}
        onChange={change}
        onClick={({ currentTarget }) => currentTarget.showPicker?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setTyping(null);
        }}
        style={{ ...INVISIBLE, cursor: 'pointer', colorScheme: dark ? 'dark' : 'light' }}
      />
    </View>
  );
}
