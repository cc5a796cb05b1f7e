import { Children, useState, type ComponentType, type ReactNode } from 'react';
import { Column } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';

const COLLAPSED_ROW_COUNT = 3;

interface ResultGroupProps {
  title: string;
  Container?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Shows the first few rows of a group until it is expanded, and nothing if it has none. */
export function ResultGroup({ title, Container = Column, children }: ResultGroupProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT;
  return (
    <Section title={title} onSeeAll={isCollapsed ? () => setIsExpanded(true) : undefined}>
      <Container>{isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}</Container>
    </Section>
  );
}
