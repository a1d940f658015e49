use crate::support::socket::open_socket;
use crate::support::studio::{CUSTOMER_WHATSAPP_ID, OWNER_EMAIL, Studio};
use crate::support::*;

async fn build_send_command(studio: &Studio) -> Value {
    studio.disable_ai().await;
    studio.receive_text("Hello").await;
    let conversation_id = &studio.get_conversation().await["id"];
    json!({
        "type": "message:send", "clientId": "c1", "conversationId": conversation_id, "text": "Hi",
    })
}

#[tokio::test]
async fn publishes_inbound_message() {
    let studio = start_studio().await;
    let mut socket = open_socket(&studio.owner).await;

    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "Hello").await;

    assert_eq!(
        socket.wait_for_event("conversation:update").await["conversation"]["unreadCount"],
        1
    );
    assert_eq!(socket.wait_for_event("message:new").await["message"]["text"], "Hello");
}

#[tokio::test]
async fn sends_retried_message_once() {
    let studio = start_studio().await;
    let command = build_send_command(&studio).await;
    let mut socket = open_socket(&studio.owner).await;

    socket.send_command(&command).await;
    let first_ack = socket.wait_for_event("message:ack").await;
    studio.server.run_due_jobs().await;
    studio.server.advance_time(SignedDuration::from_secs(12));
    socket = open_socket(&studio.owner).await;
    socket.send_command(&command).await;
    let second_ack = socket.wait_for_event("message:ack").await;
    studio.server.run_due_jobs().await;

    assert_eq!(first_ack["message"]["id"], second_ack["message"]["id"]);
    assert_eq!(studio.server.graph.list_sent_texts().await, ["Hi"]);
}

#[tokio::test]
async fn refuses_send_after_plan_expires_on_open_socket() {
    let studio = start_studio().await;
    let command = build_send_command(&studio).await;
    let mut socket = open_socket(&studio.owner).await;
    studio.server.grant_plan(OWNER_EMAIL, 3, 0).await;

    socket.send_command(&command).await;

    assert_eq!(socket.wait_for_event("message:error").await["error"]["code"], "plan_expired");
}

#[tokio::test]
async fn withholds_events_of_other_department() {
    let studio = start_studio().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Sales").await;
    let mut socket = open_socket(&agent).await;

    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "For General").await;
    let route_to_sales = "UPDATE channels SET default_department_id =
                              (SELECT id FROM departments WHERE name = 'Sales')";
    sqlx::query(route_to_sales).execute(&studio.server.state.pool).await.unwrap();
    studio.post_customer_text("436605550199", "For Sales").await;

    assert_eq!(socket.wait_for_event("message:new").await["message"]["text"], "For Sales");
}

#[tokio::test]
async fn closes_socket_of_revoked_session() {
    let studio = start_studio().await;
    let mut socket = open_socket(&studio.owner).await;

    studio.owner.post("/auth/logout", json!({})).await.expect_success();

    assert_eq!(socket.wait_for_event("close").await["code"], 4401);
}
