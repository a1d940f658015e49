use super::*;

/// Returns the manager of Hair, which has 1 conversation and €100 of revenue. General has €7.
async fn create_hair_department(studio: &Studio) -> ApiClient {
    let manager = studio.server.add_member(&studio.owner, "Marco", "manager", "Hair").await;
    studio.receive_text("Hi").await;
    move_conversation(studio, "Hair").await;
    send_reply(studio, &manager, 60).await;
    let conversation = studio.get_conversation().await;
    let deal = json!({
        "customerId": conversation["customerId"], "conversationId": conversation["id"],
        "value": "100", "status": "won",
    });
    create_deal(&manager, deal).await;
    win_deal(&studio.owner, "7").await;
    manager
}

async fn move_conversation(studio: &Studio, department_name: &str) {
    let department_id = find_id(&studio.owner, "/departments", department_name).await;
    update_conversation(studio, json!({ "departmentId": department_id })).await;
}

#[tokio::test]
async fn filters_owner_report_by_department() {
    let studio = start_studio_without_ai().await;
    create_hair_department(&studio).await;
    let hair_query =
        format!("{MARCH}&departmentId={}", find_id(&studio.owner, "/departments", "Hair").await);

    assert_eq!(get_report(&studio.owner, MARCH).await["revenue"], format!("{}.00", 100 + 7));
    assert_eq!(get_report(&studio.owner, &hair_query).await["revenue"], "100.00");
}

#[tokio::test]
async fn limits_manager_to_own_departments() {
    let studio = start_studio_without_ai().await;
    let manager = create_hair_department(&studio).await;

    let report = get_report(&manager, MARCH).await;

    assert_eq!(report["revenue"], "100.00");
    assert_eq!(get_column(&report["departments"], "name"), json!(["Hair"]));
    assert_eq!(get_column(&report["members"], "name"), json!(["Marco"]));
    assert_eq!(list_records(&manager, "wonDeals").await.len(), 1);
}

#[tokio::test]
async fn rejects_other_department_despite_view_all_conversations() {
    let studio = start_studio().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Beauty").await;
    let path = format!("/departments/{}", find_id(&studio.owner, "/departments", "Beauty").await);
    let body = json!({ "permissions": { "viewReports": true, "viewAllConversations": true } });
    studio.owner.patch(&path, body).await.expect_success();

    for (name, expected_status) in [("Beauty", StatusCode::OK), ("General", StatusCode::FORBIDDEN)]
    {
        let department_id = find_id(&studio.owner, "/departments", name).await;
        assert_eq!(
            agent.get(&format!("/reports?{MARCH}&departmentId={department_id}")).await.status,
            expected_status
        );
    }
}

#[tokio::test]
async fn hides_record_of_conversation_moved_to_other_department() {
    let studio = start_studio_without_ai().await;
    let manager = create_hair_department(&studio).await;
    assert_eq!(list_records(&manager, "handled").await.len(), 1);

    move_conversation(&studio, "General").await;

    assert_eq!(list_records(&manager, "handled").await.len(), 0);
}

#[tokio::test]
async fn hides_other_workspace() {
    let studio = start_studio_without_ai().await;
    create_hair_department(&studio).await;
    let other_owner = studio.server.create_owner("other@example.com").await;
    let path = format!(
        "/reports?{MARCH}&departmentId={}",
        find_id(&studio.owner, "/departments", "Hair").await
    );

    assert_eq!(get_report(&other_owner, MARCH).await["wonCount"], 0);
    assert_eq!(other_owner.get(&path).await.status, StatusCode::NOT_FOUND);
}
