use crate::support::client::get_id;
use crate::support::graph::build_json_response;
use crate::support::messaging::*;
use crate::support::studio::{PHONE_NUMBER_ID, Studio};
use crate::support::*;

/// Reconnects WhatsApp with a business account that has the template `intro`.
async fn start_with_template(status: &str) -> Studio {
    let studio = start_studio_without_ai().await;
    let template = json!({
        "name": "intro", "language": "en_US", "status": status, "category": "UTILITY",
        "components": [
            { "type": "HEADER", "format": "TEXT", "text": "From {{agent}}" },
            { "type": "BODY", "text": "Can we help?" },
        ],
    });
    studio
        .server
        .graph
        .override_responses(
            "/message_templates$",
            build_json_response(json!({ "data": [template] })),
        )
        .await;
    let body = json!({
        "platform": "whatsapp", "externalId": PHONE_NUMBER_ID, "accessToken": "channel-token",
        "businessAccountId": "3000",
    });
    studio.owner.post("/channels", body).await.expect_success();
    studio.receive_text("Hello").await;
    studio.server.advance_time(SignedDuration::from_hours(25));
    studio
}

async fn get_template(studio: &Studio) -> Value {
    let channel = studio.owner.list_items("/channels").await.remove(0);
    studio.owner.list_items(&format!("/channels/{}/templates", get_id(&channel))).await.remove(0)
}

async fn build_selection(studio: &Studio, agent: &str) -> Value {
    json!({ "id": get_template(studio).await["id"], "values": { "header": { "agent": agent } } })
}

async fn post_template_event(studio: &Studio, field: &str, fields: Value) {
    let template =
        json!({ "message_template_name": "intro", "message_template_language": "en-US" });
    studio
        .post_webhook(&build_field_webhook(field, merge_objects(template, fields)))
        .await
        .expect_success();
}

#[tokio::test]
async fn submits_three_starter_templates_in_twelve_languages_on_connect() {
    let studio = start_with_template("APPROVED").await;

    let submissions = studio.server.graph.list_posts("/message_templates").await;

    let texts: std::collections::HashSet<_> =
        submissions.iter().map(|body| body["components"][0]["text"].as_str().unwrap()).collect();
    assert_eq!(texts.len(), 36);
    assert!(texts.iter().all(|text| text.contains("{{name}}")));
}

#[tokio::test]
async fn sends_header_parameter_by_name() {
    let studio = start_with_template("APPROVED").await;

    studio
        .queue_message(json!({ "template": build_selection(&studio, "Lena\nHofer").await }))
        .await
        .expect_success();
    studio.server.run_due_jobs().await;

    let parameter = json!({ "type": "text", "text": "Lena Hofer", "parameter_name": "agent" });
    assert_eq!(
        studio.server.graph.list_sends().await[0]["template"]["components"],
        json!([{ "type": "header", "parameters": [parameter] }])
    );
}

#[tokio::test]
async fn validates_template_parameters() {
    let studio = start_with_template("APPROVED").await;

    let response =
        studio.queue_message(json!({ "template": build_selection(&studio, " ").await })).await;
    studio.server.run_due_jobs().await;

    assert_eq!(response.body["fields"], json!({ "template.values.header.agent": "required" }));
    assert!(studio.server.graph.list_sends().await.is_empty());
}

#[tokio::test]
async fn refuses_template_in_review() {
    let studio = start_with_template("PENDING").await;

    let response =
        studio.queue_message(json!({ "template": build_selection(&studio, "Lena").await })).await;

    assert_eq!(response.body["code"], "template_unavailable");
}

#[tokio::test]
async fn applies_approval_webhook() {
    let studio = start_with_template("PENDING").await;

    post_template_event(&studio, "message_template_status_update", json!({ "event": "APPROVED" }))
        .await;

    assert_eq!(get_template(&studio).await["status"], "approved");
}

#[tokio::test]
async fn applies_category_webhook() {
    let studio = start_with_template("APPROVED").await;

    post_template_event(
        &studio,
        "template_category_update",
        json!({ "new_category": "MARKETING" }),
    )
    .await;

    assert_eq!(get_template(&studio).await["category"], "MARKETING");
}

#[tokio::test]
async fn sets_channel_error_when_account_is_offboarded() {
    let studio = start_with_template("APPROVED").await;

    studio
        .post_webhook(&build_field_webhook(
            "account_update",
            json!({ "event": "ACCOUNT_OFFBOARDED" }),
        ))
        .await;

    assert_eq!(studio.owner.list_items("/channels").await[0]["status"], "error");
}

#[tokio::test]
async fn starts_conversation_with_imported_customer() {
    let studio = start_with_template("APPROVED").await;
    let customer = studio
        .owner
        .post("/customers", json!({ "name": "Mia", "phone": "+436605550100" }))
        .await
        .expect_success();

    let conversation = studio
        .owner
        .post("/conversations", json!({ "customerId": customer["id"] }))
        .await
        .expect_success();
    let body = json!({ "clientId": "c1", "template": build_selection(&studio, "Lena").await });
    studio
        .owner
        .post(&format!("/conversations/{}/messages", get_id(&conversation)), body)
        .await
        .expect_success();
    studio.server.run_due_jobs().await;

    assert_eq!(studio.server.graph.list_sends().await[0]["to"], "+436605550100");
}
