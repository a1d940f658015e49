use deskbell_server::assistant::pause::resume_due_conversations;

use super::*;

async fn get_ai_switch_after(studio: &Studio, elapsed_minutes: i64) -> Value {
    studio.server.advance_time(SignedDuration::from_mins(elapsed_minutes));
    resume_due_conversations(studio.server.state.clone()).await.unwrap();
    studio.get_conversation().await["aiEnabled"].take()
}

#[tokio::test]
async fn switches_ai_off_when_rule_applies() {
    let studio = start_studio().await;

    send_texts(&studio, &["I want a refund", "How much is a haircut?"]).await;

    assert_eq!(studio.get_conversation().await["handoffReason"], "refund_or_discount");
    assert_eq!(studio.server.graph.list_sends().await.len(), 1);
}

#[tokio::test]
async fn hands_off_on_owner_keyword() {
    let studio = start_studio().await;
    update_settings(&studio, json!({ "handoffKeywords": ["Wedding"] })).await;

    send_texts(&studio, &["How much is a haircut for weddings?"]).await;

    assert_eq!(studio.get_conversation().await["handoffReason"], "keyword");
}

#[tokio::test]
async fn hands_off_after_second_misunderstanding() {
    let studio = start_studio().await;

    send_texts(&studio, &["the purple elephant sings", "the walrus juggles"]).await;

    assert_eq!(studio.get_conversation().await["handoffReason"], "misunderstood");
}

#[tokio::test]
async fn summarizes_handoff_for_staff() {
    let studio = start_studio().await;
    send_texts(&studio, &["How much is a haircut?", "Do you use organic products?"]).await;

    let summary = studio
        .owner
        .get(&format!("{}/handoff", studio.get_conversation_path().await))
        .await
        .expect_success();

    assert_eq!(summary["question"], "Do you use organic products?");
    assert_eq!(summary["serviceNames"], "Haircut");
}

#[tokio::test]
async fn notifies_department_of_handoff() {
    let studio = start_studio().await;

    studio.receive_text("How much is a tattoo?").await;

    assert_eq!(studio.server.count_rows("notifications WHERE category = 'handoffs'").await, 1);
}

#[tokio::test]
async fn records_opt_out_while_ai_is_off() {
    let studio = start_studio().await;
    studio.disable_ai().await;

    send_texts(&studio, &["STOP"]).await;

    assert_eq!(studio.get_conversation().await["isOptedOut"], true);
}

#[tokio::test]
async fn pauses_after_12_replies_in_5_minutes() {
    let studio = start_studio().await;

    send_texts(&studio, &["How much is a haircut?"; 14]).await;

    assert_eq!(studio.server.graph.list_sends().await.len(), 12);
}

#[tokio::test]
async fn resumes_after_configured_delay() {
    let studio = start_studio().await;
    update_settings(&studio, json!({ "resumeAfterMin": 60 })).await;
    send_texts(&studio, &["How much is a haircut?"]).await;

    studio.queue_reply("Lena here").await.expect_success();

    assert_eq!(get_ai_switch_after(&studio, 59).await, false);
    assert_eq!(get_ai_switch_after(&studio, 1).await, true);
}

#[tokio::test]
async fn does_not_resume_after_manual_switch_off() {
    let studio = start_studio().await;
    update_settings(&studio, json!({ "resumeAfterMin": 60 })).await;
    send_texts(&studio, &["How much is a haircut?"]).await;
    studio
        .owner
        .patch(&studio.get_conversation_path().await, json!({ "aiEnabled": false }))
        .await
        .expect_success();

    studio.queue_reply("Lena here").await.expect_success();

    assert_eq!(get_ai_switch_after(&studio, 61).await, false);
}
