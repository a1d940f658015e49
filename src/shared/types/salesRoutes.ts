export type SalesRoutes = {
  Catalog: undefined;
  CatalogItemEditor: { itemId?: string };
};
