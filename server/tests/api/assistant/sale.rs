use super::*;
use crate::support::client::get_id;
use crate::support::messaging::start_studio_on;

async fn add_package(studio: &Studio) {
    let colour = json!({ "name": { "en": "Hair colour" }, "price": "70" });
    studio.owner.post("/catalog-items", colour).await.expect_success();
    let items = studio.owner.list_items("/catalog-items").await;
    let contents: Vec<_> =
        items.iter().map(|item| json!({ "itemId": item["id"], "qty": 1 })).collect();
    let package = json!({
        "kind": "package", "name": { "en": "Full look" }, "price": "90", "contents": contents,
    });
    studio.owner.post("/catalog-items", package).await.expect_success();
    add_payment_method(studio).await;
}

/// The customer's side of the evaluation's dialogue from a greeting to a booked package.
fn read_package_sale(language: &str) -> Vec<String> {
    let path = format!("examples/evaluate_assistant/dialogues/{language}.toml");
    let dialogues: toml::Table = std::fs::read_to_string(path).unwrap().parse().unwrap();
    dialogues["package_sale"]
        .as_array()
        .unwrap()
        .iter()
        .map(|turn| turn[0].as_str().unwrap().to_owned())
        .collect()
}

async fn assert_payment_wins_deal(studio: &Studio) {
    let link = studio.owner.list_items("/payment-links").await.remove(0);
    assert!(get_last_reply(studio).await.ends_with(link["url"].as_str().unwrap()));
    assert_eq!(list_appointments(studio).await.len(), 1);

    studio
        .owner
        .patch(&format!("/payment-links/{}", get_id(&link)), json!({ "status": "paid" }))
        .await
        .expect_success();

    assert_eq!(studio.server.count_rows("deals").await, 1);
    assert_eq!(studio.server.count_rows("deals WHERE status = 'won' AND value = 90").await, 1);
}

#[tokio::test]
async fn closes_package_sale_in_each_language() {
    for language in ["ar", "de", "en", "es", "fr", "hi", "id", "it", "nl", "pt", "ru", "tr"] {
        let studio = start_studio().await;
        add_package(&studio).await;

        for text in read_package_sale(language) {
            send_texts(&studio, &[&text]).await;
        }

        assert_eq!(studio.get_conversation().await["customer"]["language"], language);
        assert_payment_wins_deal(&studio).await;
    }
}

#[tokio::test]
async fn closes_package_sale_on_instagram_and_messenger() {
    for platform in ["instagram", "messenger"] {
        let studio = start_studio_on(platform).await;
        add_package(&studio).await;

        for text in read_package_sale("en") {
            studio.receive_message_on(platform, json!({ "text": text })).await;
            studio.run_jobs_after(SignedDuration::from_secs(2)).await;
        }

        assert_payment_wins_deal(&studio).await;
    }
}

#[tokio::test]
async fn suggests_package_once_with_its_real_saving() {
    let studio = start_studio().await;
    add_package(&studio).await;

    send_texts(&studio, &["How much is a haircut?", "How much is a haircut?"]).await;

    let replies = studio.server.graph.list_sent_texts().await;
    assert!(replies[0].contains("saves you €10"), "{replies:?}");
    assert!(!replies[1].contains("Full look"));
}

#[tokio::test]
async fn sends_link_for_deposit_only() {
    let studio = start_studio().await;
    add_payment_method(&studio).await;
    let item = json!({ "name": { "en": "Massage" }, "price": "60", "deposit": "20" });
    studio.owner.post("/catalog-items", item).await.expect_success();

    send_texts(&studio, &["A massage tomorrow at 10am please", "yes"]).await;

    assert!(get_last_reply(&studio).await.contains("€20 deposit"));
}

#[tokio::test]
async fn reuses_unpaid_link() {
    let studio = start_studio().await;
    add_payment_method(&studio).await;

    send_texts(&studio, &["A haircut tomorrow at 10am please", "yes", "How do I pay?"]).await;

    assert!(get_last_reply(&studio).await.starts_with("You can pay €30"));
    assert_eq!(studio.server.count_rows("payment_links").await, 1);
}

#[tokio::test]
async fn does_not_mark_link_paid_on_customer_claim() {
    let studio = start_studio().await;
    add_payment_method(&studio).await;

    send_texts(&studio, &["A haircut tomorrow at 10am please", "yes", "I have paid"]).await;

    assert_eq!(studio.owner.list_items("/payment-links").await[0]["status"], "created");
    assert_eq!(studio.get_conversation().await["handoffReason"], "payment_claim");
}

#[tokio::test]
async fn adds_second_booking_to_deal_value() {
    let studio = start_studio().await;

    send_texts(
        &studio,
        &["Book a haircut tomorrow at 10am", "yes", "Book a haircut on Friday at 10am", "yes"],
    )
    .await;

    assert_eq!(studio.server.count_rows("deals WHERE value = 60").await, 1);
}

#[tokio::test]
async fn replies_in_customer_language() {
    let studio = start_studio().await;
    update_settings(&studio, json!({ "businessHoursText": "Hafta içi 9-18 arası açığız" })).await;
    studio
        .owner
        .post("/catalog-items", json!({ "name": { "tr": "Masaj" }, "price": "60" }))
        .await
        .expect_success();

    send_texts(
        &studio,
        &[
            "Quanto custa uma massagem?",
            "Quero marcar amanhã às 10h",
            "ok",
            "Quero falar com um atendente",
        ],
    )
    .await;

    let replies = studio.server.graph.list_sent_texts().await;
    assert!(replies[0].contains("Masaj custa"), "{replies:?}");
    assert!(replies[2].starts_with("Seu horário está marcado"));
    assert!(replies[3].starts_with("Vou passar a conversa"));
}
