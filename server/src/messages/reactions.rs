//! A member's reaction to a customer's message.

use actix_web::http::StatusCode;
use uuid::Uuid;

use super::member_reply::get_message;
use super::model::{Direction, Message};
use super::outbound::check_send_allowed;
use super::revision::apply_revision;
use crate::accounts::access::Member;
use crate::channels::inbound::{MessageChange, Revision};
use crate::channels::outbound::send_reaction;
use crate::channels::queries::find_destination;
use crate::conversations::visibility::get_visible_conversation;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::transaction::Transaction;

/// A reaction is idempotent, so it is sent at once instead of being queued. It is not a reply.
pub async fn set_business_reaction(
    state: &AppState,
    member: &Member,
    message_id: Uuid,
    emoji: Option<String>,
) -> ApiResult<Message> {
    let mut connection = state.pool.acquire().await?;
    let message = get_message(&mut connection, member, message_id).await?;
    let conversation = get_visible_conversation(
        &mut connection,
        member,
        message.conversation_id,
        state.clock.now(),
    )
    .await?;
    check_send_allowed(&conversation)?;
    if emoji.as_deref().is_some_and(|emoji| !conversation.platform.accepts_reaction(emoji)) {
        return Err(ApiError::invalid_field("emoji", "invalid", "is not accepted by the platform"));
    }
    let destination = find_destination(&mut connection, conversation.id).await?;
    drop(connection);
    let (destination, external_id) = destination
        .zip(message.external_id)
        .filter(|_| message.direction == Direction::In)
        .ok_or_else(|| {
            ApiError::conflict("message_rejected", "only a customer's message takes a reaction")
        })?;
    send_reaction(state, &destination, &external_id, emoji.as_deref()).await.map_err(|error| {
        ApiError::new(
            StatusCode::BAD_GATEWAY,
            "platform_unavailable",
            format!("the reaction failed: {error:?}"),
        )
    })?;

    let mut transaction = Transaction::begin(state).await?;
    let revision = Revision {
        external_id,
        occurred_at: transaction.now,
        change: MessageChange::BusinessReaction(emoji),
    };
    apply_revision(&mut transaction, conversation.channel_id, revision).await?;
    let message = get_message(&mut transaction, member, message_id).await?;
    transaction.commit().await?;
    Ok(message)
}
