import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { LegalDocument } from '../../components/legal/LegalDocument';
import { LegalSection } from '../../components/legal/LegalSection';
import { useLocalizer } from '../../hooks/useLocalizer';

const SECTIONS = [
  'schedule',
  'alarms',
  'subscriptions',
  'lifetime',
  'expiry',
  'liability',
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <LegalDocument
      title={t('terms.title')}
      icon={Scale}
      summary={t('terms.summary')}
      introduction={t('terms.introduction')}
    >
      {SECTIONS.map(name => (
        <LegalSection
          key={name}
          title={t(`terms.${name}.title`)}
          body={t(`terms.${name}.body`)}
        />
      ))}
    </LegalDocument>
  );
}
