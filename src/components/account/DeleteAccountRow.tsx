import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { deleteAccount } from '../../store/sync/signOut';
import { ListRow } from '../common/ListRow';
import { PromptSheet } from '../common/PromptSheet';
import { RequestError } from './RequestError';
import { useAccountRequest } from '../../hooks/useAccountRequest';

type Props = { email: string };

export function DeleteAccountRow({ email }: Props): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runRequest, isBusy, errorMessage, clearError } = useAccountRequest();

  function handleCancel(): void {
    // A request that has been sent cannot be taken back.
    if (!isBusy) {
      setIsConfirming(false);
      clearError();
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('account.delete')}
        titleColor="danger"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <PromptSheet
        isVisible={isConfirming}
        icon={Trash}
        title={t('account.deleteTitle')}
        body={t('account.deleteBody', { email })}
        confirmLabel={t('account.deleteConfirm')}
        onConfirm={() => runRequest(() => dispatch(deleteAccount()))}
        cancelLabel={t('common.cancel')}
        onCancel={handleCancel}
        isDestructive
        isBusy={isBusy}
      >
        <RequestError message={errorMessage} />
      </PromptSheet>
    </>
  );
}
