import { use } from 'react';
import type { ReactNode } from 'react';
import { ColorSchemeContext } from '@/hooks/use-colors';

interface DateTimeInputProps {
  type: 'date' | 'time' | 'datetime-local';
  label: string;
  value: string;
  onChange(value: string): void;
}

export function DateTimeInput({ type, label, value, onChange }: DateTimeInputProps): ReactNode {
  return (
    <input
      type={type}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-12 rounded-input border border-solid border-border bg-background px-3.5 font-inter text-[15px] text-foreground"
      style={{ colorScheme: use(ColorSchemeContext) }}
    />
  );
}
