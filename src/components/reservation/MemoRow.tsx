import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { Icon } from '@/components/common/Icon';
import { TextInput } from '@/components/common/TextInput';
import { useValidationText } from '@/hooks/useValidationText';

import type { ReservationForm } from './useReservationForm';

interface MemoRowProps extends Pick<ReservationForm, 'control'> {
  /** Replaces the text when it changes. */
  storedMemo: string;
}

export function MemoRow({ control, storedMemo }: MemoRowProps) {
  const { t } = useTranslation();
  const getValidationText = useValidationText();
  const {
    field: { ref, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'memo' });

  return (
    <View className="pb-2">
      <View className="flex-row gap-3">
        <View className="pt-4">
          <Icon name="text" color="muted" />
        </View>
        <TextInput
          key={storedMemo}
          ref={ref}
          aria-label={t('reservation.fields.memo')}
          placeholder={t('reservation.fields.memo')}
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          defaultValue={storedMemo}
          onChangeText={onChange}
          onBlur={onBlur}
          style={{ flex: 1, minHeight: 48, paddingTop: 16 }}
        />
      </View>
      <FieldError message={getValidationText(fieldState.error?.message)} />
    </View>
  );
}
