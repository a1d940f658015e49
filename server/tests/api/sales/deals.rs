use super::*;

#[tokio::test]
async fn rejects_lost_deal_without_reason() {
    let fixture = start_sales_fixture().await;
    let deal = fixture.create_deal("100").await;

    let response =
        fixture.patch_record("/deals", &deal, json!({ "status": "lost", "lostReason": " " })).await;

    assert_eq!(response.body["fields"], json!({ "lostReason": "lost_reason_required" }));
}

#[tokio::test]
async fn clears_outcome_of_reopened_deal() {
    let fixture = start_sales_fixture().await;
    let body = json!({ "title": "Facial", "status": "lost", "lostReason": "No reply" });
    let deal = fixture.create_record("/deals", body).await;

    let deal =
        fixture.patch_record("/deals", &deal, json!({ "status": "open" })).await.expect_success();

    assert_eq!([&deal["lostReason"], &deal["closedAt"]], [&Value::Null; 2]);
}

#[tokio::test]
async fn requires_edit_pipeline_for_deal_of_other_member() {
    let fixture = start_sales_fixture().await;
    let agent = fixture.add_member("agent", "General").await;
    let deal = fixture.create_deal("100").await;

    let response =
        agent.patch(&build_record_path("/deals", &deal), json!({ "status": "won" })).await;

    assert_eq!(response.status, StatusCode::FORBIDDEN);
}

#[tokio::test]
async fn lets_agent_close_own_deal() {
    let fixture = start_sales_fixture().await;
    let agent = fixture.add_member("agent", "General").await;
    let deal = fixture
        .create_record("/deals", json!({ "title": "Facial", "ownerId": agent.user_id }))
        .await;

    let response =
        agent.patch(&build_record_path("/deals", &deal), json!({ "status": "won" })).await;

    assert_eq!(response.body["status"], "won");
}

#[tokio::test]
async fn totals_only_open_deals_per_stage() {
    let fixture = start_sales_fixture().await;
    fixture.create_deal("100").await;
    fixture.create_deal("20.50").await;
    fixture
        .create_record("/deals", json!({ "title": "Trim", "value": "7", "status": "won" }))
        .await;

    let pipeline = fixture.owner.get("/pipeline").await.expect_success();

    assert_eq!(pipeline["columns"][0]["dealCount"], 2);
    assert_eq!(pipeline["columns"][0]["totalValue"], "120.50");
}

#[tokio::test]
async fn shifts_other_stages_when_one_moves() {
    let fixture = start_sales_fixture().await;

    fixture
        .patch_record("/stages", &fixture.find_stage("Booked").await, json!({ "order": 1 }))
        .await
        .expect_success();

    let names: Vec<_> = fixture
        .owner
        .list_items("/stages")
        .await
        .iter()
        .map(|stage| stage["name"].clone())
        .collect();
    assert_eq!(names, ["New", "Booked", "Qualified", "Quoted"]);
}

#[tokio::test]
async fn moves_deals_out_of_deleted_stage() {
    let fixture = start_sales_fixture().await;
    let deal = fixture.create_deal("100").await;

    fixture
        .owner
        .delete(&build_record_path("/stages", &fixture.find_stage("New").await))
        .await
        .expect_success();

    assert_eq!(
        fixture.reload_record("/deals", &deal).await["stageId"],
        fixture.find_stage("Qualified").await["id"]
    );
}

#[tokio::test]
async fn refuses_to_delete_last_stage() {
    let fixture = start_sales_fixture().await;
    fixture.execute_sql("DELETE FROM stages WHERE name <> 'New'").await;

    let response =
        fixture.owner.delete(&build_record_path("/stages", &fixture.find_stage("New").await)).await;

    assert_eq!(response.body["code"], "last_stage");
}

#[tokio::test]
async fn stores_distinct_lost_reasons_in_order() {
    let fixture = start_sales_fixture().await;

    fixture
        .owner
        .put("/lost-reasons", json!({ "names": ["Too far", " Moved ", "too far"] }))
        .await
        .expect_success();

    assert_eq!(fixture.owner.get("/lost-reasons").await.body["names"], json!(["Too far", "Moved"]));
}
