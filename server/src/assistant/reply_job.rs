use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::handoff::hand_off_conversation;
use super::interpreter::interpret_messages;
use super::pause::AiState;
use super::planner::plan_reply;
use super::queries::{list_unprocessed_messages, load_dialogue, save_dialogue};
use super::renderer::render_reply;
use crate::catalog::queries::list_catalog_items;
use crate::conversations::queries::{find_conversation, lock_conversation};
use crate::customers::lead_score::{CustomerActivity, record_customer_activity};
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::messages::outbound::{Sender, check_send_allowed, queue_outbound_message};
use crate::transaction::Transaction;
use crate::workspaces::model::WorkspaceId;
use crate::workspaces::queries::get_workspace;

const FRAGMENT_DELAY: SignedDuration = SignedDuration::from_secs(2);

/// Scores the lead and answers all unprocessed messages of a conversation with one reply.
#[derive(Serialize, Deserialize)]
pub struct ReplyToCustomer {
    pub workspace_id: WorkspaceId,
    pub conversation_id: Uuid,
}

impl Job for ReplyToCustomer {
    const KIND: &'static str = "reply_to_customer";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let Self { workspace_id, conversation_id } = self;
        let mut transaction = Transaction::begin(&state).await?;
        let now = transaction.now;
        let messages = list_unprocessed_messages(&mut transaction, conversation_id).await?;
        let conversation =
            find_conversation(&mut transaction, workspace_id, conversation_id, now).await?;
        let (Some(conversation), Some(latest)) =
            (conversation, messages.iter().max_by_key(|message| message.sequence))
        else {
            return Ok(JobOutcome::Completed);
        };
        let mut catalog = list_catalog_items(&mut transaction, workspace_id).await?;
        catalog.retain(|item| item.active);

        let texts: Vec<_> = messages.iter().map(|message| message.text.as_str()).collect();
        let interpretation = interpret_messages(&texts, &catalog, &conversation.customer.language);
        if interpretation.is_fragment() && now < latest.received_at + FRAGMENT_DELAY {
            return Ok(JobOutcome::DeferredUntil(latest.received_at + FRAGMENT_DELAY));
        }

        let activity = CustomerActivity {
            occurred_at: conversation.last_inbound_at.unwrap_or(now),
            has_buying_intent: interpretation.has_buying_intent(),
            detected_language: interpretation.language,
        };
        record_customer_activity(&mut transaction, conversation.customer_id, activity).await?;
        let Some(conversation) =
            lock_conversation(&mut transaction, workspace_id, conversation_id).await?
        else {
            return Ok(JobOutcome::Completed);
        };
        // Another job has answered these messages, or will answer them with a newer one.
        let current_messages = list_unprocessed_messages(&mut transaction, conversation_id).await?;
        if current_messages.iter().map(|message| message.sequence).max() != Some(latest.sequence) {
            return Ok(JobOutcome::Completed);
        }

        let mut dialogue = load_dialogue(&mut transaction, conversation_id).await?;
        if conversation.ai_state == AiState::On && check_send_allowed(&conversation).is_ok() {
            let plan = plan_reply(&interpretation, &dialogue.state, conversation.is_urgent);
            if !plan.statements.is_empty() {
                let workspace = get_workspace(&mut transaction, workspace_id, now).await?;
                let content = render_reply(&plan, &workspace, &conversation.customer.language);
                queue_outbound_message(&mut transaction, &conversation, Sender::Assistant, content)
                    .await?;
            }
            if let Some(reason) = plan.handoff_reason {
                hand_off_conversation(&mut transaction, &conversation, reason).await?;
            }
            dialogue.state = plan.next_state;
        }
        dialogue.processed_sequence = latest.sequence;
        save_dialogue(&mut transaction, &conversation, &dialogue).await?;
        transaction.commit().await?;
        Ok(JobOutcome::Completed)
    }
}
