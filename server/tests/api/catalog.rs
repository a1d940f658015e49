use crate::support::client::get_id;
use crate::support::studio::Studio;
use crate::support::*;

async fn get_haircut_path(studio: &Studio) -> String {
    format!("/catalog-items/{}", get_id(&studio.owner.list_items("/catalog-items").await[0]))
}

#[tokio::test]
async fn keeps_fields_absent_from_update() {
    let studio = start_studio().await;

    let item = studio
        .owner
        .patch(&get_haircut_path(&studio).await, json!({ "price": "32.5" }))
        .await
        .expect_success();

    assert_eq!(item["price"], "32.50");
    assert_eq!(item["durationMin"], 30);
}

#[tokio::test]
async fn rejects_negative_price() {
    let studio = start_studio().await;

    let response = studio
        .owner
        .post("/catalog-items", json!({ "name": { "en": "Trim" }, "price": "-1" }))
        .await;

    assert_eq!(response.body["fields"], json!({ "price": "amount" }));
}

#[tokio::test]
async fn requires_edit_catalog_permission() {
    let studio = start_studio().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;

    let response = agent.delete(&get_haircut_path(&studio).await).await;

    assert_eq!(response.status, StatusCode::FORBIDDEN);
}

#[tokio::test]
async fn hides_item_from_other_workspace() {
    let studio = start_studio().await;
    let other_owner = studio.server.create_owner("other@example.com").await;

    let response =
        other_owner.patch(&get_haircut_path(&studio).await, json!({ "price": "1" })).await;

    assert_eq!(response.status, StatusCode::NOT_FOUND);
}
