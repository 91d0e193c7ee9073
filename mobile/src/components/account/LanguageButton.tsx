import { getLanguage, LANGUAGE_NAMES, LANGUAGES } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { BadgeButton, OptionSheet, useFailureToast } from '../common';

export function LanguageButton(): ReactNode {
  const { t, i18n } = useTranslation();
  const reportFailure = useFailureToast();
  const { languageSetting } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const language = getLanguage(i18n);
  return (
    <>
      <BadgeButton
        icon="language-outline"
        color={COLOR.accent}
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(value) => reportFailure(languageSetting.changeLanguage(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
