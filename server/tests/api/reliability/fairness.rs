use std::time::Duration;

use deskbell_server::jobs::claiming::JobClaimer;
use deskbell_server::jobs::worker::{run_job, run_worker};
use tokio_util::sync::CancellationToken;

use super::{build_whatsapp_id, wait_until};
use crate::support::graph::build_send_response;
use crate::support::studio::{
    CUSTOMER_WHATSAPP_ID, PHONE_NUMBER_ID, Studio, build_whatsapp_webhook, connect_whatsapp,
};
use crate::support::*;

const OTHER_PHONE_NUMBER_ID: &str = "2001";

/// The studio has 120 unanswered questions, and a second workspace has none.
async fn start_busy_studio() -> Studio {
    let studio = start_studio().await;
    let other_owner = studio.server.create_owner("other@example.com").await;
    connect_whatsapp(&other_owner, OTHER_PHONE_NUMBER_ID).await.expect_success();
    studio.server.run_due_jobs().await;
    for index in 0..120 {
        studio.post_customer_text(&build_whatsapp_id(index), "How much is a haircut?").await;
    }
    studio
}

async fn post_question_to_other_workspace(studio: &Studio) {
    let event = studio.build_text_event(CUSTOMER_WHATSAPP_ID, "When are you open?");
    let mut webhook = build_whatsapp_webhook("messages", json!([event]));
    webhook["entry"][0]["changes"][0]["value"]["metadata"]["phone_number_id"] =
        json!(OTHER_PHONE_NUMBER_ID);
    studio.post_webhook(&webhook).await.expect_success();
}

async fn count_sends(studio: &Studio, phone_number_id: &str) -> usize {
    studio.server.graph.list_posts(&format!("/{phone_number_id}/messages")).await.len()
}

#[tokio::test]
async fn replies_before_backlog_of_other_workspace() {
    let studio = start_busy_studio().await;
    let state = &studio.server.state;
    post_question_to_other_workspace(&studio).await;

    let mut claimer = JobClaimer::default();
    for _ in 0..8 {
        run_job(state, &claimer.claim_jobs(state, 1).await.unwrap()[0]).await.unwrap();
    }

    assert_eq!(count_sends(&studio, OTHER_PHONE_NUMBER_ID).await, 1);
}

#[tokio::test]
async fn replies_while_sends_of_other_workspace_are_stalled() {
    let studio = start_busy_studio().await;
    let stalled_response = build_send_response("wamid.A").set_delay(Duration::from_secs(600));
    studio
        .server
        .graph
        .override_responses(&format!("/{PHONE_NUMBER_ID}/messages$"), stalled_response)
        .await;
    tokio::spawn(run_worker(studio.server.state.clone(), CancellationToken::new()));
    wait_until("sends occupy all shared slots", async || {
        count_sends(&studio, PHONE_NUMBER_ID).await >= 64
    })
    .await;

    post_question_to_other_workspace(&studio).await;
    wait_until("the other workspace replies", async || {
        count_sends(&studio, OTHER_PHONE_NUMBER_ID).await == 1
    })
    .await;

    assert_eq!(count_sends(&studio, PHONE_NUMBER_ID).await, 64);
}
