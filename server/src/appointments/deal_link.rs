//! Connects an appointment to the deal that it fulfils.

use uuid::Uuid;

use super::model::Appointment;
use crate::catalog::queries::find_catalog_item;
use crate::deals::automation::{advance_deal, win_deal};
use crate::deals::model::DealMilestone;
use crate::deals::queries::{NewDeal, insert_deal};
use crate::error::ApiResult;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

/// Links the customer's newest open deal whose title names the service, and marks it as booked.
/// Returns the appointment's deal.
pub async fn link_deal(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    appointment: &Appointment,
) -> sqlx::Result<Option<Uuid>> {
    let deal_id = sqlx::query_scalar!(
        "UPDATE appointments SET deal_id = coalesce(deal_id, (
             SELECT id FROM deals
             WHERE customer_id = appointments.customer_id AND status = 'open'
               AND strpos(lower(title), lower($2)) > 0
             ORDER BY id DESC LIMIT 1))
         WHERE id = $1 RETURNING deal_id",
        appointment.id,
        appointment.get_service_name(workspace),
    )
    .fetch_one(&mut **transaction)
    .await?;
    if let Some(deal_id) = deal_id {
        advance_deal(transaction, workspace.id, deal_id, DealMilestone::Booked).await?;
    }
    Ok(deal_id)
}

/// "Done and paid". Without a deal, one is created at the service's price, so that the revenue
/// appears in reports.
pub async fn win_linked_deal(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    appointment: &Appointment,
) -> ApiResult<()> {
    let mut deal_id = link_deal(transaction, workspace, appointment).await?;
    if deal_id.is_none()
        && let Some(item_id) = appointment.catalog_item_id
        && let Some(item) = find_catalog_item(transaction, workspace.id, item_id).await?
    {
        let deal = NewDeal {
            customer_id: appointment.customer_id,
            conversation_id: appointment.conversation_id,
            title: appointment.get_service_name(workspace),
            value: item.price,
            member_id: Some(appointment.owner_id),
        };
        insert_deal(transaction, workspace.id, deal).await?;
        deal_id = link_deal(transaction, workspace, appointment).await?;
    }
    if let Some(deal_id) = deal_id {
        win_deal(transaction, workspace.id, deal_id).await?;
    }
    Ok(())
}
