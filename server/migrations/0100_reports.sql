-- One row for each conversation and quarter hour with messages, so that reports scan no messages.
-- Every UTC offset is a multiple of 15 minutes, so a row never spans two local hours.
CREATE TABLE conversation_activity (
    workspace_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    bucket_start timestamptz NOT NULL,
    -- The conversation's department when the row was last written.
    department_id uuid NOT NULL,
    platform platform NOT NULL,
    inbound_count integer NOT NULL,
    has_ai_reply boolean NOT NULL,
    has_human_reply boolean NOT NULL,
    -- The members who replied from the app.
    member_ids uuid[] NOT NULL,
    PRIMARY KEY (conversation_id, bucket_start),
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX ON conversation_activity (workspace_id, bucket_start);

CREATE FUNCTION is_counted_message(status message_status, origin message_origin)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN status NOT IN ('queued', 'failed') AND origin IN ('platform', 'assistant', 'app', 'platform_app');

-- The subquery hides the array's length, so that one cached plan serves every call.
CREATE FUNCTION add_conversation_activity(counted_messages messages[]) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
    INSERT INTO conversation_activity AS activity
    SELECT workspace_id, conversation_id, date_bin('15 minutes', created_at, 'epoch'),
           (SELECT department_id FROM conversations WHERE id = message.conversation_id),
           (SELECT platform FROM channels WHERE id = channel_id),
           count(*) FILTER (WHERE origin = 'platform'),
           bool_or(origin = 'assistant'),
           bool_or(origin IN ('app', 'platform_app')),
           coalesce(array_agg(DISTINCT author_id) FILTER (WHERE origin = 'app'), '{}')
    FROM unnest((SELECT counted_messages)) AS message
    GROUP BY 1, 2, 3, channel_id
    ON CONFLICT (conversation_id, bucket_start) DO UPDATE
    SET department_id = excluded.department_id,
        inbound_count = activity.inbound_count + excluded.inbound_count,
        has_ai_reply = activity.has_ai_reply OR excluded.has_ai_reply,
        has_human_reply = activity.has_human_reply OR excluded.has_human_reply,
        member_ids = ARRAY(SELECT DISTINCT unnest(activity.member_ids || excluded.member_ids));
END $$;

CREATE FUNCTION rebuild_conversation_activity(thread_id uuid, message_time timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    start_at timestamptz := date_bin('15 minutes', message_time, 'epoch');
BEGIN
    DELETE FROM conversation_activity WHERE conversation_id = thread_id AND bucket_start = start_at;
    PERFORM add_conversation_activity(array_agg(messages)) FROM messages
    WHERE conversation_id = thread_id AND is_counted_message(status, origin)
      AND created_at >= start_at AND created_at < start_at + interval '15 minutes';
END $$;

CREATE FUNCTION record_inserted_activity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_conversation_activity(array_agg(ROW(inserted_messages.*)::messages))
    FROM inserted_messages WHERE is_counted_message(status, origin);
    RETURN NULL;
END $$;
CREATE TRIGGER record_inserted_activity AFTER INSERT ON messages
    REFERENCING NEW TABLE AS inserted_messages
    FOR EACH STATEMENT EXECUTE FUNCTION record_inserted_activity();

CREATE FUNCTION record_updated_activity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.created_at = NEW.created_at AND is_counted_message(NEW.status, NEW.origin) THEN
        PERFORM add_conversation_activity(ARRAY[NEW]);
    ELSE
        PERFORM rebuild_conversation_activity(OLD.conversation_id, OLD.created_at);
        PERFORM rebuild_conversation_activity(NEW.conversation_id, NEW.created_at);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER record_updated_activity AFTER UPDATE OF status, created_at ON messages
    FOR EACH ROW
    WHEN (is_counted_message(OLD.status, OLD.origin) <> is_counted_message(NEW.status, NEW.origin)
          OR OLD.created_at <> NEW.created_at)
    EXECUTE FUNCTION record_updated_activity();

-- The next two views give each record the department in which it counts.
CREATE VIEW reported_deals AS
SELECT deals.id, deals.workspace_id, coalesce(department_id, general.id) AS department_id,
       customer_id, title, value, stage_id, owner_id, status, lost_reason, won_by_ai, created_at,
       closed_at
FROM deals
JOIN departments AS general ON general.workspace_id = deals.workspace_id AND general.is_default;

CREATE VIEW reported_appointments AS
SELECT appointments.id, appointments.workspace_id,
       coalesce((SELECT department_id FROM conversations WHERE id = conversation_id), general.id)
           AS department_id,
       appointments.customer_id, appointments.status, start_at, appointments.created_at,
       booked_by_id IS NULL AND appointments.status <> 'cancelled' AS is_ai_booking
FROM appointments
JOIN departments AS general ON general.workspace_id = appointments.workspace_id AND general.is_default;

CREATE INDEX response_samples_first_responses ON response_samples (workspace_id, responded_at)
    INCLUDE (department_id, response_time_seconds) WHERE is_first_response;
CREATE INDEX handoffs_by_time ON handoffs (workspace_id, created_at);
CREATE INDEX appointments_booked_by_ai ON appointments (workspace_id, created_at)
    WHERE booked_by_id IS NULL;
