import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import type { NotificationText } from '../../domain/notifications/types';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { PermissionPromptState } from '../../hooks/usePermissionPrompt';
import { createStylesHook } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PromptSheet } from '../common/PromptSheet';

type Props = {
  prompt: PermissionPromptState;
  /** The notification that the user is about to set. */
  example?: NotificationText;
};

export function PermissionPrompt({ prompt, example }: Props): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  return (
    <PromptSheet
      isVisible={prompt.isVisible}
      icon={BellRing}
      title={t('permission.title')}
      body={t('permission.body')}
      confirmLabel={t('permission.allow')}
      onConfirm={prompt.allow}
      cancelLabel={t('permission.notNow')}
      onCancel={prompt.decline}
    >
      {example && (
        <Card style={styles.example}>
          <ListRow icon={Bell} title={example.title} subtitle={example.body} />
        </Card>
      )}
    </PromptSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  example: {
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
}));
