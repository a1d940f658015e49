import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getSampleMediaPath } from '../../../dev/seed/sampleMedia';
import type { InboxRoutes } from '../../../src/shared/types/inboxRoutes';
import { getVisibleText, sendReply } from '../../support/app';
import { chooseFile, openSignInPage, swipeRow } from '../../support/messaging';
import { EMPTY, fillField, NO_PERMISSION, searchFor, waitForText, WITHOUT_PARAMS } from '../steps';
import type { Scene, ScreenTable } from '../types';

async function completeMetaSignIn(page: Page) {
  const signInPage = await openSignInPage(page);
  await signInPage.getByText('Continue with').click();
  await signInPage.getByRole('link', { name: 'Return to Deskbell' }).dispatchEvent('click');
  await getVisibleText(page, 'Choose an account').waitFor();
}

/** Opens the Paywall again, with `plansExpression` as the store's answer. */
function buildPaywallScene(plansExpression: string): Scene<undefined> {
  return {
    user: 'expiredOwner',
    steps: [
      'View inbox',
      page => page.evaluate(`void (deskbell.billing.getPlans = () => ${plansExpression})`),
      'See plans',
    ],
  };
}

export const INBOX_SCREENS: ScreenTable<'Inbox' | keyof InboxRoutes> = {
  Inbox: {
    scenes: {
      empty: EMPTY,
      sample: { user: 'sampleOwner' },
      overdue: { user: 'overdueOwner' },
      expired: { user: 'expiredAgent', steps: ['View inbox'] },
      emptyFilter: { user: 'overdueOwner', steps: ['Instagram'] },
      swipeActions: {
        steps: [page => swipeRow(page, 'Alexandrina', -170)],
        allowedViolations: /^Clipped/,
      },
      search: { user: 'sampleOwner', steps: [searchFor('invoice'), waitForText('Earlier')] },
      emptySearch: { steps: [searchFor('zebra'), waitForText(/^Nothing found/)] },
      customerSheet: { hasOwnQuery: true, steps: ['New conversation'] },
      newCustomerSheet: { steps: ['New conversation', 'Add a new customer'] },
      windowClosedThread: { user: 'sampleOwner', steps: [/Greta Lind/] },
      templateSheet: { user: 'sampleOwner', steps: [/Greta Lind/, 'Send a template'] },
      emptyLocationSheet: {
        user: 'overdueOwner',
        steps: [/Needs a person/, 'Add to conversation', 'Location'],
      },
      emptyStickerSheet: {
        user: 'overdueOwner',
        steps: [/Needs a person/, 'Add to conversation', 'Sticker'],
      },
      plansLoading: buildPaywallScene('new Promise(() => {})'),
      plansError: buildPaywallScene("Promise.reject(new Error('The store is unreachable'))"),
      expiredThread: { user: 'expiredOwner', steps: ['View inbox', /Nora Weiss/] },
      authorizedChannels: {
        ...EMPTY,
        steps: ['Connect a channel', 'Connect a number', completeMetaSignIn],
      },
    },
  },
  Conversation: {
    getParams: ({ conversationId }) => ({ conversationId }),
    scenes: {
      // Without its parameters, the screen throws.
      renderError: { getParams: undefined },
      noPermission: NO_PERMISSION,
      handoff: { getParams: records => ({ conversationId: records.handoffConversationId }) },
      messageTypes: {
        getParams: records => ({ conversationId: records.messageTypesConversationId }),
      },
      media: { getParams: records => ({ conversationId: records.mediaConversationId }) },
      messageSheet: {
        getParams: records => ({ conversationId: records.mediaConversationId }),
        steps: [page => getVisibleText(page, 'Or the second?').click({ delay: 900 })],
      },
      queued: {
        steps: [
          page => page.context().setOffline(true),
          page => sendReply(page, 'Does Friday at 10:00 work?'),
        ],
      },
      quickReplies: { hasOwnQuery: true, steps: [fillField('Message', '/')] },
      recording: { steps: ['Record a voice note', waitForText('Recording')] },
      note: {
        steps: ['Add to conversation', 'Internal note', fillField('Internal note', 'Thanks @')],
      },
      attachment: {
        steps: [
          page => chooseFile(page, getSampleMediaPath('photo')),
          waitForText('Ready to send'),
        ],
      },
      addSheet: { steps: ['Add to conversation'] },
      fileSheet: { steps: ['Add to conversation', 'Photo or file'] },
      locationSheet: { hasOwnQuery: true, steps: ['Add to conversation', 'Location'] },
      locationFormSheet: { steps: ['Add to conversation', 'Location', /^Edit Hohenberg/] },
      deleteLocationDialog: {
        steps: ['Add to conversation', 'Location', /^Edit Hohenberg/, /^Delete/],
      },
      contactSheet: { steps: ['Add to conversation', 'Contact'] },
      stickerSheet: { hasOwnQuery: true, steps: ['Add to conversation', 'Sticker'] },
      deleteStickerDialog: {
        steps: ['Add to conversation', 'Sticker', 'Delete stickers', 'Delete sticker 1'],
      },
      assigneeSheet: { steps: [/^Assigned to/] },
      departmentSheet: { steps: [/^Department:/] },
      actionSheet: { steps: ['More actions'] },
    },
  },
  MediaViewer: {
    getParams: ({ photoUrl }) => ({ type: 'image', url: photoUrl, mimeType: 'image/png' }),
  },
  Channels: {
    scenes: {
      empty: EMPTY,
      noPermission: NO_PERMISSION,
      tokenExpired: { user: 'overdueOwner' },
      channelSheet: { steps: [/^\+43/] },
      disconnectDialog: { steps: [/^\+43/, 'Disconnect'] },
    },
  },
  ConnectChannel: { isStatic: true, getParams: () => ({ platform: 'whatsapp' }) },
  ChannelToken: { isStatic: true, getParams: () => ({ platform: 'whatsapp' }) },
  // An unknown id shows the expired state. `Inbox.authorizedChannels` signs in for a valid one.
  ChannelAuthorization: { getParams: () => ({ authorizationId: randomUUID() }) },
  ChannelTemplates: {
    getParams: ({ channelId }) => ({ channelId }),
    scenes: { languageSheet: { steps: ['English'] } },
  },
  QuickReplies: { scenes: { empty: EMPTY } },
  QuickReplyEditor: {
    getParams: ({ quickReplyId }) => ({ quickReplyId }),
    scenes: { empty: WITHOUT_PARAMS, deleteDialog: { steps: ['Delete quick reply'] } },
  },
};
