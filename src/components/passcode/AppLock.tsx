import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlusEmblem } from '@/components/plus/PlusEmblem';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { closeLinkGate } from '@/navigation/linkGate';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  enterBackground,
  enterForeground,
  selectIsContentHidden,
  selectIsLocked,
  selectPasscodeSettings,
} from '@/store/lockSlice';

import { LockScreen } from './LockScreen';

const styles = StyleSheet.create({
  visibleContent: { flex: 1 },
  // `display: none` would destroy the native text inputs, and with them what was typed.
  hiddenContent: { flex: 1, opacity: 0, pointerEvents: 'none' },
});

function useScreenPrivacy(isEnabled: boolean): void {
  const { screenPrivacy } = useAdapters();

  useEffect(() => {
    screenPrivacy
      .setEnabled(isEnabled)
      .catch((error) => console.error(`ScreenPrivacy.setEnabled(${isEnabled}) failed`, error));
  }, [screenPrivacy, isEnabled]);
}

/**
 * Covers `children`, which must include every portal, while the app is locked. They mount after the
 * first unlock and then stay mounted, so that drafts survive later locks.
 */
export function AppLock({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useScreenPrivacy(useAppSelector(selectPasscodeSettings).isEnabled);

  useAppStateChange((appState) => {
    if (appState === 'background') dispatch(enterBackground(Date.now()));
    if (appState === 'active') dispatch(enterForeground(Date.now()));
  });

  useEffect(() => {
    if (isContentHidden) return closeLinkGate();
  }, [isContentHidden]);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={isContentHidden ? styles.hiddenContent : styles.visibleContent}
      >
        {hasBeenUnlocked && children}
      </View>
      {isContentHidden && (
        <View className="absolute inset-0 bg-background">
          {isLocked ? (
            <LockScreen />
          ) : (
            <View className="flex-1 items-center justify-center">
              <PlusEmblem icon="lock-outline" size={88} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
