import type { AssistantRoutes } from '../../../src/shared/types/assistantRoutes';
import { EMPTY, NO_PERMISSION, scrollToText, WITHOUT_PARAMS } from '../steps';
import type { ScreenTable } from '../types';

export const ASSISTANT_SCREENS: ScreenTable<keyof AssistantRoutes> = {
  AiSettings: {
    scenes: {
      noPermission: NO_PERMISSION,
      handoffRules: { steps: [scrollToText(/^Hand over/)] },
      hoursSheet: { steps: [/^Business hours/] },
      keywordSheet: { steps: [/^A message mentions/] },
      resumeSheet: { steps: [/^Turn back on/] },
    },
  },
  AssistantPreview: {
    getParams: () => ({ firstMessage: 'How much is a haircut?' }),
    scenes: { empty: { getParams: () => undefined } },
  },
  Faq: { scenes: { expired: { user: 'expiredOwner' }, empty: EMPTY } },
  FaqEditor: {
    getParams: ({ entryId }) => ({ entryId }),
    scenes: {
      empty: WITHOUT_PARAMS,
      languageSheet: { steps: ['Add a language'] },
      deleteDialog: { steps: ['Delete question'] },
    },
  },
  UnansweredQuestions: {
    scenes: {
      empty: EMPTY,
      noPermission: NO_PERMISSION,
      catalogSheet: { steps: ['We already offer it'] },
    },
  },
};
