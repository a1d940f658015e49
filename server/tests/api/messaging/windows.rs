use deskbell_server::conversations::model::Conversation;
use deskbell_server::conversations::queries::lock_conversation;
use deskbell_server::conversations::updates::set_opt_out;
use deskbell_server::messages::model::MessageContent;
use deskbell_server::messages::outbound::{Sender, queue_outbound_message};
use deskbell_server::templates::starter::{StarterTemplate, TemplateFallback};
use deskbell_server::transaction::Transaction;

use crate::support::messaging::*;
use crate::support::studio::Studio;
use crate::support::*;

async fn lock_first_conversation(studio: &Studio) -> (Transaction<'_>, Conversation) {
    let mut record = studio.get_conversation().await;
    let [workspace_id, id] = ["workspaceId", "id"]
        .map(|key| serde_json::from_value::<uuid::Uuid>(record[key].take()).unwrap());
    let mut transaction = Transaction::begin(&studio.server.state).await.unwrap();
    let conversation =
        lock_conversation(&mut transaction, workspace_id.into(), id).await.unwrap().unwrap();
    (transaction, conversation)
}

/// Sends a text, with a Spanish template fallback for a reminder. Returns the send's body or the
/// refusal's code.
async fn send_as(studio: &Studio, sender: Sender) -> Result<Value, &'static str> {
    let template = StarterTemplate::Reminder {
        service: "Corte".into(),
        time: "5 de marzo".into(),
        button_payloads: ["a", "b", "c"].map(String::from),
    };
    let template_fallback = matches!(sender, Sender::Reminder)
        .then(|| TemplateFallback { language: "es".into(), template });
    let content =
        MessageContent { text: "Text".into(), template_fallback, ..MessageContent::default() };
    let (mut transaction, conversation) = lock_first_conversation(studio).await;
    queue_outbound_message(&mut transaction, &conversation, sender, content)
        .await
        .map_err(|error| error.body.code)?;
    transaction.commit().await.unwrap();
    studio.server.run_due_jobs().await;
    Ok(studio.server.graph.list_sends().await.pop().unwrap())
}

/// Returns the `messaging_type` or the refusal of a human, an AI and a reminder send.
async fn list_outcomes(studio: &Studio) -> Vec<Value> {
    let member = Sender::Member { user_id: studio.owner.user_id.parse().unwrap(), client_id: None };
    let mut outcomes = Vec::new();
    for sender in [Sender::Reminder, Sender::Assistant, member] {
        outcomes.insert(
            0,
            send_as(studio, sender)
                .await
                .map_or_else(Value::from, |mut send| send["messaging_type"].take()),
        );
    }
    outcomes
}

async fn start_messenger_conversation() -> Studio {
    let studio = start_studio_on("messenger").await;
    studio.disable_ai().await;
    studio.receive_message_on("messenger", json!({ "mid": "m1", "text": "Hi" })).await;
    studio
}

#[tokio::test]
async fn applies_messenger_reply_windows() {
    let studio = start_messenger_conversation().await;

    studio.server.advance_time(SignedDuration::from_hours(1));
    assert_eq!(list_outcomes(&studio).await, ["RESPONSE"; 3]);
    studio.server.advance_time(SignedDuration::from_hours(29));
    assert_eq!(list_outcomes(&studio).await, ["MESSAGE_TAG", "window_closed", "window_closed"]);
    studio.server.advance_time(SignedDuration::from_hours(8 * 24 - 30));
    assert_eq!(list_outcomes(&studio).await, ["window_closed"; 3]);
}

#[tokio::test]
async fn sends_messenger_reminder_as_utility_template() {
    let studio = start_messenger_conversation().await;
    studio.approve_starter_templates().await;
    studio.server.advance_time(SignedDuration::from_hours(8 * 24));

    assert_eq!(send_as(&studio, Sender::Reminder).await.unwrap()["messaging_type"], "UTILITY");
}

#[tokio::test]
async fn restarts_messenger_window_on_reaction_and_referral() {
    let studio = start_messenger_conversation().await;

    for event in [
        json!({ "reaction": { "mid": "m1", "emoji": "👍" } }),
        json!({ "referral": { "ref": "a" } }),
    ] {
        studio.server.advance_time(SignedDuration::from_hours(30));
        studio.post_messaging_event("messenger", event).await;

        assert_eq!(studio.get_conversation().await["replyWindow"]["isOpen"], true);
    }
}

#[tokio::test]
async fn sends_whatsapp_reminder_as_template_with_button_payloads() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hola").await;
    studio.approve_starter_templates().await;
    studio.server.advance_time(SignedDuration::from_hours(72));

    let template = send_as(&studio, Sender::Reminder).await.unwrap()["template"].take();

    assert_eq!(template["language"]["code"], "es");
    assert_eq!(template["components"][3]["parameters"][0]["payload"], "c");
}

#[tokio::test]
async fn refuses_reminder_after_opt_out_until_customer_writes() {
    let studio = start_studio_without_ai().await;
    studio.receive_text("Hello").await;
    let (mut transaction, conversation) = lock_first_conversation(&studio).await;
    set_opt_out(&mut transaction, conversation.customer_id, true).await.unwrap();
    transaction.commit().await.unwrap();
    assert_eq!(send_as(&studio, Sender::Reminder).await, Err("opted_out"));

    studio.receive_text("Hello again").await;

    assert!(send_as(&studio, Sender::Reminder).await.is_ok());
}
