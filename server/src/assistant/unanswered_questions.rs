//! The handoffs that a new catalog item, another name for one or an FAQ entry would have avoided.

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::interpretation::{Interpretation, Unresolved};
use super::knowledge::load_knowledge;
use super::model::HandoffReason;
use super::simulation::Simulation;
use crate::accounts::access::Owner;
use crate::clock::Timestamp;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::state::AppState;
use crate::transaction::Transaction;

const MAX_QUESTION_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnansweredQuestion {
    id: Uuid,
    conversation_id: Uuid,
    customer_name: String,
    question: String,
    /// The words that name a service outside the catalog.
    subject: Option<String>,
    created_at: Timestamp,
}

/// Of the latest 100 questions that the assistant handed off, lists those it still cannot answer.
#[utoipa::path(tags = ["handoffs", "catalog", "faq"],
    responses((status = OK, body = Page<UnansweredQuestion>)))]
#[get("/unanswered-questions")]
pub async fn list_unanswered_questions(
    state: Data<AppState>,
    owner: Owner,
) -> ApiResult<Json<Page<UnansweredQuestion>>> {
    let mut connection = state.pool.acquire().await?;
    let knowledge = load_knowledge(&mut connection, owner.workspace.clone()).await?;
    let handoffs = sqlx::query!(
        r#"SELECT handoffs.id, conversation_id, customers.name AS customer_name, reason,
                  get_handoff_question(handoffs) AS "question!", handoffs.created_at
           FROM handoffs
           JOIN conversations ON conversations.id = conversation_id
           JOIN customers ON customers.id = customer_id
           WHERE handoffs.workspace_id = $1 AND NOT is_dismissed
             AND reason IN ('unknown_item', 'unanswered_question', 'misunderstood')
           ORDER BY handoffs.id DESC LIMIT $2"#,
        owner.workspace_id.as_uuid(),
        MAX_QUESTION_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;

    let simulation = Simulation::new(&knowledge, state.clock.now());
    let mut questions = Vec::new();
    for handoff in handoffs {
        let interpretation = simulation.interpret_message(&handoff.question);
        if handoff.question.is_empty() || is_answerable(&interpretation, handoff.reason) {
            continue;
        }
        let subject = if let Some(Unresolved::Item(subject)) = interpretation.unresolved {
            Some(subject)
        } else {
            None
        };
        questions.push(UnansweredQuestion {
            id: handoff.id,
            conversation_id: handoff.conversation_id,
            customer_name: handoff.customer_name,
            question: handoff.question,
            subject,
            created_at: handoff.created_at,
        });
    }
    Ok(Json(questions.into()))
}

fn is_answerable(interpretation: &Interpretation, reason: HandoffReason) -> bool {
    let mentions = &interpretation.item_mentions;
    let is_item_known = interpretation.unresolved.is_none()
        && !mentions.is_empty()
        && mentions.iter().all(|mention| !mention.is_uncertain);
    !interpretation.faq_ids.is_empty()
        || (reason != HandoffReason::UnansweredQuestion && is_item_known)
}

/// Removes a question from the list. Its conversation is unchanged.
#[utoipa::path(tag = "handoffs", responses((status = NO_CONTENT)))]
#[delete("/unanswered-questions/{id}")]
pub async fn dismiss_unanswered_question(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    sqlx::query_scalar!(
        "UPDATE handoffs SET is_dismissed = true WHERE workspace_id = $1 AND id = $2 RETURNING id",
        owner.workspace_id.as_uuid(),
        *id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("question"))?;
    transaction.publish_resource_change(owner.workspace_id, "handoffs");
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
