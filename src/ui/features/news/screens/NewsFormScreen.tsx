import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { newsEditBodySchema, type NewsItem } from '@stickside/contract';
import { Caption } from '@ui/shared/components';
import { ImageField } from '@ui/shared/files';
import {
  FormScreen,
  PendingFormScreen,
  TextField,
  ToggleField,
  useZodForm,
} from '@ui/shared/forms';
import { useRootNavigation, type ScreenProps } from '@ui/shared/navigation';

import { AttachmentsField } from '../components/AttachmentsField';
import { useNewsItemQuery, useSaveNewsItemMutation } from '../hooks/newsQueries';

/** Edits `item`, or publishes a new one. */
function NewsForm({ item }: { item?: NewsItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const saveMutation = useSaveNewsItemMutation(item?.id);
  const form = useZodForm(newsEditBodySchema, {
    title: item?.title ?? '',
    body: item?.body ?? '',
    imageFileId: item?.imageFileId ?? null,
    addedAttachmentFileIds: [],
    removedAttachmentFileIds: [],
    sendPush: !item,
  });
  const { control } = form;
  const pushConfirmation = {
    title: t('news.pushTitle'),
    message: t('news.pushMessage'),
    confirmLabel: t('news.pushConfirm'),
  };
  return (
    <FormScreen
      form={form}
      title={t(item ? 'news.editTitle' : 'news.newTitle')}
      submitLabel={t(item ? 'common.save' : 'news.publish')}
      getConfirmation={({ sendPush }) => (sendPush ? pushConfirmation : undefined)}
      onSubmit={saveMutation.mutateAsync}
      onSaved={item ? undefined : ({ id }) => navigation.replace('NewsDetail', { id })}
    >
      <TextField control={control} name="title" label={t('news.title')} />
      <TextField
        control={control}
        name="body"
        kind="multiline"
        label={t('news.body')}
        hint={t('news.bodyHint')}
      />
      <ImageField
        control={control}
        name="imageFileId"
        purpose="newsImage"
        initialUrl={item?.imageUrl}
        label={t('files.image')}
        hint={t('news.imageHint')}
      />
      <AttachmentsField control={control} initialFiles={item?.attachments ?? []} />
      {item?.pushSent ? (
        <Caption>{t('news.pushAlreadySent')}</Caption>
      ) : (
        <ToggleField
          control={control}
          name="sendPush"
          label={t('news.sendPush')}
          hint={t('news.sendPushHint')}
        />
      )}
    </FormScreen>
  );
}

function NewsEditor({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useNewsItemQuery(id);
  if (!query.data) return <PendingFormScreen title={t('news.editTitle')} query={query} />;
  return <NewsForm item={query.data} />;
}

export function NewsFormScreen({ route }: ScreenProps<'NewsForm'>): ReactNode {
  const { id } = route.params;
  return id ? <NewsEditor id={id} /> : <NewsForm />;
}
