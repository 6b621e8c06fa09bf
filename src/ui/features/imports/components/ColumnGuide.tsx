import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Card, Inline, Section, Stack, Tag, Typography } from '@ui/shared/components';
import { ScrollContent } from '@ui/shared/layout';

import type { ImportKind } from '../hooks/importQueries';

const columnGroups = {
  members: [
    { title: 'required', key: 'memberName' },
    { title: 'optional', key: 'memberDetails' },
    { title: 'forChildren', key: 'parents' },
  ],
  matches: [
    { title: 'required', key: 'fixture' },
    { title: 'optional', key: 'matchDetails' },
  ],
  poule: [
    { title: 'forResults', key: 'results' },
    { title: 'forStandings', key: 'standings' },
  ],
} as const;

/** Lists the column headers that an import of `kind` accepts. */
export function ColumnGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Typography color="textMuted">{t('imports.introduction')}</Typography>
      {columnGroups[kind].map(({ title, key }) => (
        <Section key={key} title={t(`imports.${title}`)}>
          <Card isPadded>
            <Stack>
              <Inline gap="xs" wraps>
                {t(`imports.headers.${key}`)
                  .split(', ')
                  .map(header => (
                    <Tag key={header} label={header} tone="primary" />
                  ))}
              </Inline>
              <Caption>{t(`imports.headerHints.${key}`)}</Caption>
            </Stack>
          </Card>
        </Section>
      ))}
    </ScrollContent>
  );
}
