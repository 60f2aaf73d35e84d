import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ExportResult } from '@/services/export/exportRecords';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface ExportRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  onExport: () => Promise<ExportResult>;
}

export function ExportRow({ icon, tone, onExport, ...textProps }: ExportRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showWarning } = useSnackbar();
  const exportAction = useAction(async () => {
    if ((await onExport()) === 'empty') showWarning(t('dataTransfer.export.empty'));
  });

  return (
    <ListRow
      {...textProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        exportAction.isRunning ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
        ) : (
          <Icon name="export-variant" size={20} color="muted" />
        )
      }
      hasChevron={false}
      onPress={exportAction.run}
    />
  );
}
