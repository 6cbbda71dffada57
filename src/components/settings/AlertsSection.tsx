import { useNavigation } from '@react-navigation/native';
import Blend from 'lucide-react-native/icons/blend';
import Coffee from 'lucide-react-native/icons/coffee';
import Landmark from 'lucide-react-native/icons/landmark';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { EVE_ALERT_TIME } from '../../domain/notifications/eveAlert';
import { OVERLAP_PAIRS } from '../../domain/schedule/overlaps';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { selectIsPro, selectSettings } from '../../store/selectors';
import type { AppThunk } from '../../store/types';
import { changeSetting } from '../../store/userData/edits';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { TintedLabel } from '../common/TintedLabel';
import { ToggleRow } from '../common/ToggleRow';
import { NotificationBanner } from '../notifications/NotificationBanner';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { DigestTimeRow } from './DigestTimeRow';

const DEFAULT_DIGEST_TIME = '07:00';
const BANK_IDS = ['FED', 'ECB', 'BOJ', 'BOE'] as const;

export function AlertsSection(): ReactElement {
  const { t, formatWallTime } = useLocalizer();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const prompt = usePermissionPrompt();
  const isPro = useAppSelector(selectIsPro);
  const { dstAlerts, overlapAlerts, cbAlerts, digestTime } =
    useAppSelector(selectSettings);
  const isDigestOn = digestTime !== null;
  const separator = t('common.listSeparator');
  const digestRowProps = {
    icon: Coffee,
    title: t('settings.digest'),
    subtitle: t('settings.digestDetail'),
  };

  function switchAlert(isOn: boolean, edit: AppThunk): void {
    if (isOn) {
      prompt.runAfterPrompt(() => dispatch(edit));
    } else {
      dispatch(edit);
    }
  }

  return (
    <>
      <SectionHeader title={t('settings.alerts')} />
      {(dstAlerts || overlapAlerts || cbAlerts || isDigestOn) && (
        <NotificationBanner />
      )}
      <RowGroup>
        <ToggleRow
          icon={Sunrise}
          title={t('settings.dstAlerts')}
          subtitle={t('settings.dstAlertsDetail', {
            time: formatWallTime(EVE_ALERT_TIME),
          })}
          isOn={dstAlerts}
          onChange={isOn => switchAlert(isOn, changeSetting('dstAlerts', isOn))}
        />
        <ToggleRow
          icon={Blend}
          title={t('settings.overlapAlerts')}
          subtitle={OVERLAP_PAIRS.map(({ id }) => t(`overlapNames.${id}`)).join(
            separator,
          )}
          isOn={overlapAlerts}
          onChange={isOn =>
            switchAlert(isOn, changeSetting('overlapAlerts', isOn))
          }
        />
        <ToggleRow
          icon={Landmark}
          title={t('settings.cbAlerts')}
          subtitle={BANK_IDS.map(id => t(`bankCodes.${id}`)).join(separator)}
          isOn={cbAlerts}
          onChange={isOn => switchAlert(isOn, changeSetting('cbAlerts', isOn))}
        />
        {isPro ? (
          <ToggleRow
            {...digestRowProps}
            isOn={isDigestOn}
            onChange={isOn =>
              switchAlert(
                isOn,
                changeSetting('digestTime', isOn ? DEFAULT_DIGEST_TIME : null),
              )
            }
          />
        ) : (
          <ListRow
            {...digestRowProps}
            trailing={<TintedLabel label={t('common.pro')} color="accent" />}
            onPress={() => navigation.navigate('Paywall', { reason: 'digest' })}
          />
        )}
        {isDigestOn && <DigestTimeRow time={digestTime} />}
      </RowGroup>
      <PermissionPrompt prompt={prompt} />
    </>
  );
}
