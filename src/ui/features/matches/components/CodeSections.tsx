import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowSection, Typography } from '@ui/shared/components';
import { useCopyText } from '@ui/shared/feedback';

import type { MatchSectionProps } from '../hooks/useMatchActions';

function CodeRow({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText(t('matches.codeCopied'));
  return (
    <ListRow
      title={
        <Typography selectable variant="subheading">
          {code}
        </Typography>
      }
      action={
        <Button
          variant="soft"
          size="small"
          icon="content-copy"
          label={t('matches.copy')}
          accessibilityLabel={`${t('matches.copy')} ${code}`}
          onPress={() => copyText(code)}
        />
      }
    />
  );
}

/** The team's codes and the referees' codes. An empty list shows only to those who can fill it. */
export function CodeSections({ match, actions }: MatchSectionProps): ReactNode {
  const { t } = useTranslation();
  const isEditable = { codes: match.canEditSide, refereeCodes: match.canSetRefereeCodes };
  return (['codes', 'refereeCodes'] as const).map(fieldName => {
    const codes = match[fieldName] ?? [];
    const action = isEditable[fieldName] ? actions.codes : undefined;
    if (codes.length === 0 && !action) return null;
    return (
      <RowSection
        key={fieldName}
        title={t(`matches.${fieldName}`)}
        rows={codes.map((code, index) => (
          <CodeRow key={index} code={code} />
        ))}
        emptyIcon="key-outline"
        emptyMessage={t('matches.noCodes')}
        action={action}
      />
    );
  });
}
