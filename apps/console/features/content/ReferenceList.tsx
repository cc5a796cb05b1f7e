import { parseReference } from '@salpim/domain/links';
import type { ReactNode } from 'react';

export function ExternalLink({ href, children }: { href: string; children: ReactNode }) {
  return (
    <a href={href} target="_blank" rel="noreferrer" className="text-brand underline">
      {children}
    </a>
  );
}

export function ReferenceList({ references }: { references: string[] }) {
  return (
    <ol className="list-decimal space-y-1 pl-5 text-sm wrap-anywhere text-muted">
      {references.map(parseReference).map(({ title, url }, index) => (
        <li key={index}>{url ? <ExternalLink href={url}>{title}</ExternalLink> : title}</li>
      ))}
    </ol>
  );
}
