import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { AppProviders } from '../features/shell/AppProviders';
import './globals.css';

export const metadata: Metadata = { robots: 'noindex' };

export default function RootLayout({ children }: { children: ReactNode }) {
  return (
    <html lang="ko">
      <body>
        <AppProviders>{children}</AppProviders>
      </body>
    </html>
  );
}
