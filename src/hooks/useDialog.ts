import { createContext, use, useMemo } from 'react';

export interface DialogAction<Value = unknown> {
  label: string;
  value: Value;
}

interface DialogOptions {
  title: string;
  message?: string;
  isDestructive?: boolean;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface DialogRequest<Value = unknown> extends DialogOptions {
  actions: DialogAction<Value>[];
}

/** Resolves to the chosen action's value, or to undefined when the dialog is cancelled. */
export type ShowDialog = <Value>(request: DialogRequest<Value>) => Promise<Value | undefined>;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog() {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useDialog requires a DialogHost ancestor');

  return useMemo(
    () => ({
      showDialog,
      requestConfirmation: async ({
        confirmLabel,
        ...options
      }: DialogOptions & { confirmLabel: string }): Promise<boolean> => {
        const actions = [{ label: confirmLabel, value: true }];
        return (await showDialog({ ...options, actions })) ?? false;
      },
    }),
    [showDialog],
  );
}
