use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use jiff::ToSpan;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::booking_rules::{BookingRule, load_booking_rules, save_booking_rule};
use super::calendar::{DEFAULT_DURATION_MIN, Slot, SlotRequest};
use super::local_time::{LocalDate, build_day_range};
use super::queries::{load_calendar, require_active_members};
use super::time_off::{self, CreateTimeOffRequest, TimeOffWithConflicts};
use super::working_hours::{
    SetWorkingHoursRequest, WorkingHours, load_working_hours, save_working_hours,
};
use crate::accounts::access::{Member, require_access};
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::{ValidJson, ValidQuery};
use crate::state::AppState;
use crate::transaction::Transaction;

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct FreeSlotQuery {
    from: LocalDate,
    #[validate(range(min = 1, max = 31))]
    day_count: i64,
    #[validate(range(min = 5, max = 480))]
    duration_min: Option<i32>,
    catalog_item_id: Option<Uuid>,
    owner_id: Option<Uuid>,
    /// An appointment that does not block its own new time.
    moved_appointment_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DaySlots {
    date: LocalDate,
    is_open: bool,
    slots: Vec<Slot>,
}

#[derive(Serialize, ToSchema)]
pub struct FreeSlots {
    days: Vec<DaySlots>,
}

/// Lists the free slots of each day.
#[utoipa::path(tag = "agenda", params(FreeSlotQuery), responses((status = OK, body = FreeSlots)))]
#[get("/free-slots")]
pub async fn list_free_slots(
    state: Data<AppState>,
    member: Member,
    ValidQuery(query): ValidQuery<FreeSlotQuery>,
) -> ApiResult<Json<FreeSlots>> {
    let period =
        build_day_range(&member.workspace.load_time_zone()?, query.from.0, query.day_count);
    let mut connection = state.pool.acquire().await?;
    let calendar =
        load_calendar(&mut connection, &member.workspace, period, state.clock.now()).await?;
    let request = SlotRequest {
        catalog_item_id: query.catalog_item_id,
        duration_min: query.duration_min.unwrap_or(DEFAULT_DURATION_MIN),
        owner_id: query.owner_id,
        moved_appointment_id: query.moved_appointment_id,
    };
    let days =
        (0..query.day_count).map(|offset| query.from.0 + offset.days()).map(|date| DaySlots {
            date: LocalDate(date),
            is_open: calendar.is_open_on(&request, date),
            slots: calendar.list_free_slots(&request, date),
        });
    Ok(Json(FreeSlots { days: days.collect() }))
}

/// Returns the weekly hours of the workspace and of the members who have their own.
#[utoipa::path(tag = "agenda", responses((status = OK, body = WorkingHours)))]
#[get("/working-hours")]
pub async fn get_working_hours(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<WorkingHours>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_working_hours(&mut connection, member.workspace_id).await?))
}

/// Replaces the weekly hours of the workspace or of one member.
#[utoipa::path(tag = "agenda", request_body = SetWorkingHoursRequest,
    responses((status = OK, body = WorkingHours)))]
#[put("/working-hours")]
pub async fn set_working_hours(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<SetWorkingHoursRequest>,
) -> ApiResult<Json<WorkingHours>> {
    require_schedule_access(&member, body.user_id)?;
    let mut transaction = begin_schedule_edit(&state, &member).await?;
    require_active_members(
        &mut transaction,
        member.workspace_id,
        body.user_id.as_slice(),
        "userId",
    )
    .await?;
    save_working_hours(&mut transaction, member.workspace_id, body).await?;
    let hours = load_working_hours(&mut transaction, member.workspace_id).await?;
    transaction.commit().await?;
    Ok(Json(hours))
}

/// Lists the time off that has not ended.
#[utoipa::path(tag = "agenda", responses((status = OK, body = Page<TimeOffWithConflicts>)))]
#[get("/time-off")]
pub async fn list_time_off(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Page<TimeOffWithConflicts>>> {
    let mut connection = state.pool.acquire().await?;
    let mut items = Vec::new();
    for period in
        time_off::list_time_off_after(&mut connection, member.workspace_id, state.clock.now())
            .await?
    {
        items.push(time_off::attach_conflicts(&mut connection, member.workspace_id, period).await?);
    }
    Ok(Json(items.into()))
}

/// Adds time off and returns the appointments that it affects.
#[utoipa::path(tag = "agenda", request_body = CreateTimeOffRequest,
    responses((status = CREATED, body = TimeOffWithConflicts)))]
#[post("/time-off")]
pub async fn create_time_off(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<CreateTimeOffRequest>,
) -> ApiResult<HttpResponse> {
    require_schedule_access(&member, body.user_id)?;
    let mut transaction = begin_schedule_edit(&state, &member).await?;
    require_active_members(
        &mut transaction,
        member.workspace_id,
        body.user_id.as_slice(),
        "userId",
    )
    .await?;
    let period =
        time_off::insert_time_off(&mut transaction, &member.workspace, body, state.clock.now())
            .await?;
    let period = time_off::attach_conflicts(&mut transaction, member.workspace_id, period).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(period))
}

/// Deletes time off.
#[utoipa::path(tag = "agenda", responses((status = NO_CONTENT)))]
#[delete("/time-off/{id}")]
pub async fn delete_time_off(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_schedule_edit(&state, &member).await?;
    let user_id = time_off::remove_time_off(&mut transaction, member.workspace_id, *id).await?;
    require_schedule_access(&member, user_id)?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists who performs each service, and its buffer.
#[utoipa::path(tag = "agenda", responses((status = OK, body = Page<BookingRule>)))]
#[get("/booking-rules")]
pub async fn list_booking_rules(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Page<BookingRule>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_booking_rules(&mut connection, member.workspace_id).await?.into()))
}

/// Replaces the rule of one catalog item.
#[utoipa::path(tag = "agenda", request_body = BookingRule,
    responses((status = OK, body = BookingRule)))]
#[put("/booking-rules")]
pub async fn set_booking_rule(
    state: Data<AppState>,
    member: Member,
    ValidJson(rule): ValidJson<BookingRule>,
) -> ApiResult<Json<BookingRule>> {
    require_access(member.permissions.edit_catalog, "the editCatalog permission")?;
    let mut transaction = begin_schedule_edit(&state, &member).await?;
    require_active_members(
        &mut transaction,
        member.workspace_id,
        &rule.performer_ids,
        "performerIds",
    )
    .await?;
    if !save_booking_rule(&mut transaction, member.workspace_id, &rule).await? {
        return Err(ApiError::not_found("catalog item"));
    }
    transaction.commit().await?;
    Ok(Json(rule))
}

/// Members edit their own schedule; managers also edit the workspace's and other members'.
fn require_schedule_access(member: &Member, user_id: Option<Uuid>) -> ApiResult<()> {
    if user_id == Some(member.user_id) { Ok(()) } else { member.require_manager_role() }
}

async fn begin_schedule_edit<'a>(
    state: &'a AppState,
    member: &Member,
) -> ApiResult<Transaction<'a>> {
    member.require_active_plan()?;
    let mut transaction = Transaction::begin(state).await?;
    transaction.publish_resource_change(member.workspace_id, "agenda");
    Ok(transaction)
}
