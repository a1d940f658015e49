use crate::support::messaging::*;
use crate::support::studio::CUSTOMER_WHATSAPP_ID;
use crate::support::*;

#[tokio::test]
async fn matches_brazilian_number_variants() {
    let studio = start_studio_without_ai().await;
    studio
        .owner
        .post("/customers", json!({ "name": "Ana", "phone": "+5541988880001" }))
        .await
        .expect_success();

    studio.post_customer_text("554188880001", "Oi").await;
    let echo = studio.build_whatsapp_event(json!({ "to": "5541988880001" }));
    studio
        .post_webhook(&build_field_webhook(
            "smb_message_echoes",
            json!({ "message_echoes": [echo] }),
        ))
        .await;

    assert_eq!(studio.server.count_rows("customers").await, 1);
    assert_eq!(studio.list_messages().await.len(), 2);
}

#[tokio::test]
async fn matches_echo_to_brazilian_number_without_ninth_digit() {
    let studio = start_studio_without_ai().await;
    studio.post_customer_text("5541988880001", "Oi").await;

    let echoes =
        json!({ "message_echoes": [studio.build_whatsapp_event(json!({ "to": "554188880001" }))] });
    studio.post_webhook(&build_field_webhook("smb_message_echoes", echoes)).await.expect_success();

    assert_eq!(studio.list_messages().await.len(), 2);
}

#[tokio::test]
async fn keeps_brazilian_landline_separate() {
    let studio = start_studio_without_ai().await;

    studio.post_customer_text("554133330001", "Oi").await;
    studio.post_customer_text("5541933330001", "Oi").await;

    assert_eq!(studio.server.count_rows("customers").await, 2);
}

#[tokio::test]
async fn matches_mexican_number_variants() {
    let studio = start_studio_without_ai().await;

    studio.post_customer_text("5215512345678", "Hola").await;
    studio.post_customer_text("525512345678", "Hola").await;

    assert_eq!(studio.server.count_rows("conversations").await, 1);
}

#[tokio::test]
async fn replies_to_user_id_of_customer_without_phone() {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(json!({ "from": null, "from_user_id": "AT.1" })).await;

    studio.queue_reply("Hi").await.expect_success();
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.graph.list_sends().await[0]["recipient"], "AT.1");
}

#[tokio::test]
async fn recognizes_customer_who_later_hides_phone() {
    let studio = start_studio_without_ai().await;

    studio.receive_whatsapp_event(json!({})).await;
    studio.receive_whatsapp_event(json!({ "from_user_id": "AT.1" })).await;
    studio.receive_whatsapp_event(json!({ "from": null, "from_user_id": "AT.1" })).await;

    assert_eq!(studio.list_messages().await.len(), 3);
}

#[tokio::test]
async fn follows_number_change() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hello").await;

    let system = json!({ "type": "user_changed_number", "wa_id": "436605550999" });
    studio.receive_whatsapp_event(json!({ "type": "system", "system": system })).await;
    studio.post_customer_text("436605550999", "New number").await;

    assert_eq!(studio.get_conversation().await["customer"]["phone"], "+436605550999");
    assert_eq!(studio.list_messages().await.len(), 2);
}

#[tokio::test]
async fn treats_next_holder_of_changed_number_as_new_customer() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hello").await;
    studio
        .receive_whatsapp_event(json!({ "type": "system", "system": { "wa_id": "436605550999" } }))
        .await;

    studio.post_customer_text(CUSTOMER_WHATSAPP_ID, "Hello").await;

    assert_eq!(studio.server.count_rows("customers").await, 2);
}

#[tokio::test]
async fn follows_user_id_update() {
    let studio = start_studio_without_ai().await;
    studio.receive_whatsapp_event(json!({ "from": null, "from_user_id": "AT.1" })).await;

    let updates = json!([{ "user_id": { "previous": "AT.1", "current": "AT.2" } }]);
    studio
        .post_webhook(&build_field_webhook("user_id_update", json!({ "user_id_update": updates })))
        .await;
    studio.receive_whatsapp_event(json!({ "from": null, "from_user_id": "AT.2" })).await;

    assert_eq!(studio.list_messages().await.len(), 2);
}
