import type { ReactElement } from 'react';
import { AccountSection } from '../../components/account/AccountSection';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { AboutSection } from '../../components/settings/AboutSection';
import { AlertsSection } from '../../components/settings/AlertsSection';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { ProCard } from '../../components/settings/ProCard';
import { PurchasesSection } from '../../components/settings/PurchasesSection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const source = useAppSelector(state => state.entitlement.source);
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('tabs.settings')}
          subtitle={t(`billing.currentPlan.${source}`)}
        />
      }
    >
      <ProCard />
      <AppearanceSection />
      <AlertsSection />
      <AccountSection />
      <PurchasesSection />
      <AboutSection />
    </ScreenLayout>
  );
}
