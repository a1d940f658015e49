use super::*;
use crate::support::graph::build_send_response;
use crate::support::messaging::start_studio_on;
use crate::support::studio::CUSTOMER_WHATSAPP_ID;

const PRICE_QUESTION: &str = "How much is a haircut?";

async fn receive_from_customer(studio: &Studio, customer_index: usize, text: &str) {
    studio.server.advance_time(SignedDuration::from_secs(1));
    studio.post_customer_text(&format!("43660555020{customer_index}"), text).await;
    studio.server.run_due_jobs().await;
}

#[tokio::test]
async fn averages_middle_samples_of_even_count() {
    let studio = start_studio_without_ai().await;
    for (index, delay_seconds) in [600, 10, 45, 20].into_iter().enumerate() {
        receive_from_customer(&studio, index, "Hi").await;
        send_reply(&studio, &studio.owner, delay_seconds).await;
    }

    let report = get_report(&studio.owner, MARCH).await;

    assert_eq!(report["medianFirstResponseSeconds"], (20.0 + 45.0) / 2.0);
    assert_eq!(report["members"][0]["medianResponseSeconds"], (20.0 + 45.0) / 2.0);
    let records = list_records(&studio.owner, "firstResponses").await;
    assert_eq!(get_column(&records.into(), "responseSeconds"), json!([20.0, 45.0, 10.0, 600.0]));
}

#[tokio::test]
async fn selects_middle_wait_of_odd_count() {
    let studio = start_studio_without_ai().await;
    for delay_seconds in [600, 10, 45] {
        receive_from_customer(&studio, 0, "Hi").await;
        send_reply(&studio, &studio.owner, delay_seconds).await;
    }

    assert_eq!(get_report(&studio.owner, MARCH).await["members"][0]["medianResponseSeconds"], 45.0);
}

#[tokio::test]
async fn separates_human_and_ai_response_time() {
    let studio = start_studio().await;
    set_time_zone(&studio, "America/Sao_Paulo").await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;
    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, PRICE_QUESTION).await;
    studio.run_jobs_after(SignedDuration::from_secs(3)).await;
    update_conversation(&studio, json!({ "status": "closed" })).await;
    studio.disable_ai().await;
    set_current_time(&studio, "2030-03-08T23:30:00-03:00");
    studio.receive_text("I'm back").await;
    send_reply(&studio, &agent, 10 * 60).await;

    let month = get_report(&studio.owner, MARCH).await;
    let friday = get_report(&studio.owner, "from=2030-03-08&to=2030-03-08").await;

    assert_eq!(month["medianFirstResponseSeconds"], 3.0);
    assert_eq!(month["assistant"]["medianResponseSeconds"], 3.0);
    assert_eq!(month["departments"][0]["medianResponseSeconds"], 600.0);
    assert_eq!(find_by_name(&friday["members"], "Aylin")["medianResponseSeconds"], 600.0);
    assert_eq!(friday["medianFirstResponseSeconds"], Value::Null);
}

#[tokio::test]
async fn counts_conversation_only_in_ranges_with_inbound_message() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hi").await;
    set_current_time(&studio, "2030-03-08T08:00:00Z");
    studio.receive_text("Hi again").await;

    for (range, expected_count) in
        [(MARCH, 1), ("from=2030-03-04&to=2030-03-04", 1), ("from=2030-03-05&to=2030-03-07", 0)]
    {
        assert_eq!(
            get_report(&studio.owner, range).await["conversationCount"],
            expected_count,
            "{range}"
        );
    }
}

#[tokio::test]
async fn counts_conversations_by_channel() {
    let studio = start_studio_on("instagram").await;
    studio.receive_message_on("instagram", json!({ "text": "Hi" })).await;
    for customer_index in [0, 0, 1] {
        receive_from_customer(&studio, customer_index, "Hi").await;
    }

    let channels = &get_report(&studio.owner, MARCH).await["channels"];

    assert_eq!(get_column(channels, "platform"), json!(["whatsapp", "instagram"]));
    assert_eq!(get_column(channels, "conversationCount"), json!([2, 1]));
    assert_eq!(list_records(&studio.owner, "conversations&platform=whatsapp").await.len(), 2);
}

#[tokio::test]
async fn counts_handled_conversation_once_for_each_replier() {
    let studio = start_studio().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;
    studio.receive_text(PRICE_QUESTION).await;
    for member in [&agent, &agent, &studio.owner] {
        send_reply(&studio, member, 3600).await;
    }

    let report = get_report(&studio.owner, MARCH).await;

    assert_eq!(report["assistant"]["handledCount"], 1);
    assert_eq!(get_column(&report["members"], "handledCount"), json!([1, 1]));
    assert_eq!(get_column(&report["departments"], "handledCount"), json!([1]));
    assert_eq!(
        list_records(&studio.owner, &format!("handled&memberId={}", agent.user_id)).await.len(),
        1
    );
}

#[tokio::test]
async fn excludes_reply_that_fails_after_acceptance() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hi").await;
    studio.server.graph.override_responses("/messages$", build_send_response("wamid.A")).await;
    send_reply(&studio, &studio.owner, 30).await;
    assert_eq!(get_report(&studio.owner, MARCH).await["departments"][0]["handledCount"], 1);

    studio.receive_status(json!({ "id": "wamid.A", "status": "failed" })).await;

    let report = get_report(&studio.owner, MARCH).await;
    assert_eq!(report["departments"][0]["handledCount"], 0);
    assert_eq!(report["medianFirstResponseSeconds"], Value::Null);
}

#[tokio::test]
async fn counts_platform_app_reply_for_department_only() {
    let studio = start_studio_on("instagram").await;
    studio.disable_ai().await;
    studio.receive_message_on("instagram", json!({ "text": "Hi" })).await;
    let echo = json!({ "message": { "mid": "echo", "is_echo": true, "text": "Hello" } });
    studio.post_messaging_event("instagram", echo).await;
    studio.run_jobs_after(SignedDuration::from_secs(5)).await;

    let report = get_report(&studio.owner, MARCH).await;

    assert_eq!(report["departments"][0]["handledCount"], 1);
    assert_eq!(report["members"][0]["handledCount"], 0);
    assert_eq!(report["members"][0]["medianResponseSeconds"], Value::Null);
}

#[tokio::test]
async fn counts_conversations_without_human_reply_as_ai_only() {
    let studio = start_studio().await;
    for index in 0..3 {
        receive_from_customer(&studio, index, PRICE_QUESTION).await;
    }
    send_reply(&studio, &studio.owner, 3600).await;

    assert_eq!(get_report(&studio.owner, MARCH).await["aiOnlyCount"], 3 - 1);
    assert_eq!(list_records(&studio.owner, "aiOnly").await.len(), 3 - 1);
}

#[tokio::test]
async fn counts_handoffs_by_reason() {
    let studio = start_studio().await;
    for (index, text) in
        ["How much is a tattoo?", "How much is a piercing?", "I want to talk to a human"]
            .iter()
            .enumerate()
    {
        receive_from_customer(&studio, index, text).await;
    }

    assert_eq!(
        get_report(&studio.owner, MARCH).await["handoffs"],
        json!([
            { "reason": "unknown_item", "handoffCount": 2 },
            { "reason": "person_requested", "handoffCount": 1 },
        ])
    );
    assert_eq!(list_records(&studio.owner, "handoffs&handoffReason=unknown_item").await.len(), 2);
}

#[tokio::test]
async fn counts_inbound_messages_by_local_hour() {
    let studio = start_studio_without_ai().await;
    set_time_zone(&studio, "Asia/Kathmandu").await;
    for time in ["05T23:00", "05T23:59", "06T00:00"] {
        set_current_time(&studio, &format!("2030-03-{time}:00+05:45"));
        studio.receive_text("Hi").await;
    }

    let mut expected_counts = [[0; 24]; 7];
    expected_counts[1][23] = 2;
    expected_counts[2][0] = 1;
    assert_eq!(get_report(&studio.owner, MARCH).await["busiestHours"], json!(expected_counts));
}

#[tokio::test]
async fn lists_conversations_of_one_local_hour() {
    let studio = start_studio_without_ai().await;
    set_time_zone(&studio, "Asia/Kathmandu").await;
    for (index, time) in ["05T22:59", "05T23:00", "06T23:00", "12T23:59"].iter().enumerate() {
        set_current_time(&studio, &format!("2030-03-{time}:00+05:45"));
        receive_from_customer(&studio, index, "Hi").await;
    }

    let records = list_records(&studio.owner, "conversations&weekday=2&hour=23").await;

    assert_eq!(records.len(), 2);
}
