import type { SalesRoutes } from '../../../src/shared/types/salesRoutes';
import {
  EMPTY,
  fillField,
  NO_PERMISSION,
  scrollToText,
  searchFor,
  selectRadio,
  selectTab,
  waitForText,
  WITHOUT_PARAMS,
} from '../steps';
import type { ScreenTable } from '../types';

const openPipeline = selectRadio('Pipeline');
const IMPORT_STEPS = [
  fillField('Rows', 'Service\tPrice\nHaircut\t30\nColour\tfrom 80\nBridal\t1.250'),
  'Preview',
];

const buildTabScene = (name: string) => ({ steps: [selectTab(name), scrollToText('Pay link')] });

export const SALES_SCREENS: ScreenTable<'Customers' | keyof SalesRoutes> = {
  Customers: {
    scenes: {
      empty: EMPTY,
      emptySearch: { steps: [searchFor('zebra'), waitForText('No customers found')] },
      tagSheet: { steps: ['Tag'] },
      actionSheet: { steps: ['More actions'] },
      pipeline: { hasOwnQuery: true, steps: [openPipeline] },
      emptyPipeline: { ...EMPTY, steps: [openPipeline] },
      samplePipeline: { user: 'sampleOwner', steps: [openPipeline] },
      sampleCard: { user: 'sampleOwner', steps: [/Amira Haddad/] },
      ownerSheet: { steps: [openPipeline, 'Everyone'] },
      dealSheet: { steps: [openPipeline, /^All-inclusive/] },
      lostDealSheet: { steps: [openPipeline, /^Gift voucher/, selectRadio('Lost'), 'No reply'] },
      readOnlyDealSheet: { ...NO_PERMISSION, steps: [openPipeline, /^Gift voucher/] },
    },
  },
  Customer: {
    getParams: ({ customerId }) => ({ customerId }),
    scenes: {
      notFound: EMPTY,
      overview: buildTabScene('Overview'),
      history: buildTabScene('History'),
      notes: buildTabScene('Notes'),
      sales: buildTabScene('Sales'),
      visits: buildTabScene('Visits'),
      conversationSheet: {
        getParams: records => ({ customerId: records.mergedCustomerId }),
        steps: ['Message'],
      },
      scoreSheet: { steps: [/set by AI/] },
      tagSheet: { steps: ['Edit tags'] },
      noteSheet: { steps: [selectTab('Notes'), 'Edit note'] },
      deleteNoteDialog: { steps: [selectTab('Notes'), 'Edit note', 'Delete note'] },
      actionSheet: { steps: ['More actions'] },
      mergeSheet: { steps: ['More actions', /^Merge/] },
      mergeDialog: { steps: ['More actions', /^Merge/, /Amira Haddad/] },
      eraseDialog: { steps: ['More actions', 'Erase customer'] },
    },
  },
  CustomerEditor: {
    getParams: ({ customerId }) => ({ customerId }),
    scenes: { empty: WITHOUT_PARAMS },
  },
  Catalog: {
    scenes: { expired: { user: 'expiredOwner' }, empty: EMPTY, agent: { user: 'agent' } },
  },
  CatalogItemEditor: {
    getParams: ({ itemId }) => ({ itemId }),
    scenes: {
      empty: WITHOUT_PARAMS,
      noPermission: NO_PERMISSION,
      package: {
        steps: [
          selectRadio('Package'),
          'Add a service',
          /^Signature facial/,
          scrollToText('What’s included'),
        ],
      },
      deleteDialog: { steps: ['Delete item'] },
    },
  },
  Deals: {
    ...WITHOUT_PARAMS,
    scenes: { empty: EMPTY, deleteDialog: { steps: [/^All-inclusive/, 'Delete'] } },
  },
  PipelineSettings: {
    scenes: {
      noPermission: NO_PERMISSION,
      stageSheet: { steps: [/^Quoted/] },
      deleteDialog: { steps: [/^Quoted/, 'Delete stage'] },
    },
  },
  Quotes: { ...WITHOUT_PARAMS, scenes: { empty: EMPTY } },
  Quote: {
    getParams: ({ quoteId }) => ({ quoteId }),
    scenes: { totals: { steps: [scrollToText('Subtotal')] } },
  },
  QuoteEditor: {
    getParams: ({ customerId, draftQuoteId }) => ({ customerId, quoteId: draftQuoteId }),
    scenes: {
      empty: { getParams: ({ customerId }) => ({ customerId }), steps: ['Send quote'] },
      totals: { steps: [scrollToText('Custom line')] },
      catalogSheet: { steps: ['From catalog'] },
      dealSheet: { steps: [/^Deal:/] },
      validitySheet: { steps: [/^Valid for:/] },
      deleteDialog: { steps: ['Delete draft'] },
    },
  },
  PaymentLinks: { scenes: { empty: EMPTY } },
  PaymentLink: {
    getParams: ({ paymentLinkId }) => ({ paymentLinkId }),
    scenes: {
      paidDialog: { steps: ['Mark as paid'] },
      withdrawDialog: { steps: ['Withdraw link'] },
    },
  },
  PaymentLinkEditor: { getParams: ({ customerId, quoteId }) => ({ customerId, quoteId }) },
  PaymentMethods: {
    scenes: {
      empty: EMPTY,
      noPermission: NO_PERMISSION,
      secretDialog: { steps: [/^Create a signing secret/] },
    },
  },
  ImportExport: { isStatic: true, scenes: { noPermission: NO_PERMISSION } },
  Import: {
    user: 'overdueOwner',
    isStatic: true,
    getParams: () => ({ kind: 'catalog' }),
    scenes: {
      review: { steps: IMPORT_STEPS },
      finished: { steps: [...IMPORT_STEPS, 'Import 2 rows', waitForText('Import finished')] },
    },
  },
};
