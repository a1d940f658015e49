use super::*;
use crate::support::client::get_id;

#[tokio::test]
async fn answers_reworded_faq_question_and_names_source() {
    let studio = start_studio().await;
    let entry = json!({ "question": "Do you have parking?", "answer": { "en": "In the yard." } });
    studio.owner.post("/faq-entries", entry).await.expect_success();

    send_texts(&studio, &["Where can I park?"]).await;

    assert!(get_last_reply(&studio).await.ends_with("In the yard."));
    assert_eq!(studio.get_latest_message().await["sources"][0]["type"], "faq_entry");
}

#[tokio::test]
async fn rejects_faq_entry_with_blank_answer() {
    let studio = start_studio().await;

    let response = studio
        .owner
        .post("/faq-entries", json!({ "question": "Wifi?", "answer": { "en": " " } }))
        .await;

    assert_eq!(response.body["fields"]["answer"], "required");
}

#[tokio::test]
async fn quotes_business_hours_text() {
    let studio = start_studio().await;
    update_settings(&studio, json!({ "businessHoursText": "Weekdays 9 to 6" })).await;

    send_texts(&studio, &["When are you open?"]).await;

    assert!(get_last_reply(&studio).await.ends_with("Weekdays 9 to 6"));
}

#[tokio::test]
async fn describes_working_hours_without_text() {
    let studio = start_studio().await;

    send_texts(&studio, &["Wann haben Sie geöffnet?"]).await;

    let reply = get_last_reply(&studio).await;
    assert!(reply.ends_with("09:00–18:00"), "{reply}");
}

#[tokio::test]
async fn lists_unanswered_question_until_catalog_knows_its_subject() {
    let studio = start_studio().await;
    let item = studio.owner.list_items("/catalog-items").await.remove(0);
    send_texts(&studio, &["How much is a mullet?"]).await;
    let question = studio.owner.list_items("/unanswered-questions").await.remove(0);

    let changes = json!({ "otherNames": [question["subject"]] });
    studio
        .owner
        .patch(&format!("/catalog-items/{}", get_id(&item)), changes)
        .await
        .expect_success();

    assert!(studio.owner.list_items("/unanswered-questions").await.is_empty());
}

#[tokio::test]
async fn suggests_reply_from_catalog_without_sending_it() {
    let studio = start_studio().await;
    studio.disable_ai().await;
    send_texts(&studio, &["How much is a haircut?"]).await;
    let path = format!("{}/suggested-reply", studio.get_conversation_path().await);

    let suggestion = studio.owner.post(&path, json!({})).await.expect_success();

    assert!(suggestion["text"].as_str().unwrap().starts_with("Haircut is €30"));
    assert!(studio.server.graph.list_sends().await.is_empty());
}
