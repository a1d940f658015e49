import { api } from './generated';
import type {
  addTagTypes,
  ListConversationsApiArg,
  ListConversationsApiResponse,
  ListCustomerHistoryApiResponse,
  ListCustomerNotesApiResponse,
  ListCustomersApiArg,
  ListCustomersApiResponse,
  ListDealsApiArg,
  ListDealsApiResponse,
  ListPaymentLinksApiArg,
  ListPaymentLinksApiResponse,
  ListQuotesApiArg,
  ListQuotesApiResponse,
  ListReportRecordsApiArg,
  ListReportRecordsApiResponse,
} from './generated';

interface CursorPage {
  nextCursor?: string | null;
}

/** The generator emits one query per page. These follow `nextCursor` and refresh all their pages. */
export const {
  useConversationPagesInfiniteQuery,
  useCustomerPagesInfiniteQuery,
  useCustomerHistoryPagesInfiniteQuery,
  useCustomerNotePagesInfiniteQuery,
  useDealPagesInfiniteQuery,
  usePaymentLinkPagesInfiniteQuery,
  useQuotePagesInfiniteQuery,
  useReportRecordPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => {
    const definePagedEndpoint = <Page extends CursorPage, Argument>(
      tag: (typeof addTagTypes)[number],
      buildRequest: (argument: Argument) => { url: string; params?: object },
    ) =>
      build.infiniteQuery<Page, Argument, string>({
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
        query: ({ queryArg, pageParam }) => {
          const { url, params } = buildRequest(queryArg);
          return { url, params: { ...params, cursor: pageParam } };
        },
        providesTags: [tag],
      });

    return {
      conversationPages: definePagedEndpoint<ListConversationsApiResponse, ListConversationsApiArg>(
        'inbox',
        params => ({ url: '/conversations', params }),
      ),
      customerPages: definePagedEndpoint<ListCustomersApiResponse, ListCustomersApiArg>(
        'customers',
        params => ({ url: '/customers', params }),
      ),
      customerHistoryPages: definePagedEndpoint<ListCustomerHistoryApiResponse, string>(
        'customers',
        customerId => ({ url: `/customers/${customerId}/history` }),
      ),
      customerNotePages: definePagedEndpoint<ListCustomerNotesApiResponse, string>(
        'customers',
        customerId => ({ url: `/customers/${customerId}/notes` }),
      ),
      dealPages: definePagedEndpoint<ListDealsApiResponse, ListDealsApiArg>('deals', params => ({
        url: '/deals',
        params,
      })),
      paymentLinkPages: definePagedEndpoint<ListPaymentLinksApiResponse, ListPaymentLinksApiArg>(
        'payments',
        params => ({ url: '/payment-links', params }),
      ),
      // Deals can be edited from this list, so their changes refresh it.
      reportRecordPages: definePagedEndpoint<ListReportRecordsApiResponse, ListReportRecordsApiArg>(
        'deals',
        params => ({ url: '/reports/records', params }),
      ),
      quotePages: definePagedEndpoint<ListQuotesApiResponse, ListQuotesApiArg>(
        'quotes',
        params => ({ url: '/quotes', params }),
      ),
    };
  },
});
