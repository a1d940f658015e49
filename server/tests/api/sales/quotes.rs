use super::*;

/// Presses Accept or Decline on the customer's page, and returns the stored quote.
async fn respond_to_quote(fixture: &SalesFixture, quote: &Value, is_accepted: bool) -> Value {
    let request = fixture.owner.http_client.post(quote["url"].as_str().unwrap());
    send_request(request.form(&[("isAccepted", is_accepted)])).await.expect_success();
    fixture.reload_record("/quotes", quote).await
}

#[tokio::test]
async fn computes_total_with_discount_and_tax() {
    let fixture = start_sales_fixture().await;

    assert_eq!(fixture.create_quote().await["total"], "108.00");
}

#[tokio::test]
async fn rejects_values_outside_limits() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_quote().await;
    let build_line = |qty, price| json!({ "label": "Facial", "qty": qty, "unitPrice": price });
    let cases = [
        ("discountPct", json!("100.5"), json!({ "discountPct": "percentage" })),
        ("lines", json!([build_line(0, "1")]), json!({ "lines[0].qty": "range" })),
        ("lines", json!(vec![build_line(1, "1"); 201]), json!({ "lines": "quote_line_limit" })),
        ("lines", json!([build_line(99_999, "999999999999")]), json!({ "lines": "quote_total" })),
    ];

    for (field, value, expected_fields) in cases {
        let response = fixture.patch_record("/quotes", &quote, json!({ field: value })).await;
        assert_eq!(response.body["fields"], expected_fields);
    }
}

#[tokio::test]
async fn sends_number_total_and_link_in_quote_language() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_quote().await;
    fixture.patch_record("/quotes", &quote, json!({ "language": "es" })).await.expect_success();

    fixture.send_quote(&quote).await.expect_success();
    fixture.studio.server.run_due_jobs().await;

    let text = fixture.studio.server.graph.list_sent_texts().await.remove(0);
    assert!(text.starts_with("Aquí tienes tu presupuesto Q-0001 por 108,00"), "{text}");
    assert!(text.ends_with(quote["url"].as_str().unwrap()), "{text}");
}

#[tokio::test]
async fn numbers_quotes_in_order_of_sending() {
    let fixture = start_sales_fixture().await;
    let older_draft = fixture.create_quote().await;
    fixture.create_sent_quote().await;

    assert_eq!(fixture.send_quote(&older_draft).await.body["number"], "Q-0002");
}

#[tokio::test]
async fn refuses_change_to_sent_quote() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_sent_quote().await;

    for body in [json!({ "discountPct": "50" }), json!({ "status": "draft" })] {
        assert_eq!(
            fixture.patch_record("/quotes", &quote, body).await.body["code"],
            "quote_already_sent"
        );
    }
}

#[tokio::test]
async fn keeps_draft_when_send_is_refused() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_quote().await;
    fixture.advance_days(2);

    let response = fixture.send_quote(&quote).await;

    assert_eq!(response.body["code"], "window_closed");
    assert_eq!(fixture.reload_record("/quotes", &quote).await["status"], "draft");
}

#[tokio::test]
async fn reuses_payment_link_when_sent_again() {
    let fixture = start_sales_fixture().await;
    let path = format!("/quotes/{}/send", get_id(&fixture.create_quote().await));

    for _ in 0..2 {
        fixture.owner.post(&path, json!({ "includePaymentLink": true })).await.expect_success();
    }

    assert_eq!(fixture.studio.server.count_rows("payment_links").await, 1);
}

#[tokio::test]
async fn changes_nothing_when_page_is_opened() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_sent_quote().await;

    fixture.open_page(&quote).await;

    assert_eq!(fixture.reload_record("/quotes", &quote).await, quote);
}

#[tokio::test]
async fn updates_deal_when_customer_accepts() {
    let fixture = start_sales_fixture().await;
    let deal = fixture.create_deal("50").await;

    respond_to_quote(&fixture, &fixture.create_sent_quote().await, true).await;

    let deal = fixture.reload_record("/deals", &deal).await;
    assert_eq!(deal["value"], "108.00");
    assert_eq!(deal["stageId"], fixture.find_stage("Booked").await["id"]);
}

#[tokio::test]
async fn notifies_deal_owner_when_customer_accepts() {
    let fixture = start_sales_fixture().await;
    let agent = fixture.add_member("agent", "General").await;
    fixture.create_record("/deals", json!({ "title": "Facial", "ownerId": agent.user_id })).await;

    respond_to_quote(&fixture, &fixture.create_sent_quote().await, true).await;

    let recipient_ids: Vec<String> =
        sqlx::query_scalar("SELECT user_id::text FROM notifications WHERE category = 'sales'")
            .fetch_all(&fixture.studio.server.state.pool)
            .await
            .unwrap();
    assert_eq!(recipient_ids, [agent.user_id]);
}

#[tokio::test]
async fn keeps_first_answer() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_sent_quote().await;
    respond_to_quote(&fixture, &quote, false).await;

    assert_eq!(respond_to_quote(&fixture, &quote, true).await["status"], "rejected");
}

#[tokio::test]
async fn ignores_answer_after_expiry() {
    let fixture = start_sales_fixture().await;
    let quote = fixture.create_sent_quote().await;
    fixture.advance_days(15);

    let quote = respond_to_quote(&fixture, &quote, true).await;

    assert_eq!(quote["expiresAt"], "2030-03-18T23:59:59Z");
    assert_eq!(quote["status"], "sent");
}
