import { groupBy, type Language, type ParentLink } from '@stickside/contract';

import type { ChangeContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import { enqueueNotifications, type NotificationText } from '../notifications/enqueueNotifications';

interface LinkNames {
  parentName: string;
  childName: string;
}

const templates: Record<Language, (links: LinkNames[]) => NotificationText> = {
  en: links => ({
    title: links.length === 1 ? 'Parent linked' : 'Parents linked',
    body: [
      ...links.map(link => `${link.parentName} is now linked as a parent of ${link.childName}.`),
      'Not right? Tell your club.',
    ].join(' '),
  }),
  nl: links => ({
    title: links.length === 1 ? 'Ouder gekoppeld' : 'Ouders gekoppeld',
    body: [
      ...links.map(link => `${link.parentName} is nu gekoppeld als ouder van ${link.childName}.`),
      'Klopt dit niet? Meld het bij je club.',
    ].join(' '),
  }),
};

/** Notifies the children of the stored `newLinks`, and their other parents, as a young child has no phone. */
export async function notifyLinkedChildren(
  context: ChangeContext,
  newLinks: ParentLink[],
): Promise<void> {
  const members = await context.db
    .selectFrom('members')
    .select(['id', 'name'])
    .where('id', '=', matchAnyId(newLinks.flatMap(link => [link.parentId, link.childId])))
    .execute();
  const namesById = new Map(members.map(({ id, name }) => [id, name]));
  const subjects = [...groupBy(newLinks, link => link.childId)].flatMap(([childId, links]) => {
    const parentIds = links.map(link => link.parentId);
    return parentIds.map(parentId => ({
      childId,
      parentName: namesById.get(parentId) ?? '',
      childName: namesById.get(childId) ?? '',
      namedMemberIds: [parentId, childId],
      audience: { memberIds: [childId], includesParents: true, excludedMemberIds: parentIds },
    }));
  });
  await enqueueNotifications(context, subjects, links => ({
    kind: 'account',
    target: { type: 'member', id: links[0].childId },
    texts: { en: templates.en(links), nl: templates.nl(links) },
  }));
}
