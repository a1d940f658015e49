export type AssistantRoutes = {
  AiSettings: undefined;
  AssistantPreview: { firstMessage: string } | undefined;
  Faq: undefined;
  /** Without `entryId`, `question` prefills a new entry. */
  FaqEditor: { entryId?: string; question?: string };
  UnansweredQuestions: undefined;
};
