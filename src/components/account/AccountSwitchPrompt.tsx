import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { LocalDataPolicy } from '../../store/sync/signIn';
import { PromptSheet } from '../common/PromptSheet';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';
import { RequestError } from './RequestError';
import { useAccountRequest } from '../../hooks/useAccountRequest';

const POLICIES: LocalDataPolicy[] = ['merge', 'replace'];

type Props = {
  isVisible: boolean;
  email: string;
  onConfirm(policy: LocalDataPolicy): Promise<void>;
  onCancel(): void;
};

/** Asks what to do with records that belong to another account. */
export function AccountSwitchPrompt({
  isVisible,
  email,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const [chosenPolicy, setChosenPolicy] = useState<LocalDataPolicy>('merge');
  const { runRequest, isBusy, errorMessage } = useAccountRequest();
  return (
    <PromptSheet
      isVisible={isVisible}
      icon={ArrowLeftRight}
      title={t('signIn.switchTitle')}
      body={t('signIn.switchBody', { email })}
      confirmLabel={t('signIn.switchConfirm')}
      onConfirm={() => runRequest(() => onConfirm(chosenPolicy))}
      cancelLabel={t('common.cancel')}
      onCancel={() => !isBusy && onCancel()}
      isBusy={isBusy}
    >
      <RowGroup role="radiogroup">
        {POLICIES.map(policy => (
          <RadioRow
            key={policy}
            title={t(`signIn.${policy}Title`)}
            subtitle={t(`signIn.${policy}Body`)}
            isSelected={policy === chosenPolicy}
            onPress={() => setChosenPolicy(policy)}
          />
        ))}
      </RowGroup>
      <RequestError message={errorMessage} />
    </PromptSheet>
  );
}
