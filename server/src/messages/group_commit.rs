//! Stores the customer messages of concurrent webhooks in one transaction. No request waits for a
//! batch to fill: a batch is whatever arrived while the previous ones were being written.

use std::collections::HashSet;
use std::sync::Mutex;

use tokio::sync::{Semaphore, oneshot};

use super::ingestion::store_inbound_messages;
use crate::channels::inbound::{AddressedEvent, InboundMessage};
use crate::conversations::contact_lookup::{ChannelContact, try_lock_known_conversations};
use crate::state::AppState;
use crate::transaction::Transaction;

/// One batch runs its statements while the other waits for the disk.
const MAX_CONCURRENT_BATCHES: usize = 2;

struct PendingMessage {
    message: AddressedEvent<InboundMessage>,
    /// Dropped without a value if the batch does not store the message.
    commit_sender: oneshot::Sender<()>,
}

pub struct GroupCommitQueue {
    pending_messages: Mutex<Vec<PendingMessage>>,
    batch_permits: Semaphore,
}

impl Default for GroupCommitQueue {
    fn default() -> Self {
        Self {
            pending_messages: Mutex::default(),
            batch_permits: Semaphore::new(MAX_CONCURRENT_BATCHES),
        }
    }
}

/// Returns true once `message` is committed. Returns false if it needs its own transaction: its
/// contact is new, its conversation is locked or already in the batch, or the batch failed.
pub async fn try_store_in_batch(state: &AppState, message: AddressedEvent<InboundMessage>) -> bool {
    let queue = &state.group_commit_queue;
    let lock_pending_messages =
        || queue.pending_messages.lock().expect("no holder of the mutex panics");
    let (commit_sender, mut commit_receiver) = oneshot::channel();
    lock_pending_messages().push(PendingMessage { message, commit_sender });
    tokio::select! {
        biased;
        commit = &mut commit_receiver => return commit.is_ok(),
        _permit = queue.batch_permits.acquire() => {
            let batch = std::mem::take(&mut *lock_pending_messages());
            if let Err(error) = store_batch(state, batch).await {
                tracing::warn!("cannot store a batch of messages: {error}");
            }
        }
    }
    commit_receiver.await.is_ok()
}

async fn store_batch(state: &AppState, batch: Vec<PendingMessage>) -> sqlx::Result<()> {
    if batch.is_empty() {
        return Ok(());
    }
    let contacts: Vec<_> = batch
        .iter()
        .map(|PendingMessage { message, .. }| ChannelContact {
            platform: message.platform,
            account_id: &message.account_id,
            contact: &message.event.contact,
        })
        .collect();
    let mut transaction = Transaction::begin(state).await?;
    let mut conversations = try_lock_known_conversations(&mut transaction, &contacts).await?;
    let mut conversation_ids = HashSet::new();
    conversations.retain(|known| {
        known.is_lock_acquired && conversation_ids.insert(known.key.conversation_id)
    });
    if conversations.is_empty() {
        return Ok(());
    }
    let messages: Vec<_> = conversations
        .iter()
        .map(|known| (known.key, &batch[known.contact_index].message.event))
        .collect();
    store_inbound_messages(&mut transaction, &messages).await?;
    transaction.commit().await?;

    let stored_indexes: HashSet<_> =
        conversations.iter().map(|known| known.contact_index).collect();
    for (index, pending_message) in batch.into_iter().enumerate() {
        if stored_indexes.contains(&index) {
            // The only error is that the request was cancelled.
            pending_message.commit_sender.send(()).ok();
        }
    }
    Ok(())
}
