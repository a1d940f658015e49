use std::io::Cursor;

use deskbell_server::storage::build_object_path;
use deskbell_server::workspaces::tenant_tables::list_tenant_tables;
use object_store::ObjectStoreExt;
use object_store::path::Path;
use reqwest::Method;

use crate::authorization::fixture::create_records;
use crate::support::studio::Studio;
use crate::support::*;

async fn store_file(studio: &Studio) -> Path {
    let workspace_id =
        serde_json::from_value(studio.owner.get("/workspace").await.body["id"].take()).unwrap();
    let path = build_object_path(workspace_id, "conversations/1/note.txt");
    studio.server.state.storage.put(&path, "attachment".into()).await.unwrap();
    path
}

async fn create_deal(studio: &Studio) {
    studio.receive_text("How much is a haircut?").await;
    let customer_id = &studio.get_conversation().await["customerId"];
    studio
        .owner
        .post("/deals", json!({ "customerId": customer_id, "title": "Colour", "value": "90" }))
        .await
        .expect_success();
}

async fn read_exported_file(studio: &Studio, name: &str) -> String {
    let response =
        studio.owner.build_request(Method::GET, "/workspace/export").send().await.unwrap();
    let mut archive = zip::ZipArchive::new(Cursor::new(response.bytes().await.unwrap())).unwrap();
    std::io::read_to_string(archive.by_name(name).unwrap()).unwrap()
}

#[tokio::test]
async fn locks_currency_after_first_deal() {
    let studio = start_studio().await;
    studio.owner.patch("/workspace", json!({ "currency": "CHF" })).await.expect_success();
    create_deal(&studio).await;

    let response = studio.owner.patch("/workspace", json!({ "currency": "USD" })).await;

    assert_eq!(response.body["fields"]["currency"], "currency_locked");
    assert_eq!(studio.owner.get("/workspace").await.body["currency"], "CHF");
}

#[tokio::test]
async fn exports_records_and_files() {
    let studio = start_studio().await;
    studio.receive_text("Is there parking?").await;
    store_file(&studio).await;

    assert!(
        read_exported_file(&studio, "tables/messages.jsonl").await.contains("Is there parking?")
    );
    assert_eq!(read_exported_file(&studio, "files/conversations/1/note.txt").await, "attachment");
}

#[tokio::test]
async fn omits_credentials_from_export() {
    let studio = start_studio().await;

    assert!(!read_exported_file(&studio, "tables/users.jsonl").await.contains("argon2"));
    assert!(!read_exported_file(&studio, "tables/channels.jsonl").await.contains("token"));
}

#[tokio::test]
async fn omits_other_workspaces_from_export() {
    let studio = start_studio().await;
    studio.server.create_owner("other@example.com").await;

    assert_eq!(read_exported_file(&studio, "tables/users.jsonl").await.lines().count(), 1);
}

#[tokio::test]
async fn deletes_every_tenant_row_and_file() {
    let studio = start_studio().await;
    create_records(&studio).await;
    studio.queue_reply("See you").await.expect_success();
    let file_path = store_file(&studio).await;

    studio.owner.delete("/workspace").await.expect_success();
    studio.server.run_due_jobs().await;

    let state = &studio.server.state;
    for table in list_tenant_tables(&mut state.pool.acquire().await.unwrap()).await.unwrap() {
        assert_eq!(studio.server.count_rows(&table.name).await, 0, "{}", table.name);
    }
    assert!(state.storage.head(&file_path).await.is_err());
}

#[tokio::test]
async fn keeps_other_workspace_on_deletion() {
    let studio = start_studio().await;
    let file_path = store_file(&studio).await;

    studio
        .server
        .create_owner("other@example.com")
        .await
        .delete("/workspace")
        .await
        .expect_success();
    studio.server.run_due_jobs().await;

    assert_eq!(studio.owner.list_items("/catalog-items").await.len(), 1);
    assert!(studio.server.state.storage.head(&file_path).await.is_ok());
}
