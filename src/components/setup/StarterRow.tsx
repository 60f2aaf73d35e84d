import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';

interface StarterRowProps {
  /** Empty for a row that the owner added, which opens with its fields. */
  title: string;
  subtitle: string;
  /** Opens the fields, so that their error shows. */
  isInvalid?: boolean;
  onRemove: () => void;
  /** The fields that replace the summary once it is tapped. */
  children: ReactNode;
}

export function StarterRow({ title, subtitle, isInvalid, onRemove, children }: StarterRowProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(title === '');
  if (isInvalid && !isEditing) setIsEditing(true);

  return (
    <View className="-mr-2 flex-row items-start gap-1">
      <View className="flex-1">
        {isEditing ? (
          <View className="gap-2 py-3">{children}</View>
        ) : (
          <ListRow
            title={title}
            subtitle={subtitle}
            hasChevron={false}
            trailing={<Icon name="pencil-outline" size={20} color="muted" />}
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      <View className={isEditing ? 'pt-5' : 'self-center'}>
        <IconButton
          icon="close"
          color="muted"
          label={t('setup.remove', { name: title || t('setup.newService') })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
