use crate::support::client::get_id;
use crate::support::messaging::*;
use crate::support::studio::Studio;
use crate::support::*;

async fn search_inbox(studio: &Studio, search: &str) -> Vec<Value> {
    let query = serde_urlencoded::to_string([("search", search)]).unwrap();
    studio.owner.list_items(&format!("/conversations?{query}")).await
}

#[tokio::test]
async fn finds_three_month_old_message_with_excerpt() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Send the Invoice, please").await;
    studio.server.advance_time(SignedDuration::from_hours(92 * 24));
    studio.receive_text("Hello").await;

    let results = search_inbox(&studio, "invoice").await;

    assert_eq!(
        results[0]["searchMatch"]["excerpt"][1],
        json!({ "text": "Invoice", "isMatch": true })
    );
}

#[tokio::test]
async fn ignores_case_and_accents() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("ORÇAMENTO ПРИВЕТ السِّعر").await;

    for search in ["orcam", "привет", "سعر"] {
        assert_eq!(search_inbox(&studio, search).await.len(), 1, "{search}");
    }
}

#[tokio::test]
async fn finds_customer_by_name_and_phone() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hello").await;

    for search in ["MARÍN sof", "0660 555 01", "+43 660"] {
        assert_eq!(search_inbox(&studio, search).await.len(), 1, "{search}");
    }
}

#[tokio::test]
async fn finds_customer_by_handle() {
    let studio = start_studio_on("instagram").await;
    studio.receive_message_on("instagram", json!({ "text": "Hi" })).await;

    assert_eq!(search_inbox(&studio, "@Nora.W").await.len(), 1);
}

#[tokio::test]
async fn treats_query_syntax_as_text() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hello").await;

    for search in ["%", "s%a", "so_ia", "x' | !y:*", "x\\"] {
        assert_eq!(search_inbox(&studio, search).await.len(), 0, "{search}");
    }
}

#[tokio::test]
async fn pages_results_without_repeating_one() {
    let studio = start_studio_without_ai().await;
    for whatsapp_id in ["436605550001", "436605550002", "436605550003"] {
        studio.post_customer_text(whatsapp_id, "invoice").await;
    }
    let path = "/conversations?search=invoice&limit=2";
    let first_page = studio.owner.get(path).await.expect_success();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = studio.owner.list_items(&format!("{path}&cursor={cursor}")).await;

    assert_eq!(second_page.len(), 1);
    assert!(!first_page["items"].as_array().unwrap().contains(&second_page[0]));
}

#[tokio::test]
async fn hides_other_department_from_search_and_its_counts() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("refund").await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Sales").await;

    assert!(agent.list_items("/conversations?search=refund").await.is_empty());
    assert_eq!(agent.get("/conversations/counts?search=refund").await.body["all"], 0);
}

#[tokio::test]
async fn centres_thread_page_on_message() {
    let studio = start_studio_without_ai().await;
    for text in ["1", "2", "3", "4", "5"] {
        studio.receive_text(text).await;
    }
    let message = studio.list_messages().await.remove(2);

    let path = format!(
        "{}/messages?limit=3&aroundId={}",
        studio.get_conversation_path().await,
        get_id(&message)
    );
    let page = studio.owner.list_items(&path).await;

    assert_eq!(page.iter().map(|message| &message["text"]).collect::<Vec<_>>(), ["4", "3", "2"]);
}
