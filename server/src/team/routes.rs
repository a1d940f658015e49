use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use uuid::Uuid;

use super::deactivation::{count_workload, create_overlap_error, deactivate_user};
use super::model::{DeactivateMemberRequest, MemberWorkload, UpdateMemberRequest};
use super::seats::check_seat_limit;
use super::{begin_team_change, queries};
use crate::accounts::access::{Member, Owner};
use crate::accounts::model::{Role, User};
use crate::accounts::queries::erase_credentials;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::ValidJson;
use crate::mail::queue_mail;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Lists the workspace's members, inactive ones included.
#[utoipa::path(tag = "team", responses((status = OK, body = Page<User>)))]
#[get("/users")]
pub async fn list_members(state: Data<AppState>, member: Member) -> ApiResult<Json<Page<User>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_members(&mut connection, member.workspace_id).await?.into()))
}

/// Changes a member's role or departments, and unassigns the conversations that they no longer see.
#[utoipa::path(tag = "team", request_body = UpdateMemberRequest, responses((status = OK, body = User)))]
#[patch("/users/{id}")]
pub async fn update_member(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<UpdateMemberRequest>,
) -> ApiResult<Json<User>> {
    let (mut transaction, member) = begin_member_change(&state, &owner, *id).await?;
    if let Some(role) = body.role {
        reject_owner(&member)?;
        queries::set_role(&mut transaction, member.id, role).await?;
    }
    if let Some(department_ids) = &body.department_ids {
        queries::check_department_ids(&mut transaction, owner.workspace_id, department_ids).await?;
        queries::set_member_departments(
            &mut transaction,
            owner.workspace_id,
            member.id,
            department_ids,
        )
        .await?;
    }
    queries::apply_access_change(&mut transaction, owner.workspace_id).await?;
    let member = queries::get_member(&mut transaction, owner.workspace_id, member.id).await?;
    transaction.commit().await?;
    Ok(Json(member))
}

/// Counts what deactivating a member would hand over.
#[utoipa::path(tag = "team", responses((status = OK, body = MemberWorkload)))]
#[get("/users/{id}/workload")]
pub async fn get_member_workload(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<Json<MemberWorkload>> {
    let mut transaction = Transaction::begin(&state).await?;
    let member = queries::get_member(&mut transaction, owner.workspace_id, *id).await?;
    Ok(Json(count_workload(&mut transaction, owner.workspace_id, member.id).await?))
}

/// Signs a member out, frees the seat and hands over the open deals and future appointments.
#[utoipa::path(tag = "team", request_body = DeactivateMemberRequest,
    responses((status = NO_CONTENT)))]
#[post("/users/{id}/deactivate")]
pub async fn deactivate_member(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<DeactivateMemberRequest>,
) -> ApiResult<HttpResponse> {
    let (mut transaction, member) = begin_member_change(&state, &owner, *id).await?;
    reject_owner(&member)?;
    let successor_id = body.successor_id.unwrap_or(owner.user_id);
    let members = queries::list_members(&mut transaction, owner.workspace_id).await?;
    if successor_id == member.id
        || !members.iter().any(|user| user.id == successor_id && user.active)
    {
        return Err(ApiError::invalid_field(
            "successorId",
            "invalid",
            "expected another active member",
        ));
    }
    deactivate_user(&mut transaction, owner.workspace_id, member.id, successor_id).await?;
    let remaining_workload =
        count_workload(&mut transaction, owner.workspace_id, member.id).await?;
    if remaining_workload.future_appointment_count > 0 && !body.skip_overlaps {
        return Err(create_overlap_error()
            .with_detail("count", remaining_workload.future_appointment_count));
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Gives a deactivated member a seat again.
#[utoipa::path(tag = "team", responses((status = NO_CONTENT)))]
#[post("/users/{id}/reactivate")]
pub async fn reactivate_member(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    owner.require_active_plan()?;
    let (mut transaction, member) = begin_member_change(&state, &owner, *id).await?;
    queries::activate_member(&mut transaction, member.id).await?;
    check_seat_limit(&mut transaction, owner.workspace_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Closes a deactivated member's account, which frees the address. The name stays on their records.
#[utoipa::path(tag = "team", responses((status = NO_CONTENT)))]
#[delete("/users/{id}")]
pub async fn remove_member(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let (mut transaction, member) = begin_member_change(&state, &owner, *id).await?;
    if member.active {
        return Err(ApiError::conflict("member_active", "the member must be deactivated first"));
    }
    erase_credentials(&mut transaction, member.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Makes an active member the owner, and the caller a manager.
#[utoipa::path(tag = "account", responses((status = NO_CONTENT)))]
#[post("/users/{id}/transfer-ownership")]
pub async fn transfer_ownership(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let (mut transaction, member) = begin_member_change(&state, &owner, *id).await?;
    reject_owner(&member)?;
    if !member.active {
        return Err(ApiError::conflict(
            "member_inactive",
            "the new owner must be an active member",
        ));
    }
    queries::set_role(&mut transaction, owner.user_id, Role::Manager).await?;
    queries::set_role(&mut transaction, member.id, Role::Owner).await?;
    queries::apply_access_change(&mut transaction, owner.workspace_id).await?;
    queue_mail(
        &mut transaction,
        &member.email,
        "ownership",
        &[("workspace", &owner.workspace.name)],
    )
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn begin_member_change<'a>(
    state: &'a AppState,
    owner: &Owner,
    user_id: Uuid,
) -> ApiResult<(Transaction<'a>, User)> {
    let mut transaction = begin_team_change(state, owner).await?;
    let member = queries::get_member(&mut transaction, owner.workspace_id, user_id).await?;
    Ok((transaction, member))
}

fn reject_owner(member: &User) -> ApiResult<()> {
    if member.role == Role::Owner {
        return Err(ApiError::conflict(
            "member_is_owner",
            "this operation cannot target the owner",
        ));
    }
    Ok(())
}
