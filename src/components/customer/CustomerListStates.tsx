import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { routes } from '@/navigation/routes';
import { useTheme } from '@/theme/ThemeProvider';

import type { TagFilter } from './useTagFilter';

/** Most chart searches end sooner, and an indicator would only flicker. */
const PROGRESS_DELAY_MS = 250;

export function NoCustomersState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account"
      title={t('customer.empty.title')}
      message={t('customer.empty.message')}
    >
      <Button
        icon="plus"
        label={t('common.add')}
        onPress={() => router.push(routes.editCustomer({}))}
      />
      <Button
        variant="text"
        label={t('customer.empty.import')}
        onPress={() => router.push(routes.importCustomers)}
      />
    </EmptyState>
  );
}

export function NoResultsState({ text, tagFilter }: { text: string; tagFilter: TagFilter }) {
  const { t } = useTranslation();
  const hasTagFilter = tagFilter.tagIds.length > 0;
  // Text with digits or an at sign is a phone number or an address, not a name.
  const name = /[\d@]/.test(text.normalize('NFKC')) ? undefined : text.trim();
  // Compact, so that the action stays above the keyboard.
  return (
    <EmptyState
      isCompact
      icon="magnify"
      title={t('customer.noResults.title')}
      message={t(`customer.noResults.${hasTagFilter ? 'tagMessage' : 'searchMessage'}`)}
    >
      {hasTagFilter ? (
        <Button
          variant="secondary"
          label={t('customer.noResults.clearTags')}
          onPress={tagFilter.clearTags}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('customer.noResults.add')}
          onPress={() => router.push(routes.editCustomer({ name }))}
        />
      )}
    </EmptyState>
  );
}

export function ChartSearchProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(PROGRESS_DELAY_MS)}>
      <View className="flex-row items-center justify-center gap-2 py-4">
        <ActivityIndicator aria-hidden size="small" color={colors.muted} />
        <Text variant="secondary" color="muted">
          {t('customer.search.searchingCharts')}
        </Text>
      </View>
    </Animated.View>
  );
}
