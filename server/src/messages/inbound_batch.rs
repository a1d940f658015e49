//! Stores the customer messages of concurrent webhooks in one transaction.

use std::collections::HashSet;

use super::ingestion::store_inbound_messages;
use crate::channels::inbound::{AddressedEvent, InboundMessage};
use crate::conversations::contact_lookup::{ChannelContact, try_lock_known_conversations};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Returns true once `message` is committed. Returns false if it needs its own transaction: its
/// contact is new, its conversation is locked or already in the batch, or the batch failed.
pub async fn try_store_in_batch(state: &AppState, message: AddressedEvent<InboundMessage>) -> bool {
    state.inbound_messages.try_commit(message, |batch| store_batch(state, batch)).await.is_some()
}

async fn store_batch(
    state: &AppState,
    batch: Vec<AddressedEvent<InboundMessage>>,
) -> sqlx::Result<Vec<(usize, ())>> {
    let contacts: Vec<_> = batch
        .iter()
        .map(|message| ChannelContact {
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
        return Ok(Vec::new());
    }
    let messages: Vec<_> =
        conversations.iter().map(|known| (known.key, &batch[known.contact_index].event)).collect();
    store_inbound_messages(&mut transaction, &messages).await?;
    transaction.commit().await?;
    Ok(conversations.iter().map(|known| (known.contact_index, ())).collect())
}
