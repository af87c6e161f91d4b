import type { ReactElement } from 'react';

interface SelectProps {
  label: string;
  /** Titles by value. */
  choices: Record<string, string>;
  value?: string;
  onChange(value: string): void;
}

export function Select({ label, choices, value, onChange }: SelectProps): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {Object.entries(choices).map(([choice, title]) => (
          <option key={choice} value={choice}>
            {title}
          </option>
        ))}
      </select>
    </label>
  );
}
