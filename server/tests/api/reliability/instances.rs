use std::time::Duration;

use super::process::{ServerProcess, start_studio_at_system_time};
use super::{build_whatsapp_id, wait_until};
use crate::support::graph::build_send_response;
use crate::support::socket::open_socket;
use crate::support::studio::CUSTOMER_WHATSAPP_ID;

#[tokio::test]
async fn publishes_message_to_session_on_other_instance() {
    let studio = start_studio_at_system_time().await;
    studio.disable_ai().await;
    let process = ServerProcess::start(&studio.server).await;
    let mut socket = open_socket(&process.create_client(&studio.owner)).await;

    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "Hello").await;

    assert_eq!(socket.wait_for_event("message:new").await["message"]["text"], "Hello");
}

#[tokio::test]
async fn sends_each_reply_once_with_two_workers() {
    let studio = start_studio_at_system_time().await;
    let server = &studio.server;
    let _processes = tokio::join!(ServerProcess::start(server), ServerProcess::start(server));

    for index in 0..40 {
        studio.post_customer_text(&build_whatsapp_id(index), "How much is a haircut?").await;
    }
    let reply_jobs = "jobs WHERE kind IN ('reply_to_customers', 'deliver_message')";
    wait_until("all replies are sent", async || server.count_rows(reply_jobs).await == 0).await;

    assert_eq!(server.graph.list_sends().await.len(), 40);
    assert_eq!(server.count_rows("messages WHERE direction = 'out' AND status = 'sent'").await, 40);
}

#[tokio::test]
async fn requests_sync_after_other_instance_is_killed() {
    let studio = start_studio_at_system_time().await;
    let server = &studio.server;
    let killed_process = ServerProcess::start(server).await;
    let process = ServerProcess::start(server).await;
    let updated_monitors_query = "(SELECT query_start, max(backend_start) OVER () AS last_start
        FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'deskbell-peer-monitor') monitors
        WHERE query_start > last_start + interval '1 s'";
    wait_until("each instance has listed the other", async || {
        server.count_rows(updated_monitors_query).await == 2
    })
    .await;
    let mut socket = open_socket(&process.create_client(&studio.owner)).await;

    drop(killed_process);

    assert_eq!(socket.wait_for_event("sync:required").await["type"], "sync:required");
}

#[tokio::test]
async fn finishes_running_send_before_exit() {
    let studio = start_studio_at_system_time().await;
    let graph = &studio.server.graph;
    studio.disable_ai().await;
    studio.receive_text("Hello").await;
    let slow_response = build_send_response("wamid.A").set_delay(Duration::from_secs(2));
    graph.override_responses("/messages$", slow_response).await;
    let process = ServerProcess::start(&studio.server).await;
    studio.queue_reply("Hi").await.expect_success();
    wait_until("the send starts", async || !graph.list_sends().await.is_empty()).await;

    let (exit_status, log) = process.terminate().await;

    assert!(exit_status.success() && !log.contains("ERROR") && !log.contains("Tokio 1.x"), "{log}");
    assert_eq!(studio.get_latest_message().await["status"], "sent");
}

#[tokio::test]
async fn closes_socket_with_restart_code_at_shutdown() {
    let studio = start_studio_at_system_time().await;
    let process = ServerProcess::start(&studio.server).await;
    let mut socket = open_socket(&process.create_client(&studio.owner)).await;

    let (_, close_event) =
        tokio::join!(process.terminate(), async move { socket.wait_for_event("close").await });

    assert_eq!(close_event["code"], 1012);
}
