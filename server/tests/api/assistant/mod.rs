mod booking;
mod chat_model;
mod handoffs;
mod knowledge;
mod reminder_buttons;
mod replies;
mod sale;

use crate::support::studio::Studio;
use crate::support::*;

/// Delivers each text after the previous one is answered, waiting out the delay for fragments.
async fn send_texts(studio: &Studio, texts: &[&str]) {
    for text in texts {
        studio.receive_text(text).await;
        studio.run_jobs_after(SignedDuration::from_secs(2)).await;
    }
}

async fn get_last_reply(studio: &Studio) -> String {
    studio.server.graph.list_sent_texts().await.pop().unwrap()
}

async fn get_button(studio: &Studio, index: usize) -> Value {
    studio.server.graph.list_sends().await.pop().unwrap()["interactive"]["action"]["buttons"][index]
        ["reply"]
        .take()
}

async fn tap_button(studio: &Studio, button: &Value) {
    let interactive = json!({ "type": "button_reply", "button_reply": button });
    studio
        .receive_whatsapp_event(json!({ "type": "interactive", "interactive": interactive }))
        .await;
}

async fn update_settings(studio: &Studio, changes: Value) {
    studio.owner.patch("/ai-settings", changes).await.expect_success();
}

async fn add_payment_method(studio: &Studio) {
    studio
        .owner
        .put("/payment-methods", json!({ "paymentUrl": "https://pay.example.com" }))
        .await
        .expect_success();
}

async fn list_appointments(studio: &Studio) -> Vec<Value> {
    studio.owner.list_items("/appointments").await
}
