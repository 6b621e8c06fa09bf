import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup, Section } from '@ui/shared/components';
import { FileRow } from '@ui/shared/files';
import { DetailScreen } from '@ui/shared/layout';
import { LinkedText } from '@ui/shared/links/LinkedText';
import type { ScreenProps } from '@ui/shared/navigation';
import { spacing, textStyles } from '@ui/shared/theme';

import { NewsHero } from '../components/NewsHero';
import { NewsMenu } from '../components/NewsMenu';
import { useNewsItemQuery } from '../hooks/newsQueries';

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactNode {
  const { t } = useTranslation();
  const itemQuery = useNewsItemQuery(route.params.id);
  const summary = itemQuery.data ?? route.params.summary;
  return (
    <DetailScreen
      title={t('common.tabs.News')}
      scrolledTitle={summary?.title}
      action={itemQuery.data?.canEdit && <NewsMenu item={itemQuery.data} />}
      hero={summary && <NewsHero item={summary} />}
      query={itemQuery}
    >
      {({ body, attachments }) => (
        <>
          {body === '' ? null : (
            <LinkedText text={body} variant="subheading" weight="regular" style={styles.body} />
          )}
          {attachments.length > 0 && (
            <Section size="large" title={t('news.attachments')}>
              <RowGroup>
                {attachments.map(file => (
                  <FileRow key={file.id} file={file} files={attachments} />
                ))}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: spacing.xs, lineHeight: textStyles.heading.lineHeight },
});
