import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { DialogContext, type DialogRequest, type ShowDialog } from '@/hooks/useDialog';

import { Underlay } from './Underlay';

const MAX_HEIGHT_RATIO = 0.8;

interface DialogCardProps {
  request: DialogRequest;
  onChoose: (value: unknown) => void;
}

function DialogCard({ request, onChoose }: DialogCardProps) {
  const { t } = useTranslation();
  const { title, message, actions, isDestructive, cancelLabel = t('common.cancel') } = request;
  // On iOS a percentage would refer to the Modal's content-sized wrapper and clip the message.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const isRowLayout = actions.length <= 1;
  const buttonClassName = isRowLayout ? 'grow basis-[40%]' : '';

  return (
    <View
      role="alertdialog"
      testID="dialog"
      aria-label={title}
      className="w-full max-w-[360px] gap-3 self-center rounded-card bg-card p-5"
      style={{ maxHeight }}
    >
      <View className="flex-row items-center gap-2">
        <Icon
          name={isDestructive ? 'alert-outline' : 'information-outline'}
          size={24}
          color={isDestructive ? 'danger' : 'accentText'}
        />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {message && (
        <ScrollView>
          <Text color="muted">{message}</Text>
        </ScrollView>
      )}
      <View className={`gap-3 pt-1 ${isRowLayout ? 'flex-row-reverse flex-wrap' : ''}`}>
        {actions.map(({ label, value }) => (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onChoose(value)}
            className={buttonClassName}
          />
        ))}
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => onChoose(undefined)}
          className={buttonClassName}
        />
      </View>
    </View>
  );
}

/** Shows one dialog at a time; a new request cancels the open one. */
export function DialogHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<DialogRequest>();
  const resolveRef = useRef<(value: unknown) => void>(undefined);

  const showDialog = useCallback(
    (newRequest: DialogRequest) =>
      new Promise<unknown>((resolve) => {
        resolveRef.current?.(undefined);
        resolveRef.current = resolve;
        Keyboard.dismiss();
        setRequest(newRequest);
      }),
    [],
  ) as ShowDialog;

  function closeDialog(value: unknown) {
    setRequest(undefined);
    resolveRef.current?.(value);
  }

  return (
    <DialogContext value={showDialog}>
      <Underlay isCovered={request !== undefined}>{children}</Underlay>
      {request && (
        <Portal>
          <Modal
            visible
            onDismiss={() => closeDialog(undefined)}
            overlayAccessibilityLabel={t('common.close')}
            contentContainerStyle={{ marginHorizontal: 20, shadowColor: 'transparent' }}
          >
            <DialogCard request={request} onChoose={closeDialog} />
          </Modal>
        </Portal>
      )}
    </DialogContext>
  );
}
