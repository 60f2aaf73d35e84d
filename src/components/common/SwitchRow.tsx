import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeProvider';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          color={colors.accent}
          hitSlop={12}
        />
      }
    />
  );
}
