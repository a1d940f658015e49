import { useEffect, useRef, useState } from 'react';

import { draftSaved } from '@core/conversations/conversationsSlice';
import type { Draft } from '@core/conversations/conversationsSlice';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';
import { useDebouncedValue } from '@shared/hooks';

const EMPTY_DRAFT: Draft = { text: '', isNote: false };

/** The composer's content. The store receives it after a pause in typing, and on leaving. */
export function useDraft(conversationId: string) {
  const dispatch = useAppDispatch();
  const storedDraft = useAppSelector(state => state.conversations.drafts[conversationId]);
  const [draft, setDraft] = useState(storedDraft ?? EMPTY_DRAFT);
  const debouncedDraft = useDebouncedValue(draft);
  const latestDraft = useRef(draft);

  useEffect(() => {
    dispatch(draftSaved({ conversationId, draft: debouncedDraft }));
  }, [conversationId, debouncedDraft, dispatch]);
  useEffect(
    () => () => {
      dispatch(draftSaved({ conversationId, draft: latestDraft.current }));
    },
    [conversationId, dispatch],
  );

  const updateDraft = (changes: Partial<Draft>) => {
    latestDraft.current = { ...latestDraft.current, ...changes };
    setDraft(latestDraft.current);
  };

  return { ...draft, updateDraft };
}
