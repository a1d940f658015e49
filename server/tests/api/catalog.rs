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

async fn create_haircut_package(studio: &Studio) -> Value {
    let haircut = studio.owner.list_items("/catalog-items").await.remove(0);
    let contents = json!([{ "itemId": haircut["id"], "qty": 5 }]);
    let body = json!({
        "kind": "package", "name": { "en": "Five cuts" }, "price": "120", "contents": contents,
    });
    studio.owner.post("/catalog-items", body).await.expect_success()
}

#[tokio::test]
async fn removes_deleted_service_from_package() {
    let studio = start_studio().await;
    assert_eq!(create_haircut_package(&studio).await["contents"][0]["qty"], 5);

    studio.owner.delete(&get_haircut_path(&studio).await).await.expect_success();

    assert_eq!(studio.owner.list_items("/catalog-items").await[0]["contents"], json!([]));
}

#[tokio::test]
async fn rejects_package_inside_package() {
    let studio = start_studio().await;
    let package = create_haircut_package(&studio).await;
    let body = json!({ "contents": [{ "itemId": package["id"], "qty": 1 }] });

    let response = studio.owner.patch(&format!("/catalog-items/{}", get_id(&package)), body).await;

    assert_eq!(response.body["fields"], json!({ "contents": "package_contents" }));
}

#[tokio::test]
async fn rejects_deposit_above_price() {
    let studio = start_studio().await;

    let response =
        studio.owner.patch(&get_haircut_path(&studio).await, json!({ "deposit": "31" })).await;

    assert_eq!(response.body["fields"], json!({ "deposit": "deposit" }));
}
