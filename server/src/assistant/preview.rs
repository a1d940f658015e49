use actix_web::post;
use actix_web::web::{Data, Json};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::chat_model::ModelSession;
use super::facts::load_business_facts;
use super::interpretation::Interpretation;
use super::knowledge::load_knowledge;
use super::model::{HandoffReason, ReplySource};
use super::plan::Action;
use super::renderer::PAYMENT_URL_PLACEHOLDER;
use super::simulation::{SimulatedTurn, Simulation};
use crate::accounts::access::Member;
use crate::availability::local_time::TimeInput;
use crate::clock::Timestamp;
use crate::config::BaseUrl;
use crate::error::ApiResult;
use crate::http::validation::{ValidJson, create_validation_error};
use crate::state::AppState;

const MAX_MESSAGE_LENGTH: usize = 4096;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PreviewRequest {
    /// 1 to 30 texts of at most 4,096 characters.
    #[validate(length(min = 1, max = 30), custom(function = validate_messages))]
    messages: Vec<String>,
    /// Defaults to now.
    sent_at: Option<TimeInput>,
}

fn validate_messages(messages: &[String]) -> Result<(), ValidationError> {
    if messages.iter().all(|text| text.chars().count() <= MAX_MESSAGE_LENGTH) {
        return Ok(());
    }
    Err(create_validation_error(
        "length",
        format!("expected at most {MAX_MESSAGE_LENGTH} characters per message"),
    ))
}

#[derive(Serialize, ToSchema)]
pub struct Preview {
    turns: Vec<PreviewTurn>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewTurn {
    /// Empty when the assistant does not reply.
    text: String,
    language: String,
    /// `YYYY-MM-DD`
    #[serde(skip_serializing_if = "Option::is_none")]
    requested_date: Option<String>,
    /// `HH:MM`
    #[serde(skip_serializing_if = "Option::is_none")]
    requested_time: Option<String>,
    /// The items whose prices the text states.
    catalog_item_ids: Vec<Uuid>,
    offered_slots: Vec<Timestamp>,
    actions: Vec<PreviewAction>,
    /// Sending a title as the next message taps that button.
    button_titles: Vec<String>,
    sources: Vec<ReplySource>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum PreviewAction {
    BookAppointment { start: Timestamp },
    RescheduleAppointment { start: Timestamp },
    CancelAppointment,
    SendPaymentLink,
    HandOffConversation { reason: HandoffReason },
}

/// Runs the assistant on one new customer's messages, in order, and stores nothing.
#[utoipa::path(tag = "assistantPreview", request_body = PreviewRequest,
    responses((status = OK, body = Preview)))]
#[post("/assistant/preview")]
pub async fn preview_assistant(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<PreviewRequest>,
) -> ApiResult<Json<Preview>> {
    let knowledge =
        load_knowledge(&mut *state.pool.acquire().await?, member.workspace.clone()).await?;
    let now = body
        .sent_at
        .map_or(Ok(state.clock.now()), |sent_at| sent_at.resolve(&knowledge.time_zone, "sentAt"))?;
    // Model calls cost the operator money, so they need a plan.
    let model = ModelSession::start(&state).filter(|_| member.require_active_plan().is_ok());
    let mut simulation = Simulation::new(&knowledge, now);
    let mut turns = Vec::new();
    for text in &body.messages {
        let context = simulation.build_context();
        let mut interpretation = simulation.interpret_message(text);
        if let Some(model) = &model {
            interpretation = model
                .refine_interpretation(interpretation, &[simulation.build_input(text)], &context)
                .await;
        }
        let business = load_business_facts(
            &mut *state.pool.acquire().await?,
            &knowledge,
            &interpretation,
            context.state,
            now,
        )
        .await?;
        let mut turn = simulation.run_turn(&interpretation, &business);
        if let Some(model) = &model {
            model.translate_reply(&mut turn.reply).await;
        }
        turns.push(build_preview_turn(turn, &interpretation, &state.config.public_url));
    }
    Ok(Json(Preview { turns }))
}

fn build_preview_turn(
    turn: SimulatedTurn,
    interpretation: &Interpretation,
    public_url: &BaseUrl,
) -> PreviewTurn {
    let content = turn.reply.content;
    PreviewTurn {
        text: content.text.replace(PAYMENT_URL_PLACEHOLDER, &format!("{public_url}/pay/…")),
        language: turn.reply.language,
        requested_date: interpretation.preference.date.map(|date| date.to_string()),
        requested_time: interpretation
            .preference
            .time
            .map(|time| format!("{:02}:{:02}", time.hour(), time.minute())),
        catalog_item_ids: turn.quoted_item_ids,
        offered_slots: turn.offered_starts,
        actions: turn.actions.into_iter().filter_map(describe_action).collect(),
        button_titles: content.buttons.into_iter().map(|button| button.title).collect(),
        sources: content.sources,
    }
}

fn describe_action(action: Action) -> Option<PreviewAction> {
    match action {
        Action::BookAppointment { slot, .. } => {
            Some(PreviewAction::BookAppointment { start: slot.start })
        }
        Action::MoveAppointment { slot, .. } => {
            Some(PreviewAction::RescheduleAppointment { start: slot.start })
        }
        Action::CancelAppointment(_) => Some(PreviewAction::CancelAppointment),
        Action::SendPaymentLink(_) => Some(PreviewAction::SendPaymentLink),
        Action::HandOff(reason) => Some(PreviewAction::HandOffConversation { reason }),
        Action::UpdateDeal(_) => None,
    }
}
