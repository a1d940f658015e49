use crate::support::client::ApiClient;
use crate::support::studio::{CUSTOMER_WHATSAPP_ID, Studio};
use crate::support::*;

async fn start_with_conversation() -> Studio {
    let studio = start_studio().await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "Hello").await;
    studio
}

async fn get_sync_path(client: &ApiClient) -> String {
    let sync = client.get("/conversations/sync").await.expect_success();
    format!("/conversations/sync?cursor={}", sync["cursor"].as_str().unwrap())
}

#[tokio::test]
async fn lists_only_unassigned_conversations_for_that_filter() {
    let studio = start_with_conversation().await;
    let assignment = json!({ "assigneeId": studio.owner.user_id });
    studio.owner.patch(&studio.get_conversation_path().await, assignment).await.expect_success();
    studio.post_customer_text("436605550199", "Anyone there?").await;

    let conversations = studio.owner.list_items("/conversations?filter=unassigned").await;

    assert_eq!(conversations.len(), 1);
    assert_eq!(conversations[0]["lastMessageText"], "Anyone there?");
}

#[tokio::test]
async fn counts_each_filter() {
    let studio = start_with_conversation().await;
    let path = studio.get_conversation_path().await;
    studio.owner.post(&format!("{path}/read"), json!({})).await.expect_success();
    studio.post_customer_text("436605550199", "Anyone there?").await;

    let counts = studio.owner.get("/conversations/counts").await.expect_success();

    assert_eq!(counts, json!({ "all": 2, "unread": 1, "unassigned": 2, "mine": 0 }));
}

#[tokio::test]
async fn continues_list_at_cursor() {
    let studio = start_with_conversation().await;
    studio.post_customer_text("436605550199", "Anyone there?").await;
    let first_page = studio.owner.get("/conversations?limit=1&cursor=").await.expect_success();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page =
        studio.owner.get(&format!("/conversations?limit=1&cursor={cursor}")).await.expect_success();

    assert_eq!(second_page["items"][0]["lastMessageText"], "Hello");
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn hides_conversation_of_other_department() {
    let studio = start_with_conversation().await;

    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Sales").await;

    assert!(agent.list_items("/conversations").await.is_empty());
    assert_eq!(agent.get("/conversations/counts").await.body["all"], 0);
    let messages_path = format!("{}/messages", studio.get_conversation_path().await);
    assert_eq!(agent.get(&messages_path).await.status, StatusCode::FORBIDDEN);
}

#[tokio::test]
async fn rejects_assignee_who_cannot_see_conversation() {
    let studio = start_with_conversation().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Sales").await;

    let response = studio
        .owner
        .patch(&studio.get_conversation_path().await, json!({ "assigneeId": agent.user_id }))
        .await;

    assert_eq!(response.body["fields"], json!({ "assigneeId": "assignee_without_access" }));
}

#[tokio::test]
async fn forbids_agent_to_take_assigned_conversation() {
    let studio = start_with_conversation().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;
    let path = studio.get_conversation_path().await;
    studio.owner.patch(&path, json!({ "assigneeId": studio.owner.user_id })).await.expect_success();

    let response = agent.patch(&path, json!({ "assigneeId": agent.user_id })).await;

    assert_eq!(response.status, StatusCode::FORBIDDEN);
}

#[tokio::test]
async fn records_one_response_sample_per_wait() {
    let studio = start_studio().await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "How much is a tattoo?").await;
    studio.server.advance_time(SignedDuration::from_secs(3));
    studio.server.run_due_jobs().await;

    studio.server.advance_time(SignedDuration::from_mins(10));
    studio.queue_reply("We don't offer tattoos").await.expect_success();
    studio.queue_reply("Sorry!").await.expect_success();
    studio.server.run_due_jobs().await;

    let query = "SELECT response_time_seconds, is_first_response FROM response_samples ORDER BY 1";
    let samples: Vec<(f64, bool)> =
        sqlx::query_as(query).fetch_all(&studio.server.state.pool).await.unwrap();
    assert_eq!(samples, [(3.0, true), (600.0, false)]);
}

#[tokio::test]
async fn counts_ai_reply_as_first_response() {
    let studio = start_studio().await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "How much is a haircut?").await;

    studio.server.advance_time(SignedDuration::from_secs(3));
    studio.server.run_due_jobs().await;

    let conversation = studio.get_conversation().await;
    assert_eq!(conversation["firstInboundAt"], "2030-03-04T08:00:00Z");
    assert_eq!(conversation["firstResponseAt"], "2030-03-04T08:00:03Z");
}

#[tokio::test]
async fn syncs_change_that_commits_after_cursor_was_issued() {
    let studio = start_with_conversation().await;
    let mut slow_transaction = studio.server.state.pool.begin().await.unwrap();
    sqlx::query("UPDATE conversations SET unread_count = 9")
        .execute(&mut *slow_transaction)
        .await
        .unwrap();
    let sync_path = get_sync_path(&studio.owner).await;

    slow_transaction.commit().await.unwrap();

    assert_eq!(studio.owner.list_items(&sync_path).await[0]["unreadCount"], 9);
}

#[tokio::test]
async fn syncs_hidden_conversation_only_as_removed_id() {
    let studio = start_studio().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Sales").await;
    let sync_path = get_sync_path(&agent).await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "Hello").await;

    let sync = agent.get(&sync_path).await.expect_success();

    assert_eq!(sync["items"], json!([]));
    assert_eq!(sync["removedIds"][0], studio.get_conversation().await["id"]);
}
