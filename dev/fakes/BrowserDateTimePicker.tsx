import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, INPUT_PATTERNS[mode])}
      onChange={({ target }) => {
        if (target.value !== '') onChange(parse(target.value, INPUT_PATTERNS[mode], value));
      }}
      style={{
        colorScheme: scheme,
        color: colors.text,
        background: colors.inset,
        font: `22px ${FONT_FAMILIES.bold}`,
        border: 0,
        borderRadius: 12,
        padding: 20,
      }}
    />
  );
}
