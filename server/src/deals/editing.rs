//! The deal changes that members make.

use uuid::Uuid;

use super::model::{CreateDealRequest, Deal, DealStatus, UpdateDealRequest};
use super::queries::{NewDeal, get_deal, insert_deal, list_stages, lock_deal, set_deal_status};
use crate::accounts::access::{Member, require_access};
use crate::customers::history::list_visible_conversations;
use crate::customers::queries::lock_customer;
use crate::error::{ApiError, ApiResult};
use crate::transaction::Transaction;

pub async fn add_deal(
    transaction: &mut Transaction<'_>,
    member: &Member,
    request: CreateDealRequest,
) -> ApiResult<Deal> {
    let CreateDealRequest { customer_id, title, value, stage_id, owner_id, status, lost_reason } =
        request;
    lock_customer(transaction, member.workspace_id, customer_id).await?;
    let conversations = list_visible_conversations(transaction, member, customer_id).await?;
    let deal = NewDeal {
        customer_id,
        conversation_id: conversations.first().map(|conversation| conversation.id),
        title: &title,
        value: value.unwrap_or_default(),
        member_id: Some(member.user_id),
    };
    let deal_id = insert_deal(transaction, member.workspace_id, deal).await?;
    let details =
        UpdateDealRequest { title: None, value: None, stage_id, owner_id, status, lost_reason };
    change_deal(transaction, member, deal_id, details).await
}

pub async fn change_deal(
    transaction: &mut Transaction<'_>,
    member: &Member,
    deal_id: Uuid,
    request: UpdateDealRequest,
) -> ApiResult<Deal> {
    let deal = lock_editable_deal(transaction, member, deal_id).await?;
    check_references(transaction, member, &deal, &request).await?;
    let status = request.status.unwrap_or(deal.status);
    let lost_reason = request
        .lost_reason
        .or(deal.lost_reason)
        .filter(|reason| status == DealStatus::Lost && !reason.is_empty());
    if status == DealStatus::Lost && lost_reason.is_none() {
        return Err(ApiError::invalid_field(
            "lostReason",
            "lost_reason_required",
            "is required when `status` is `lost`",
        ));
    }
    sqlx::query!(
        "UPDATE deals
         SET title = $2, value = $3, stage_id = $4, owner_id = $5,
             has_manual_terms = has_manual_terms OR title <> $2 OR value <> $3
         WHERE id = $1",
        deal_id,
        request.title.unwrap_or(deal.title),
        request.value.unwrap_or(deal.value),
        request.stage_id.unwrap_or(deal.stage_id),
        request.owner_id.unwrap_or(deal.owner_id),
    )
    .execute(&mut **transaction)
    .await?;
    set_deal_status(transaction, member.workspace_id, deal_id, status, lost_reason.as_deref())
        .await?;
    get_deal(transaction, member.workspace_id, deal_id).await
}

pub async fn lock_editable_deal(
    transaction: &mut Transaction<'_>,
    member: &Member,
    deal_id: Uuid,
) -> ApiResult<Deal> {
    member.require_active_plan()?;
    let deal = lock_deal(transaction, member.workspace_id, deal_id).await?;
    require_access(
        member.permissions.edit_pipeline || deal.owner_id == member.user_id,
        "the editPipeline permission for another member's deal",
    )?;
    Ok(deal)
}

async fn check_references(
    transaction: &mut Transaction<'_>,
    member: &Member,
    deal: &Deal,
    request: &UpdateDealRequest,
) -> ApiResult<()> {
    if let Some(stage_id) = request.stage_id {
        let stages = list_stages(transaction, member.workspace_id).await?;
        if !stages.iter().any(|stage| stage.id == stage_id) {
            return Err(ApiError::invalid_field(
                "stageId",
                "unknown_stage",
                "is not a stage of this workspace",
            ));
        }
    }
    if let Some(owner_id) = request.owner_id.filter(|owner_id| *owner_id != deal.owner_id) {
        sqlx::query!(
            "SELECT id FROM users WHERE workspace_id = $1 AND id = $2 AND active",
            member.workspace_id.as_uuid(),
            owner_id
        )
        .fetch_optional(&mut **transaction)
        .await?
        .ok_or_else(|| {
            ApiError::invalid_field("ownerId", "inactive_deal_owner", "is not an active member")
        })?;
    }
    Ok(())
}
