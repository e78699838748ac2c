import { useState } from 'react';
import type { DayInputProps } from './DayInput';

export function DayInput({
  label,
  value,
  onChange,
  min,
  max = '9999-12-31',
  scheme,
  textStyle,
}: DayInputProps) {
  // A half-typed day reads as empty or as the year 0002. It stays here until it is whole.
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      value={typing ?? value ?? ''}
      min={min}
      max={max}
      onChange={({ target }) => {
        const whole = /^[1-9]\d{3}-/.test(target.value);
        setTyping(whole ? null : target.value);
        if (whole) onChange(target.value);
      }}
      onBlur={() => setTyping(null)}
      style={{
        ...textStyle,
        colorScheme: scheme,
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        padding: 0,
        border: 0,
        // The box around it draws the focus ring.
        outline: 'none',
        background: 'none',
      }}
    />
  );
}
