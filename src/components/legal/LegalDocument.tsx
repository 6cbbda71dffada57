import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { NavigationHeader } from '../common/NavigationHeader';
import { ScreenLayout } from '../common/ScreenLayout';

type Props = {
  title: string;
  icon: LucideIcon;
  summary: string;
  introduction: string;
  children: ReactNode;
};

export function LegalDocument({
  title,
  icon,
  summary,
  introduction,
  children,
}: Props): ReactElement {
  return (
    <ScreenLayout header={<NavigationHeader exit="back" title={title} />}>
      {/* Focusable, or a keyboard could not scroll a page without controls. */}
      <Card isHighlighted tabIndex={0}>
        <ListRow icon={icon} title={summary} subtitle={introduction} />
      </Card>
      {children}
    </ScreenLayout>
  );
}
