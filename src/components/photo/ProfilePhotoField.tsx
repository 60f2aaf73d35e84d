import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';

import { PhotoSourcePrompt } from './PhotoSourcePrompt';
import { useDraftPhotos } from './useDraftPhotos';

interface ProfilePhotoFieldProps {
  /** Its initials show while there is no photo. */
  name: string;
  value: string | null;
  onChange: (hash: string | null) => void;
}

export function ProfilePhotoField({ name, value, onChange }: ProfilePhotoFieldProps) {
  const { t } = useTranslation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const label = t(value === null ? 'photo.add' : 'photo.change');
  useDraftPhotos(useMemo(() => (value === null ? [] : [value]), [value]));

  function removePhoto() {
    setIsPromptOpen(false);
    onChange(null);
  }

  return (
    <View className="items-center">
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsPromptOpen(true)}
        className="items-center gap-2 active:opacity-70"
      >
        <View>
          <Avatar name={name.trim()} photoHash={value} size={88} />
          <View className="absolute -bottom-0.5 -right-0.5 size-8 items-center justify-center rounded-full border-2 border-card bg-accent">
            <Icon name="camera" size={16} color="onAccent" />
          </View>
        </View>
        <Text variant="secondary" isBold color="accentText">
          {label}
        </Text>
      </Pressable>
      <PhotoSourcePrompt
        title={label}
        isOpen={isPromptOpen}
        selectionLimit={1}
        onAdd={([hash = null]) => onChange(hash)}
        onClose={() => setIsPromptOpen(false)}
      >
        {value !== null && (
          <ListRow
            title={t('photo.remove')}
            titleColor="danger"
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            onPress={removePhoto}
            hasChevron={false}
          />
        )}
      </PhotoSourcePrompt>
    </View>
  );
}
