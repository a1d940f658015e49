//! Marks the messages of concurrent sends as sent in one transaction.

use super::status::{MessageKey, build_external_id_lock_key, publish_message_updates};
use crate::conversations::response_time::record_responses;
use crate::database::collect_column;
use crate::state::AppState;
use crate::transaction::Transaction;

pub struct AcceptedSend {
    pub key: MessageKey,
    pub external_id: String,
}

/// Returns true once `send` is committed. Returns false if it needs `record_accepted_send`: a
/// status webhook came first, its conversation is locked, or the batch failed.
pub async fn try_record_in_batch(state: &AppState, send: AcceptedSend) -> bool {
    state.accepted_sends.try_commit(send, |batch| record_batch(state, batch)).await.is_some()
}

/// A conversation sends one message at a time, so `batch` has at most one of each.
async fn record_batch(
    state: &AppState,
    batch: Vec<AcceptedSend>,
) -> sqlx::Result<Vec<(usize, ())>> {
    let mut transaction = Transaction::begin(state).await?;
    let locked_indexes = sqlx::query_scalar!(
        r#"SELECT position - 1 AS "index!"
           FROM unnest((SELECT $1::uuid[]), (SELECT $2::text[])) WITH ORDINALITY
               AS send (conversation_id, lock_key, position),
           LATERAL (SELECT FROM conversations WHERE id = conversation_id
                    FOR NO KEY UPDATE SKIP LOCKED) AS locked
           WHERE pg_try_advisory_xact_lock(hashtextextended(lock_key, 0))"#,
        &collect_column(&batch, |send| send.key.conversation_id),
        &collect_column(&batch, |send| build_external_id_lock_key(&send.external_id)),
    )
    .fetch_all(&mut *transaction)
    .await?;
    let locked_sends: Vec<_> =
        locked_indexes.into_iter().map(|index| &batch[index as usize]).collect();
    let sent_keys = sqlx::query_as!(
        MessageKey,
        "UPDATE messages SET status = 'sent', external_id = send.external_id
         FROM unnest((SELECT $1::uuid[]), (SELECT $2::text[])) AS send (message_id, external_id)
         WHERE id = message_id AND status = 'queued' AND NOT EXISTS (
             SELECT FROM pending_statuses
             WHERE channel_id = messages.channel_id AND external_id = send.external_id)
         RETURNING workspace_id, conversation_id, id AS message_id",
        &collect_column(&locked_sends, |send| send.key.message_id),
        collect_column(&locked_sends, |send| send.external_id.as_str()) as _,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let sent_ids = collect_column(&sent_keys, |key| key.message_id);
    record_responses(&mut transaction, &sent_ids).await?;
    publish_message_updates(
        &mut transaction,
        &collect_column(&sent_keys, |key| (key.workspace_id, key.message_id)),
    )
    .await?;
    transaction.commit().await?;
    let is_sent = |index: &usize| sent_ids.contains(&batch[*index].key.message_id);
    Ok((0..batch.len()).filter(is_sent).map(|index| (index, ())).collect())
}
