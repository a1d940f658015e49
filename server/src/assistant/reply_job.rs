use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::actions::execute_plan;
use super::chat_model::ModelSession;
use super::facts::load_facts;
use super::interpretation::{Intent, Interpretation};
use super::interpreter::{TurnContext, interpret_messages};
use super::plan::{Action, ReplyPlan};
use super::planner::plan_reply;
use super::queries::{Dialogue, list_unprocessed_messages, save_dialogue};
use super::renderer::render_reply;
use super::turn::{Turn, can_assistant_reply, load_turn};
use crate::appointments::queries::lock_agenda;
use crate::appointments::reminder_buttons::{ReminderAction, apply_reminder_tap};
use crate::availability::local_time::to_local;
use crate::conversations::queries::lock_conversation;
use crate::conversations::updates::record_opt_out;
use crate::customers::lead_score::{CustomerActivity, record_customer_activity};
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::messages::model::MessageContent;
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::workspaces::model::WorkspaceId;

/// How long a turn waits for the rest of a fragment, or for a voice note's download.
const MAX_INPUT_DELAY: SignedDuration = SignedDuration::from_secs(2);

/// Scores the lead and answers all unprocessed messages of a conversation with one reply.
#[derive(Serialize, Deserialize)]
pub struct ReplyToCustomer {
    pub workspace_id: WorkspaceId,
    pub conversation_id: Uuid,
}

/// Computed without locks; `commit_turn` checks that it still holds.
struct PreparedReply<'a> {
    plan: ReplyPlan<'a>,
    content: MessageContent,
}

impl Job for ReplyToCustomer {
    const KIND: &'static str = "reply_to_customer";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let Some(turn) = load_turn(&state, self.workspace_id, self.conversation_id).await? else {
            return Ok(JobOutcome::Completed);
        };
        let now = state.clock.now();
        let can_reply = can_assistant_reply(&turn.conversation);
        let model = ModelSession::start(&state).filter(|_| can_reply);
        let input_deadline = turn.last_received_at + MAX_INPUT_DELAY;
        let awaits_download = turn.is_downloading_voice_note()
            && model.as_ref().is_some_and(ModelSession::can_transcribe);
        if awaits_download && now < input_deadline {
            return Ok(JobOutcome::DeferredUntil(input_deadline));
        }

        let inputs = turn.read_inputs(&state, model.as_ref()).await?;
        let context = TurnContext {
            knowledge: &turn.knowledge,
            state: &turn.dialogue.state,
            previous_language: &turn.conversation.customer.language,
            now: to_local(&turn.knowledge.time_zone, now),
        };
        let mut interpretation = interpret_messages(&inputs, &context);
        let is_only_reminder_tap = inputs.is_empty() && !turn.list_reminder_taps().is_empty();
        if !can_reply || is_only_reminder_tap {
            return commit_turn(&state, &turn, &interpretation, None).await;
        }
        if interpretation.is_fragment() && now < input_deadline {
            return Ok(JobOutcome::DeferredUntil(input_deadline));
        }

        if let Some(model) = &model {
            interpretation = model.refine_interpretation(interpretation, &inputs, &context).await;
        }
        let facts =
            load_facts(&mut *state.pool.acquire().await?, &turn, &interpretation, now).await?;
        let plan = plan_reply(
            &interpretation,
            turn.dialogue.state.clone(),
            &turn.knowledge,
            &facts.business,
            &facts.customer,
        );
        let language = interpretation.language.as_deref().unwrap_or(context.previous_language);
        let mut reply = render_reply(&plan, &turn.knowledge, language);
        if let Some(model) = &model {
            model.translate_reply(&mut reply).await;
        }
        commit_turn(
            &state,
            &turn,
            &interpretation,
            Some(PreparedReply { plan, content: reply.content }),
        )
        .await
    }
}

async fn commit_turn(
    state: &AppState,
    turn: &Turn,
    interpretation: &Interpretation,
    mut reply: Option<PreparedReply<'_>>,
) -> anyhow::Result<JobOutcome> {
    let workspace = &turn.knowledge.workspace;
    let reminder_taps = turn.list_reminder_taps();
    let agenda_plan = reply
        .as_ref()
        .map(|reply| &reply.plan)
        .filter(|plan| plan.actions.iter().any(Action::changes_agenda));
    let mut transaction = Transaction::begin(state).await?;
    if agenda_plan.is_some() || !reminder_taps.is_empty() {
        lock_agenda(&mut transaction, workspace.id).await?;
    }
    if let Some(plan) = agenda_plan
        && !is_plan_current(&mut transaction, turn, interpretation, plan).await?
    {
        return Ok(JobOutcome::DeferredUntil(transaction.now));
    }

    let activity = CustomerActivity {
        occurred_at: turn.conversation.last_inbound_at.unwrap_or(transaction.now),
        has_buying_intent: interpretation.has_buying_intent(),
        detected_language: interpretation.language.as_deref(),
    };
    record_customer_activity(&mut transaction, turn.conversation.customer_id, activity).await?;
    let Some(conversation) =
        lock_conversation(&mut transaction, workspace.id, turn.conversation.id).await?
    else {
        return Ok(JobOutcome::Completed);
    };
    // Another job has answered these messages, or will answer them with a newer one.
    let current_messages = list_unprocessed_messages(&mut transaction, conversation.id).await?;
    if current_messages.iter().map(|message| message.sequence).max() != Some(turn.last_sequence) {
        return Ok(JobOutcome::Completed);
    }

    for tap in reminder_taps {
        let is_valid_reschedule =
            apply_reminder_tap(&mut transaction, workspace, &conversation, tap).await?;
        reply.take_if(|_| tap.action == ReminderAction::Reschedule && !is_valid_reschedule);
    }
    let continues_request = interpretation.answer.is_some()
        && interpretation.unresolved.is_none()
        && turn.dialogue.state.question.is_some();
    let mut dialogue = Dialogue {
        processed_sequence: turn.last_sequence,
        request_sequence: if continues_request {
            turn.dialogue.request_sequence
        } else {
            turn.messages[0].sequence
        },
        state: turn.dialogue.state.clone(),
    };
    match reply.filter(|_| can_assistant_reply(&conversation)) {
        Some(PreparedReply { plan, content }) => {
            dialogue.state = plan.state;
            execute_plan(
                &mut transaction,
                &turn.knowledge,
                &conversation,
                &mut dialogue,
                &plan.actions,
                content,
            )
            .await?;
        }
        // An unanswered message may have changed the subject, so a later "yes" accepts nothing.
        None => dialogue.state.forget_topic(),
    }
    if interpretation.has_intent(Intent::OptOut) {
        record_opt_out(&mut transaction, &conversation).await?;
    }
    save_dialogue(&mut transaction, &conversation, &dialogue).await?;
    transaction.commit().await?;
    Ok(JobOutcome::Completed)
}

/// Plans again under the agenda's lock, since someone may have taken the slot meanwhile.
async fn is_plan_current(
    transaction: &mut Transaction<'_>,
    turn: &Turn,
    interpretation: &Interpretation,
    plan: &ReplyPlan<'_>,
) -> anyhow::Result<bool> {
    let now = transaction.now;
    let facts = load_facts(transaction, turn, interpretation, now).await?;
    Ok(plan_reply(
        interpretation,
        turn.dialogue.state.clone(),
        &turn.knowledge,
        &facts.business,
        &facts.customer,
    )
    .actions
        == plan.actions)
}
