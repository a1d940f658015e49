use crate::support::client::{ApiClient, ApiResponse, get_id};
use crate::support::socket::open_socket;
use crate::support::studio::Studio;
use crate::support::*;

/// A studio whose one conversation is assigned to an agent of General.
async fn start_staffed_studio() -> (Studio, ApiClient) {
    let studio = start_studio().await;
    studio.disable_ai().await;
    studio.receive_text("Hello").await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;
    studio
        .owner
        .patch(&studio.get_conversation_path().await, json!({ "assigneeId": agent.user_id }))
        .await
        .expect_success();
    (studio, agent)
}

async fn post_member_action(studio: &Studio, member: &ApiClient, action: &str) -> ApiResponse {
    studio.owner.post(&format!("/users/{}/{action}", member.user_id), json!({})).await
}

async fn get_workload(studio: &Studio, member: &ApiClient) -> Value {
    studio.owner.get(&format!("/users/{}/workload", member.user_id)).await.expect_success()
}

async fn book_appointment(studio: &Studio, member: &ApiClient, start: &str) {
    let customer_id = &studio.get_conversation().await["customerId"];
    let body = json!({ "customerId": customer_id, "ownerId": member.user_id, "start": start, "durationMin": 30 });
    studio.owner.post("/appointments", body).await.expect_success();
}

#[tokio::test]
async fn closes_socket_of_deactivated_member() {
    let (studio, agent) = start_staffed_studio().await;
    let mut socket = open_socket(&agent).await;

    post_member_action(&studio, &agent, "deactivate").await.expect_success();

    assert_eq!(socket.wait_for_event("close").await["code"], 4401);
}

#[tokio::test]
async fn hands_over_work_on_deactivation() {
    let (studio, agent) = start_staffed_studio().await;
    let customer_id = &studio.get_conversation().await["customerId"];
    agent
        .post("/deals", json!({ "customerId": customer_id, "title": "Bridal", "value": "300" }))
        .await
        .expect_success();
    book_appointment(&studio, &agent, "2030-03-05T10:00:00Z").await;

    post_member_action(&studio, &agent, "deactivate").await.expect_success();

    assert_eq!(
        get_workload(&studio, &studio.owner).await,
        json!({ "conversationCount": 0, "openDealCount": 1, "futureAppointmentCount": 1 })
    );
    assert_eq!(studio.get_conversation().await["assigneeId"], Value::Null);
}

#[tokio::test]
async fn refuses_handover_of_overlapping_appointment() {
    let (studio, agent) = start_staffed_studio().await;
    book_appointment(&studio, &agent, "2030-03-05T10:00:00Z").await;
    book_appointment(&studio, &studio.owner, "2030-03-05T10:15:00Z").await;

    let response = post_member_action(&studio, &agent, "deactivate").await;

    assert_eq!(response.body["code"], "handover_overlap");
    assert_eq!(agent.get("/me").await.status, StatusCode::OK);
}

#[tokio::test]
async fn leaves_overlapping_appointment_with_member_on_request() {
    let (studio, agent) = start_staffed_studio().await;
    for member in [&agent, &studio.owner] {
        book_appointment(&studio, member, "2030-03-05T10:00:00Z").await;
    }

    studio
        .owner
        .post(&format!("/users/{}/deactivate", agent.user_id), json!({ "skipOverlaps": true }))
        .await
        .expect_success();

    assert_eq!(get_workload(&studio, &agent).await["futureAppointmentCount"], 1);
}

#[tokio::test]
async fn refuses_reactivation_without_free_seat() {
    let (studio, agent) = start_staffed_studio().await;
    post_member_action(&studio, &agent, "deactivate").await.expect_success();
    for email in ["marco@example.com", "nora@example.com"] {
        studio.owner.post("/invites", json!({ "email": email })).await.expect_success();
    }

    assert_eq!(
        post_member_action(&studio, &agent, "reactivate").await.body["code"],
        "seat_limit_reached"
    );
}

#[tokio::test]
async fn refuses_deactivation_of_owner() {
    let studio = start_studio().await;

    assert_eq!(
        post_member_action(&studio, &studio.owner, "deactivate").await.body["code"],
        "member_is_owner"
    );
}

#[tokio::test]
async fn unassigns_conversation_that_member_no_longer_sees() {
    let (studio, agent) = start_staffed_studio().await;

    studio
        .owner
        .patch(&format!("/users/{}", agent.user_id), json!({ "departmentIds": [] }))
        .await
        .expect_success();

    assert_eq!(studio.get_conversation().await["assigneeId"], Value::Null);
}

#[tokio::test]
async fn applies_new_permission_to_open_socket() {
    let studio = start_studio().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Sales").await;
    let mut socket = open_socket(&agent).await;
    let department = json!({ "name": "Reception", "memberIds": [agent.user_id], "permissions": { "viewAllConversations": true } });

    studio.owner.post("/departments", department).await.expect_success();
    socket.wait_for_event("sync:required").await;
    studio.post_customer_text("436605550199", "For General").await;

    assert_eq!(socket.wait_for_event("message:new").await["message"]["text"], "For General");
}

async fn receive_text_in_new_department(studio: &Studio) -> Value {
    let channel = studio.owner.list_items("/channels").await.remove(0);
    let department = studio
        .owner
        .post("/departments", json!({ "name": "Hair", "channelIds": [channel["id"]] }))
        .await
        .expect_success();
    studio.receive_text("How much is a haircut?").await;
    department
}

#[tokio::test]
async fn routes_new_conversation_to_default_department_of_channel() {
    let studio = start_studio().await;

    let department = receive_text_in_new_department(&studio).await;

    assert_eq!(studio.get_conversation().await["departmentId"], department["id"]);
}

#[tokio::test]
async fn moves_conversations_of_deleted_department_to_general() {
    let studio = start_studio().await;
    let department = receive_text_in_new_department(&studio).await;

    studio.owner.delete(&format!("/departments/{}", get_id(&department))).await.expect_success();

    assert_eq!(
        studio.get_conversation().await["departmentId"],
        studio.owner.list_items("/departments").await[0]["id"]
    );
}

#[tokio::test]
async fn rejects_duplicate_department_name() {
    let studio = start_studio().await;

    let response = studio.owner.post("/departments", json!({ "name": " general " })).await;

    assert_eq!(response.body["fields"]["name"], "department_name_taken");
}

#[tokio::test]
async fn swaps_roles_on_ownership_transfer() {
    let (studio, agent) = start_staffed_studio().await;

    post_member_action(&studio, &agent, "transfer-ownership").await.expect_success();

    assert_eq!(agent.get("/me").await.body["user"]["role"], "owner");
    assert_eq!(studio.owner.get("/me").await.body["user"]["role"], "manager");
}

#[tokio::test]
async fn releases_email_address_of_deleted_member() {
    let (studio, agent) = start_staffed_studio().await;
    let account = agent.get("/me").await.expect_success();

    agent.delete("/me").await.expect_success();

    let new_user =
        studio.server.register_user("Aylin", account["user"]["email"].as_str().unwrap()).await;
    assert_ne!(new_user.user_id, agent.user_id);
}

#[tokio::test]
async fn anonymizes_deleted_member() {
    let (studio, agent) = start_staffed_studio().await;

    agent.delete("/me").await.expect_success();

    assert_eq!(studio.owner.list_items("/users").await[1]["name"], "Former member");
}

#[tokio::test]
async fn refuses_account_deletion_of_owner() {
    let studio = start_studio().await;

    assert_eq!(studio.owner.delete("/me").await.body["code"], "ownership_transfer_required");
}
