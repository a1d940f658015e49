use deskbell_server::deals::ai_deals::{AiDealUpdate, open_or_advance_ai_deal};
use deskbell_server::deals::model::DealMilestone;
use deskbell_server::transaction::Transaction;

use super::*;

/// Reports `milestone` as the assistant does, and returns the deal.
async fn apply_milestone(fixture: &SalesFixture, milestone: DealMilestone, value: i32) -> Value {
    let workspace_id =
        serde_json::from_value(fixture.studio.get_conversation().await["workspaceId"].take())
            .unwrap();
    let update = AiDealUpdate {
        customer_id: fixture.customer_id.parse().unwrap(),
        conversation_id: fixture.conversation_id.parse().unwrap(),
        title: "Haircut".into(),
        value: value.into(),
        milestone,
    };
    let mut transaction = Transaction::begin(&fixture.studio.server.state).await.unwrap();
    let deal_id = open_or_advance_ai_deal(&mut transaction, workspace_id, update).await.unwrap();
    transaction.commit().await.unwrap();
    fixture.reload_record("/deals", &json!({ "id": deal_id })).await
}

#[tokio::test]
async fn advances_existing_ai_deal() {
    let fixture = start_sales_fixture().await;
    let opened_deal = apply_milestone(&fixture, DealMilestone::Qualified, 30).await;

    let deal = apply_milestone(&fixture, DealMilestone::Booked, 48).await;

    assert_eq!(deal["id"], opened_deal["id"]);
    assert_eq!(deal["stageId"], fixture.find_stage("Booked").await["id"]);
    assert_eq!(deal["value"], "48.00");
}

#[tokio::test]
async fn ignores_earlier_milestone() {
    let fixture = start_sales_fixture().await;
    let booked_deal = apply_milestone(&fixture, DealMilestone::Booked, 30).await;

    assert_eq!(apply_milestone(&fixture, DealMilestone::Quoted, 140).await, booked_deal);
}

#[tokio::test]
async fn finds_stage_after_renaming() {
    let fixture = start_sales_fixture().await;
    let stage = fixture.find_stage("Quoted").await;
    fixture.patch_record("/stages", &stage, json!({ "name": "Angebot" })).await.expect_success();

    assert_eq!(apply_milestone(&fixture, DealMilestone::Quoted, 30).await["stageId"], stage["id"]);
}

#[tokio::test]
async fn uses_earlier_milestone_when_stage_is_deleted() {
    let fixture = start_sales_fixture().await;
    fixture
        .owner
        .delete(&build_record_path("/stages", &fixture.find_stage("Booked").await))
        .await
        .expect_success();

    let deal = apply_milestone(&fixture, DealMilestone::Booked, 30).await;

    assert_eq!(deal["stageId"], fixture.find_stage("Quoted").await["id"]);
}

#[tokio::test]
async fn keeps_value_set_by_member() {
    let fixture = start_sales_fixture().await;
    let deal = apply_milestone(&fixture, DealMilestone::Qualified, 30).await;
    fixture.patch_record("/deals", &deal, json!({ "value": "25" })).await.expect_success();

    assert_eq!(apply_milestone(&fixture, DealMilestone::Booked, 30).await["value"], "25.00");
}

#[tokio::test]
async fn credits_ai_with_deal_won_without_human_reply() {
    let fixture = start_sales_fixture().await;
    let deal = apply_milestone(&fixture, DealMilestone::Booked, 30).await;

    let response = fixture.patch_record("/deals", &deal, json!({ "status": "won" })).await;

    assert_eq!(response.body["wonByAi"], true);
}

#[tokio::test]
async fn credits_team_with_deal_won_after_human_reply() {
    let fixture = start_sales_fixture().await;
    let deal = apply_milestone(&fixture, DealMilestone::Booked, 30).await;
    fixture.studio.queue_reply("See you then!").await.expect_success();

    let response = fixture.patch_record("/deals", &deal, json!({ "status": "won" })).await;

    assert_eq!(response.body["wonByAi"], false);
}
