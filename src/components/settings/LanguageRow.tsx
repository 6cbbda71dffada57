import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLocale,
  type Language,
} from '../../i18n/languages';
import { selectSettings } from '../../store/selectors';
import { changeSetting } from '../../store/userData/edits';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';

export function LanguageRow(): ReactElement {
  const { t, language } = useLocalizer();
  const dispatch = useAppDispatch();
  const followsDevice = useAppSelector(
    state => selectSettings(state).locale === null,
  );
  const deviceLanguage = useAppSelector(
    state => resolveLocale(null, state.device.locales).language,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function chooseLanguage(choice: Language | null): void {
    setIsSheetVisible(false);
    dispatch(changeSetting('locale', choice));
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.language')}
      >
        <RowGroup role="radiogroup">
          <RadioRow
            title={t('settings.deviceLanguage')}
            subtitle={LANGUAGE_NAMES[deviceLanguage]}
            isSelected={followsDevice}
            onPress={() => chooseLanguage(null)}
          />
          {LANGUAGES.map(option => (
            <RadioRow
              key={option}
              title={LANGUAGE_NAMES[option]}
              isSelected={!followsDevice && option === language}
              onPress={() => chooseLanguage(option)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
