import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@stickside/contract';
import { ListRow, OptionRow, RowGroup } from '@ui/shared/components';
import { storedLanguage, useLanguage } from '@ui/shared/i18n';
import { ScrollContent, Sheet } from '@ui/shared/layout';
import { useStoredValue } from '@ui/shared/runtime';

/** Not translated, so that users find their language from any other. */
const languageNames: Record<Language, string> = { nl: 'Nederlands', en: 'English' };

const languageOptions: (Language | null)[] = [null, 'nl', 'en'];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedLanguage, setSelectedLanguage] = useStoredValue(storedLanguage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(option: Language | null): void {
    setSelectedLanguage(option);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('more.language')}
        trailing={languageNames[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('more.language')} onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            <RowGroup>
              {languageOptions.map(option => (
                <OptionRow
                  key={option ?? 'device'}
                  role="radio"
                  title={option ? languageNames[option] : t('more.deviceLanguage')}
                  isSelected={option === selectedLanguage}
                  onPress={() => selectLanguage(option)}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
