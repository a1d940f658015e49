use deskbell_server::crypto::compute_hmac;

use super::*;

async fn mark_link_paid(fixture: &SalesFixture, link: &Value) {
    fixture
        .patch_record("/payment-links", link, json!({ "status": "paid" }))
        .await
        .expect_success();
}

async fn create_secret(fixture: &SalesFixture) -> String {
    let credentials =
        fixture.owner.post("/payment-methods/callback-secret", json!({})).await.expect_success();
    credentials["secret"].as_str().unwrap().to_owned()
}

async fn post_callback(
    fixture: &SalesFixture,
    secret: &str,
    link: &Value,
    amount: &str,
) -> ApiResponse {
    let body =
        json!({ "paymentLinkId": link["id"], "amount": amount, "currency": "EUR" }).to_string();
    let signature = hex::encode(compute_hmac(secret.as_bytes(), body.as_bytes()));
    let request = fixture.studio.server.anonymous.build_request(Method::POST, "/webhooks/payments");
    send_request(request.header("X-Deskbell-Signature", format!("sha256={signature}")).body(body))
        .await
}

#[tokio::test]
async fn sends_link_as_message_with_card() {
    let fixture = start_sales_fixture().await;
    let body = json!({ "amount": "30", "conversationId": fixture.conversation_id });

    let link = fixture.create_record("/payment-links", body).await;

    let message = fixture.studio.get_latest_message().await;
    assert_eq!(
        message["text"],
        format!("Here is your link to pay €30.00:\n{}", link["url"].as_str().unwrap())
    );
    assert_eq!(message["card"], json!({ "type": "payment_link", "id": link["id"] }));
}

#[tokio::test]
async fn rejects_zero_amount() {
    let fixture = start_sales_fixture().await;
    let body = json!({ "customerId": fixture.customer_id, "amount": "0" });

    let response = fixture.owner.post("/payment-links", body).await;

    assert_eq!(response.body["fields"], json!({ "amount": "positive_amount" }));
}

#[tokio::test]
async fn defaults_to_unpaid_balance_of_quote() {
    let fixture = start_sales_fixture().await;
    let quote_id = fixture.create_sent_quote().await["id"].take();
    let deposit = fixture
        .create_record("/payment-links", json!({ "quoteId": quote_id, "amount": "20" }))
        .await;
    mark_link_paid(&fixture, &deposit).await;

    let link = fixture.create_record("/payment-links", json!({ "quoteId": quote_id })).await;

    assert_eq!(link["amount"], "88.00");
}

#[tokio::test]
async fn accepts_quote_when_its_link_is_paid() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_sent_quote().await;
    let link = fixture.create_record("/payment-links", json!({ "quoteId": quote["id"] })).await;

    mark_link_paid(&fixture, &link).await;

    assert_eq!(fixture.reload_record("/quotes", &quote).await["status"], "accepted");
}

#[tokio::test]
async fn keeps_deal_open_after_deposit() {
    let fixture = start_sales_fixture().await;
    let deal = fixture.create_deal("100").await;

    mark_link_paid(&fixture, &fixture.create_payment_link("99.99").await).await;

    assert_eq!(fixture.reload_record("/deals", &deal).await["status"], "open");
}

#[tokio::test]
async fn wins_deal_when_concurrent_payments_total_its_value() {
    let fixture = start_sales_fixture().await;
    let deal = fixture.create_deal("100").await;
    let deposit = fixture.create_payment_link("20").await;
    let balance = fixture.create_payment_link("80").await;

    tokio::join!(mark_link_paid(&fixture, &deposit), mark_link_paid(&fixture, &balance));

    assert_eq!(fixture.reload_record("/deals", &deal).await["status"], "won");
}

#[tokio::test]
async fn does_not_win_deal_twice() {
    let fixture = start_sales_fixture().await;
    let deal = fixture.create_deal("100").await;
    let link = fixture.create_payment_link("100").await;
    let won_deal =
        fixture.patch_record("/deals", &deal, json!({ "status": "won" })).await.expect_success();
    fixture.advance_days(1);

    mark_link_paid(&fixture, &link).await;

    assert_eq!(fixture.reload_record("/deals", &deal).await["closedAt"], won_deal["closedAt"]);
}

#[tokio::test]
async fn expires_link_after_seven_days() {
    let fixture = start_sales_fixture().await;
    let link = fixture.create_payment_link("30").await;

    fixture.advance_days(7);

    assert_eq!(fixture.reload_record("/payment-links", &link).await["status"], "expired");
}

#[tokio::test]
async fn refuses_to_withdraw_paid_link() {
    let fixture = start_sales_fixture().await;
    let link = fixture.create_payment_link("30").await;
    mark_link_paid(&fixture, &link).await;

    let response =
        fixture.patch_record("/payment-links", &link, json!({ "status": "expired" })).await;

    assert_eq!(response.body["code"], "payment_link_closed");
}

#[tokio::test]
async fn marks_link_paid_on_signed_callback() {
    let fixture = start_sales_fixture().await;
    let link = fixture.create_payment_link("30").await;

    post_callback(&fixture, &create_secret(&fixture).await, &link, "30.00").await.expect_success();

    assert_eq!(fixture.reload_record("/payment-links", &link).await["status"], "paid");
}

#[tokio::test]
async fn rejects_callback_signed_with_replaced_secret() {
    let fixture = start_sales_fixture().await;
    let link = fixture.create_payment_link("30").await;
    let replaced_secret = create_secret(&fixture).await;
    create_secret(&fixture).await;

    let response = post_callback(&fixture, &replaced_secret, &link, "30").await;

    assert_eq!(response.status, StatusCode::UNAUTHORIZED);
}

#[tokio::test]
async fn rejects_callback_with_other_amount() {
    let fixture = start_sales_fixture().await;
    let link = fixture.create_payment_link("30").await;

    let response = post_callback(&fixture, &create_secret(&fixture).await, &link, "3").await;

    assert_eq!(response.body["code"], "payment_amount_mismatch");
}
