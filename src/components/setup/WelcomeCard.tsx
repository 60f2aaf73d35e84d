import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Illustration } from '@/components/common/Illustration';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { routes } from '@/navigation/routes';
import { useDismissSetupMutation } from '@/store/api/setupApi';

export function WelcomeCard() {
  const { t } = useTranslation();
  const [dismissSetup] = useDismissSetupMutation();
  const dismissAction = useAction(() => dismissSetup().unwrap());

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Illustration icon="storefront" size={64} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {t('setup.welcome.title')}
          </Text>
          <Text variant="secondary" color="muted">
            {t('setup.welcome.message')}
          </Text>
        </View>
      </View>
      <Button label={t('setup.welcome.start')} onPress={() => router.navigate(routes.setup)} />
      <View className="-mx-3 -my-2 flex-row flex-wrap justify-around">
        <Button
          variant="text"
          label={t('setup.welcome.restore')}
          onPress={() => router.navigate(routes.backup)}
        />
        <Button variant="text" label={t('setup.welcome.dismiss')} onPress={dismissAction.run} />
      </View>
    </Card>
  );
}
