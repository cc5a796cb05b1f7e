import type { ReactNode } from 'react';
import { CARD_CLASSES } from '../../components/ui/Card';
import { PageHeader } from '../../components/ui/PageHeader';
import { Brand } from './Brand';
import { LanguageButton } from './LanguageButton';

interface StandalonePageProps {
  title: string;
  description: string;
  isWide?: boolean;
  children?: ReactNode;
}

/** A centred card for the pages that have no menu. */
export function StandalonePage({ title, description, isWide, children }: StandalonePageProps) {
  return (
    <main
      className={`mx-auto flex min-h-dvh flex-col justify-center gap-4 p-4 ${isWide ? 'max-w-3xl' : 'max-w-md'}`}
    >
      <div className="flex items-center justify-between">
        <Brand />
        <LanguageButton />
      </div>
      <div className={`${CARD_CLASSES} flex flex-col gap-5 p-6`}>
        <PageHeader title={title} description={description} />
        {children}
      </div>
    </main>
  );
}
