import { pdfjsVersion } from '@server/modules/files/pdfViewer/pdfjsAssets';
import {
  hoursRoutes,
  type fileRoutes,
  type foodRoutes,
  type messageRoutes,
  type nationalNewsRoutes,
  type newsRoutes,
  type potRoutes,
  type sponsorRoutes,
} from '@stickside/contract';

import { samplePdf } from '../factories/files';
import type { SampleClub, Samples } from './createSampleClub';
import { parseLinkQuery } from './parseLinkQuery';

type ContentRoutes = typeof fileRoutes &
  typeof foodRoutes &
  typeof hoursRoutes &
  typeof messageRoutes &
  typeof nationalNewsRoutes &
  typeof newsRoutes &
  typeof potRoutes &
  typeof sponsorRoutes;

const exportOptions = { month: '2027-03' };
const hourEntryBody = { date: '2027-03-09', hours: 1.5 };

export function buildContentSamples({ ids, fileIds, members }: SampleClub): Samples<ContentRoutes> {
  const id = ids.unused;
  const memberId = members.player.id;
  const team = { params: { id: ids.team } };
  const newsItem = { params: { id: ids.newsItem } };
  const sponsor = { params: { id: ids.sponsor } };
  const contract = { params: { id: ids.contract } };
  const message = { params: { id: ids.message } };
  const newsFiles = { imageFileId: fileIds.newsImage, attachmentFileIds: [fileIds.newsAttachment] };
  const newsBody = { ...newsFiles, title: 'Open day', body: 'Bring a friend.', sendPush: true };
  const sponsorBody = {
    name: 'Bakery',
    imageFileId: fileIds.sponsor,
    linkUrl: 'https://example.org',
  };
  const contractBody = { memberId, title: 'Bar', hoursPerWeek: 4, fileId: fileIds.contract };
  return {
    listNews: {},
    getNewsItem: newsItem,
    createNewsItem: { body: { ...newsBody, id } },
    updateNewsItem: {
      ...newsItem,
      body: {
        ...newsBody,
        addedAttachmentFileIds: [fileIds.newsAttachment],
        removedAttachmentFileIds: [fileIds.newsAttachment],
      },
    },
    deleteNewsItem: newsItem,
    listNationalNews: {},
    getFoodOrdering: {},

    listSponsors: {},
    createSponsor: { body: { ...sponsorBody, id } },
    updateSponsor: { ...sponsor, body: sponsorBody },
    deleteSponsor: sponsor,

    uploadFile: { query: { purpose: 'contract' }, file: { name: 'terms.pdf', content: samplePdf } },
    getFile: { params: { id: fileIds.contract } },
    getPdfViewer: { params: { id: fileIds.contract } },
    getPdfViewerAsset: { params: { version: pdfjsVersion, name: 'FoxitSymbol.pfb' } },

    listPots: {},
    listPotBalances: { params: { id: memberId } },
    getPot: team,
    listPotEntries: team,
    setPotPrices: { ...team, body: { beerCents: 200, lemonadeCents: null } },
    createPotEntry: { body: { id, teamId: ids.team, kind: 'beer', memberId } },
    voidPotEntry: { params: { id: ids.potEntry } },
    createPotRound: {
      body: {
        id,
        teamId: ids.team,
        drinks: [{ memberId, kind: 'beer', units: 1, expectedPriceCents: 150 }],
      },
    },
    voidPotRound: { body: { id, teamId: ids.team } },

    listContracts: {},
    getContract: contract,
    createContract: { body: { ...contractBody, id } },
    updateContract: { params: { id: ids.emptyContract }, body: contractBody },
    deleteContract: { params: { id: ids.emptyContract } },
    createHourEntry: { ...contract, body: { ...hourEntryBody, id } },
    updateHourEntry: { params: { id: ids.hourEntry }, body: hourEntryBody },
    deleteHourEntry: { params: { id: ids.hourEntry } },
    exportHours: { query: exportOptions },
    createHoursExportLink: { body: exportOptions },
    async downloadHoursExport({ request }) {
      const { body } = await request('createHoursExportLink', {
        as: members.admin,
        body: exportOptions,
      });
      return { query: parseLinkQuery(body, hoursRoutes.downloadHoursExport.query) };
    },

    listConversations: {},
    listMessages: team,
    acceptMessageRules: {},
    sendMessage: { ...team, body: { id, body: 'Who drives?' } },
    markMessagesRead: message,
    deleteMessage: message,
    reportMessage: message,
    listReportedMessages: {},
    dismissMessageReports: message,
    listBlockedMembers: {},
    blockMember: { params: { id: members.teammate.id } },
    unblockMember: { params: { id: members.teammate.id } },
  };
}
