-- The conversations of one inbox view, for the list, the counts and search. A null filter_name,
-- channel_platform or conversation_state selects all. The planner inlines the function.
CREATE FUNCTION filter_inbox(
    member_workspace_id uuid,
    visible_department_ids uuid[],
    member_id uuid,
    filter_name text,
    channel_platform platform,
    conversation_state conversation_status
) RETURNS SETOF conversations LANGUAGE sql STABLE AS $$
    SELECT * FROM conversations
    WHERE workspace_id = member_workspace_id AND department_id = ANY(visible_department_ids)
      AND last_message_id IS NOT NULL
      AND CASE filter_name
              WHEN 'unread' THEN unread_count > 0
              WHEN 'unassigned' THEN assignee_id IS NULL
              WHEN 'mine' THEN assignee_id = member_id
              ELSE true
          END
      AND (conversation_state IS NULL OR status = conversation_state)
      AND (channel_platform IS NULL OR channel_id IN (
          SELECT id FROM channels
          WHERE workspace_id = member_workspace_id AND platform = channel_platform))
      -- Evaluated once, so a platform without channels scans no conversations.
      AND (channel_platform IS NULL OR EXISTS (
          SELECT FROM channels
          WHERE workspace_id = member_workspace_id AND platform = channel_platform))
$$;
