import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface FieldButtonProps {
  label: string;
  /** Null shows "Not set". */
  valueText: string | null;
  onPress: () => void;
  onClear?: () => void;
  error?: string;
  /** Marks the field without a message, for an error that is shown under a row of fields. */
  isInvalid?: boolean;
  className?: string;
}

/** An outlined field that opens a picker. */
export function FieldButton({
  label,
  valueText,
  onPress,
  onClear,
  error,
  isInvalid = error !== undefined,
  className,
}: FieldButtonProps) {
  const { t } = useTranslation();
  const value = valueText ?? t('common.notSet');
  return (
    <View className={className}>
      <View
        className={`grow flex-row items-center rounded-field border bg-card ${isInvalid ? 'border-danger' : 'border-border'}`}
      >
        <Pressable
          role="button"
          aria-label={t('common.labelWithValue', { label, value })}
          onPress={() => onPress()}
          className="min-h-[58px] shrink grow justify-center gap-0.5 px-3 py-2 active:opacity-60"
        >
          <Text variant="caption" color={isInvalid ? 'danger' : 'muted'}>
            {label}
          </Text>
          <Text isBold={valueText !== null} color={valueText === null ? 'muted' : 'text'}>
            {value}
          </Text>
        </Pressable>
        {onClear && valueText !== null && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}
