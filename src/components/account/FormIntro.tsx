import { View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { Illustration } from '@/components/common/Illustration';
import { Text } from '@/components/common/Text';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntro({ icon, title, message }: FormIntroProps) {
  return (
    <View className="items-center gap-2 px-2 pb-2 pt-3">
      <Illustration icon={icon} size={96} />
      <Text role="heading" variant="title" className="pt-1 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
