import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../common/Banner';

type Props = { message: string | undefined };

export function RequestError({ message }: Props): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Banner tone="danger" icon={CircleAlert} message={message} />
  ) : null;
}
