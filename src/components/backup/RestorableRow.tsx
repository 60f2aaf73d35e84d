import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';

interface RestorableRowProps {
  title: string;
  subtitle: string;
  actionLabel: string;
  deleteLabel: string;
  isDisabled: boolean;
  onAction: () => void;
  onDelete: () => void;
}

/** A copy of the data that can be brought back or deleted. */
export function RestorableRow({
  title,
  subtitle,
  actionLabel,
  deleteLabel,
  isDisabled,
  onAction,
  onDelete,
}: RestorableRowProps) {
  const { t } = useTranslation();
  const getLabel = (label: string) => t('common.labelWithValue', { label, value: title });

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <View className="-mr-3 max-w-[60%] flex-row items-center">
          <Pressable
            role="button"
            aria-label={getLabel(actionLabel)}
            disabled={isDisabled}
            onPress={() => onAction()}
            className={`min-h-11 shrink justify-center active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
          >
            <View className="rounded-full bg-accentTint px-3.5 py-1.5">
              <Text variant="secondary" isBold color="accentText" className="text-center">
                {actionLabel}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={getLabel(deleteLabel)}
            isDisabled={isDisabled}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}
