use super::*;

async fn list_names(fixture: &SalesFixture, query: &str) -> Vec<Value> {
    let customers = fixture.owner.list_items(&format!("/customers?{query}")).await;
    customers.iter().map(|customer| customer["name"].clone()).collect()
}

#[tokio::test]
async fn normalizes_national_phone_number() {
    let fixture = start_sales_fixture().await;
    fixture.execute_sql("UPDATE workspaces SET country = 'AT'").await;

    let response = fixture
        .owner
        .post("/customers", json!({ "name": "Ana", "phone": "0664 / 123 45 67" }))
        .await;

    assert_eq!(response.body["phone"], "+436641234567");
}

#[tokio::test]
async fn names_customer_who_has_phone_number() {
    let fixture = start_sales_fixture().await;

    let response = fixture
        .owner
        .post("/customers", json!({ "name": "Ana", "phone": "+43 660 5550142" }))
        .await;

    assert_eq!(response.body["fields"], json!({ "phone": "phone_taken" }));
    assert_eq!(response.body["details"]["name"], "Sofia Marin");
}

#[tokio::test]
async fn searches_names_ignoring_accents_and_word_order() {
    let fixture = start_sales_fixture().await;
    fixture.owner.post("/customers", json!({ "name": "José Núñez" })).await.expect_success();

    assert_eq!(list_names(&fixture, "search=NUNEZ+jose").await, ["José Núñez"]);
}

#[tokio::test]
async fn searches_phone_number_in_national_format() {
    let fixture = start_sales_fixture().await;

    assert_eq!(list_names(&fixture, "search=0660+555").await, ["Sofia Marin"]);
}

#[tokio::test]
async fn searches_email_and_tags() {
    let fixture = start_sales_fixture().await;
    let body = json!({ "name": "Ana", "email": "ana@lumen.example", "tags": ["Bridal"] });
    fixture.owner.post("/customers", body).await.expect_success();

    assert_eq!(list_names(&fixture, "search=LUMEN").await, ["Ana"]);
    assert_eq!(list_names(&fixture, "search=brid").await, ["Ana"]);
}

#[tokio::test]
async fn searches_names_by_one_letter() {
    let fixture = start_sales_fixture().await;
    fixture.owner.post("/customers", json!({ "name": "José Núñez" })).await.expect_success();

    assert_eq!(list_names(&fixture, "search=U").await, ["José Núñez"]);
}

#[tokio::test]
async fn searches_wildcard_characters_literally() {
    let fixture = start_sales_fixture().await;

    assert!(list_names(&fixture, "search=s_f%25").await.is_empty());
}

#[tokio::test]
async fn keeps_opt_out_of_merged_duplicate() {
    let fixture = start_sales_fixture().await;
    fixture.studio.receive_text("STOP").await;
    let customer =
        fixture.owner.post("/customers", json!({ "name": "Sofia" })).await.expect_success();

    let path = format!("/customers/{}/merge", get_id(&customer));
    fixture.owner.post(&path, json!({ "duplicateId": fixture.customer_id })).await.expect_success();

    assert_eq!(fixture.studio.get_conversation().await["isOptedOut"], true);
}

#[tokio::test]
async fn filters_by_score_and_tag() {
    let fixture = start_sales_fixture().await;
    for (name, score, tag) in [("Ana", "hot", "VIP"), ("Ben", "hot", "New"), ("Cem", "cold", "VIP")]
    {
        let body = json!({ "name": name, "leadScore": score, "tags": [tag] });
        fixture.owner.post("/customers", body).await.expect_success();
    }

    assert_eq!(list_names(&fixture, "leadScore=hot&tag=VIP").await, ["Ana"]);
}

#[tokio::test]
async fn continues_list_after_cursor() {
    let fixture = start_sales_fixture().await;
    fixture.owner.post("/customers", json!({ "name": "Ana" })).await.expect_success();
    let first_page = fixture.owner.get("/customers?limit=1").await.expect_success();

    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());

    assert_eq!(list_names(&fixture, &query).await, ["Sofia Marin"]);
}

#[tokio::test]
async fn keeps_score_override_when_customer_asks_price() {
    let fixture = start_sales_fixture().await;
    let path = fixture.build_customer_path("");
    fixture.owner.patch(&path, json!({ "leadScore": "cold" })).await.expect_success();

    fixture.studio.receive_text("How much is a haircut?").await;

    assert_eq!(fixture.owner.get(&path).await.body["leadScore"], "cold");
}

#[tokio::test]
async fn recomputes_score_when_override_is_cleared() {
    let fixture = start_sales_fixture().await;
    let path = fixture.build_customer_path("");
    fixture.owner.patch(&path, json!({ "leadScore": "cold" })).await.expect_success();

    let response = fixture.owner.patch(&path, json!({ "scoreOverride": false })).await;

    assert_eq!(response.body["leadScore"], "warm");
}

#[tokio::test]
async fn forbids_agent_to_delete_note_of_other_member() {
    let fixture = start_sales_fixture().await;
    let agent = fixture.add_member("agent", "General").await;
    let note = fixture
        .create_record(&fixture.build_customer_path("/notes"), json!({ "text": "Tea" }))
        .await;

    let response = agent.delete(&build_record_path("/customer-notes", &note)).await;

    assert_eq!(response.status, StatusCode::FORBIDDEN);
}

#[tokio::test]
async fn lists_messages_and_sales_in_one_history() {
    let fixture = start_sales_fixture().await;
    let deal = fixture.create_deal("50").await;
    fixture.advance_days(1);
    fixture.patch_record("/deals", &deal, json!({ "status": "won" })).await.expect_success();

    let history = fixture.owner.list_items(&fixture.build_customer_path("/history")).await;

    let kinds: Vec<_> = history.iter().map(|event| event["kind"].clone()).collect();
    assert_eq!(kinds, ["deal_won", "customer_message"]);
}

#[tokio::test]
async fn scales_down_uploaded_avatar() {
    let fixture = start_sales_fixture().await;

    fixture
        .upload_file(&fixture.build_customer_path("/avatar"), encode_png(768, 64))
        .await
        .expect_success();

    let customer = fixture.owner.get(&fixture.build_customer_path("")).await.body;
    let request = fixture.owner.build_request(Method::GET, customer["avatarUrl"].as_str().unwrap());
    let avatar =
        image::load_from_memory(&request.send().await.unwrap().bytes().await.unwrap()).unwrap();
    assert_eq!((avatar.width(), avatar.height()), (384, 32));
}

#[tokio::test]
async fn rejects_avatar_that_is_not_image() {
    let fixture = start_sales_fixture().await;

    let response = fixture.upload_file(&fixture.build_customer_path("/avatar"), "<svg/>").await;

    assert_eq!(response.body["fields"], json!({ "file": "image" }));
}

#[tokio::test]
async fn refuses_edit_on_expired_plan() {
    let fixture = start_sales_fixture().await;
    fixture.advance_days(400);

    let response = fixture.owner.post("/customers", json!({ "name": "Ana" })).await;

    assert_eq!(response.body["code"], "plan_expired");
}
