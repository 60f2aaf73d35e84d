import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from 'react';

interface SheetStack {
  /** The screen's open sheets, from back to front. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

/** Registers a sheet with its screen's SheetHost for as long as the caller is mounted. */
export function useSheetStack(): { isCovered: boolean } {
  const stack = use(SheetStackContext);
  if (!stack) throw new Error('useSheetStack requires a SheetHost');
  const { sheetIds, setSheetIds } = stack;
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}
