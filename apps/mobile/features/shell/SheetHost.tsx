import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Column } from '../../components/ui/Layout';
import { useOpenSheetCount } from '../../store/sheets';

/**
 * Draws sheets above `children`, and hides `children` from screen readers meanwhile. A sheet's own
 * `aria-modal` does not: iOS applies it only to siblings, and Android ignores it.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <Column grow collapsable={false} aria-hidden={isCovered}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
