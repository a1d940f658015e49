use crate::support::messaging::start_studio_on;
use crate::support::*;

#[tokio::test]
async fn asks_which_item_after_story_reply() {
    let studio = start_studio_on("instagram").await;
    let facial = json!({ "name": { "en": "Facial" }, "price": "55", "durationMin": 45 });
    studio.owner.post("/catalog-items", facial).await.expect_success();
    studio.receive_message_on("instagram", json!({ "text": "How much is a haircut?" })).await;
    let story = json!({ "story": { "id": "1", "url": studio.server.graph.server.uri() } });

    studio.receive_message_on("instagram", json!({ "text": "How much?", "reply_to": story })).await;
    studio.run_jobs_after(SignedDuration::from_secs(2)).await;

    let replies = studio.server.graph.list_sent_texts().await;
    assert!(replies[1].contains("Which") && !replies[1].contains("€30"), "{replies:?}");
}

#[tokio::test]
async fn does_not_guess_content_of_unsupported_message() {
    let studio = start_studio().await;
    studio.receive_text("How much is a haircut?").await;

    studio
        .receive_whatsapp_event(
            json!({ "type": "unsupported", "text": null, "errors": [{ "code": 131060 }] }),
        )
        .await;
    studio.run_jobs_after(SignedDuration::from_secs(2)).await;

    let replies = studio.server.graph.list_sent_texts().await;
    assert!(replies[1].contains("team member") && !replies[1].contains("Haircut"), "{replies:?}");
}
