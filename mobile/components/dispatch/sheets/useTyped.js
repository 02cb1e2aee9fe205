import { useState } from 'react';

/** What is typed into an ActionSheet. `field(name, errorOf)` gives a Field's props. */
export function useTyped(opening) {
  const [initial] = useState(opening);
  const [values, setValues] = useState(initial);
  const set = (name, value) => setValues((before) => ({ ...before, [name]: value }));
  const fields = Object.keys(initial);
  return {
    values,
    set,
    sheet: { body: values, fields, dirty: fields.some((name) => values[name] !== initial[name]) },
    field: (name, errorOf) => ({
      value: values[name],
      onChangeText: (text) => set(name, text),
      error: errorOf(name),
    }),
  };
}
