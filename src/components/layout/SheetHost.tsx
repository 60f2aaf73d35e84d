import { useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { SheetStackContext } from '@/hooks/useSheetStack';

import { Underlay } from './Underlay';

/** Renders a screen's sheets above it, and hides it from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <Portal.Host>
        <Underlay isCovered={sheetIds.length > 0}>{children}</Underlay>
      </Portal.Host>
    </SheetStackContext>
  );
}
