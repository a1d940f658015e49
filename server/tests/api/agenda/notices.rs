use super::*;

#[tokio::test]
async fn announces_move_in_customer_language() {
    let studio = start_with_customer().await;
    studio.receive_text("Hola, ¿cuánto cuesta un corte de pelo?").await;
    let path = book_haircut(&studio, "2030-03-07T10:00:00Z").await;

    studio.owner.patch(&path, json!({ "start": "2030-03-08T14:00:00Z" })).await.expect_success();
    run_jobs_at(&studio, "2030-03-04T08:00:10Z").await;

    let expected_text =
        "La cita (Haircut) se ha cambiado al viernes, 8 de marzo a las 14:00. ¡Hasta entonces!";
    assert_eq!(studio.server.graph.list_sent_texts().await, [expected_text]);
}

#[tokio::test]
async fn announces_nothing_for_undone_move() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-07T10:00:00Z").await;

    studio.owner.patch(&path, json!({ "start": "2030-03-08T14:00:00Z" })).await.expect_success();
    studio.owner.patch(&path, json!({ "start": "2030-03-07T10:00:00Z" })).await.expect_success();
    run_jobs_at(&studio, "2030-03-04T08:00:10Z").await;

    assert!(studio.server.graph.list_sends().await.is_empty());
}

#[tokio::test]
async fn announces_cancellation() {
    let studio = start_with_customer().await;
    let path = book_haircut(&studio, "2030-03-07T10:00:00Z").await;

    studio.owner.patch(&path, json!({ "status": "cancelled" })).await.expect_success();
    run_jobs_at(&studio, "2030-03-04T08:00:10Z").await;

    assert!(studio.server.graph.list_sent_texts().await[0].ends_with("is cancelled."));
}
