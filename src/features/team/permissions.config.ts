export const PERMISSION_NAMES = [
  'viewAllConversations',
  'editCatalog',
  'viewReports',
  'editPipeline',
] as const;
