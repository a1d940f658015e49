//! Passes each event of a webhook to the operation that handles it.

use super::contact_sync::apply_contact_sync;
use super::inbound::{AccountEvent, AddressedEvent, InboundEvent, ParsedWebhook, UnparsedEvent};
use super::model::Channel;
use super::queries::{find_receiving_channel, list_account_channels, mark_token_rejected};
use crate::conversations::contact_lookup::lock_contact_conversation;
use crate::conversations::queries::find_contact_conversation_id;
use crate::conversations::updates::record_interaction;
use crate::customers::identity::change_identity;
use crate::messages::echo::apply_echo;
use crate::messages::inbound_batch::try_store_in_batch;
use crate::messages::ingestion::{store_history_message, store_inbound_messages};
use crate::messages::revision::apply_revision;
use crate::messages::status::{apply_status_update, apply_watermark};
use crate::state::AppState;
use crate::templates::sync::apply_template_update;
use crate::transaction::Transaction;

/// Events are committed one after another, so that concurrent webhooks cannot deadlock on
/// conversations.
pub async fn apply_webhook(state: &AppState, webhook: ParsedWebhook) -> sqlx::Result<()> {
    for AddressedEvent { platform, account_id, event } in webhook.events {
        if let InboundEvent::Message(message) = &event {
            let message =
                AddressedEvent { platform, account_id: account_id.clone(), event: message.clone() };
            if try_store_in_batch(state, message).await {
                continue;
            }
        }
        let mut transaction = Transaction::begin(state).await?;
        if let Some(channel) =
            find_receiving_channel(&mut transaction, platform, &account_id).await?
        {
            apply_event(&mut transaction, &channel, event).await?;
            transaction.commit().await?;
        }
    }
    for event in webhook.account_events {
        apply_account_event(state, event).await?;
    }
    for event in webhook.unparsed_events {
        store_unparsed_event(state, event).await?;
    }
    Ok(())
}

async fn apply_event(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    event: InboundEvent,
) -> sqlx::Result<()> {
    match event {
        InboundEvent::Message(message) => {
            let key = lock_contact_conversation(transaction, channel, &message.contact).await?;
            store_inbound_messages(transaction, &[(key, &message)]).await
        }
        InboundEvent::Echo(echo) => apply_echo(transaction, channel, echo).await,
        InboundEvent::History(message, direction) => {
            store_history_message(transaction, channel, message, direction).await
        }
        InboundEvent::Revision(revision) => apply_revision(transaction, channel.id, revision).await,
        InboundEvent::Status(update) => apply_status_update(transaction, channel, update).await,
        InboundEvent::IdentityChange { previous, current } => {
            change_identity(transaction, channel, &previous, &current).await
        }
        InboundEvent::ContactSync(contact) => {
            apply_contact_sync(transaction, channel, contact).await
        }
        InboundEvent::Referral { contact_id, occurred_at } => {
            match find_contact_conversation_id(transaction, channel, &contact_id).await? {
                Some(id) => record_interaction(transaction, id, occurred_at).await,
                None => Ok(()),
            }
        }
        InboundEvent::Watermark { contact_id, status, sent_until } => {
            match find_contact_conversation_id(transaction, channel, &contact_id).await? {
                Some(id) => apply_watermark(transaction, id, status, sent_until).await,
                None => Ok(()),
            }
        }
    }
}

async fn apply_account_event(
    state: &AppState,
    AddressedEvent { platform, account_id, event }: AddressedEvent<AccountEvent>,
) -> sqlx::Result<()> {
    let mut transaction = Transaction::begin(state).await?;
    for channel in list_account_channels(&mut transaction, platform, &account_id).await? {
        match &event {
            AccountEvent::AccessRevoked => mark_token_rejected(&mut transaction, &channel).await?,
            AccountEvent::TemplateUpdate(update) => {
                apply_template_update(&mut transaction, &channel, update).await?
            }
        }
    }
    transaction.commit().await
}

async fn store_unparsed_event(state: &AppState, event: UnparsedEvent) -> sqlx::Result<()> {
    let id = sqlx::query_scalar!(
        "INSERT INTO unparsed_webhook_events (payload, error, received_at)
         VALUES ($1, $2, $3) RETURNING id",
        event.payload.as_bytes(),
        event.error,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    tracing::warn!(id, "stored an event in unparsed_webhook_events");
    Ok(())
}
