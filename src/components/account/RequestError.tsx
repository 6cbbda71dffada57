import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Banner } from '../common/Banner';

type Props = { message: string | undefined };

export function RequestError({ message }: Props): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Banner tone="danger" icon={CircleAlert} message={message} />
  ) : null;
}
