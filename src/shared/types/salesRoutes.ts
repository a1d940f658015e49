/** With `conversationId`, a screen sends in that conversation and then returns to it. */
export type SalesRoutes = {
  Catalog: undefined;
  /** Without `itemId`, `name` prefills a new item. */
  CatalogItemEditor: { itemId?: string; name?: string };
  Customer: { customerId: string };
  CustomerEditor: { customerId?: string };
  Deals: { stageId?: string; ownerId?: string };
  PipelineSettings: undefined;
  Quotes: { customerId?: string; conversationId?: string };
  Quote: { quoteId: string; conversationId?: string };
  /** With `quoteId`, it edits that draft, or starts from a copy of that sent quote. */
  QuoteEditor: { customerId: string; conversationId?: string; quoteId?: string };
  PaymentLinks: undefined;
  PaymentLink: { paymentLinkId: string };
  PaymentLinkEditor: { customerId: string; conversationId?: string; quoteId?: string };
  PaymentMethods: undefined;
  ImportExport: undefined;
  Import: { kind: 'customers' | 'catalog' };
};
