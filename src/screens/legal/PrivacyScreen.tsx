import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { LegalDocument } from '../../components/legal/LegalDocument';
import { LegalSection } from '../../components/legal/LegalSection';
import { useLocalizer } from '../../hooks/useLocalizer';

const SECTIONS = [
  'device',
  'schedule',
  'account',
  'logs',
  'purchases',
  'deletion',
] as const;

/** Must match "What the server stores" in docs/server.md. */
const SERVER_RECORDS = [
  'identity',
  'records',
  'sessions',
  'codes',
  'counters',
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useLocalizer();
  const serverRecords = SERVER_RECORDS.map(name =>
    t(`privacy.account.${name}`),
  );
  return (
    <LegalDocument
      title={t('privacy.title')}
      icon={ShieldCheck}
      summary={t('privacy.summary')}
      introduction={t('privacy.introduction')}
    >
      {SECTIONS.map(name => (
        <LegalSection
          key={name}
          title={t(`privacy.${name}.title`)}
          body={t(`privacy.${name}.body`)}
          items={name === 'account' ? serverRecords : undefined}
        />
      ))}
    </LegalDocument>
  );
}
