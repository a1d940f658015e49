mod access;
mod conversations;
mod ranges;
mod sales;

use crate::agenda::set_current_time;
use crate::support::client::{ApiClient, get_id};
use crate::support::messaging::{merge_objects, start_studio_without_ai};
use crate::support::studio::Studio;
use crate::support::*;

/// The clock starts on Monday 2030-03-04 at 08:00 UTC.
const MARCH: &str = "from=2030-03-01&to=2030-03-31";

async fn get_report(client: &ApiClient, query: &str) -> Value {
    client.get(&format!("/reports?{query}")).await.expect_success()
}

async fn list_records(client: &ApiClient, filter: &str) -> Vec<Value> {
    client.list_items(&format!("/reports/records?{MARCH}&figure={filter}")).await
}

/// Returns the `field` of each object in the array `rows`.
fn get_column(rows: &Value, field: &str) -> Value {
    rows.as_array().unwrap().iter().map(|row| row[field].clone()).collect()
}

fn find_by_name<'a>(rows: &'a Value, name: &str) -> &'a Value {
    rows.as_array().unwrap().iter().find(|row| row["name"] == name).unwrap()
}

async fn find_id(client: &ApiClient, path: &str, name: &str) -> String {
    get_id(find_by_name(&client.get(path).await.body["items"], name)).to_owned()
}

async fn create_deal(client: &ApiClient, fields: Value) -> Value {
    let customer =
        client.post("/customers", json!({ "name": "Greta Lind" })).await.expect_success();
    let defaults = json!({ "customerId": customer["id"], "title": "Colour", "value": "10" });
    client.post("/deals", merge_objects(defaults, fields)).await.expect_success()
}

async fn win_deal(client: &ApiClient, value: &str) -> Value {
    create_deal(client, json!({ "status": "won", "value": value })).await
}

async fn lose_deal(client: &ApiClient, reason: &str) {
    create_deal(client, json!({ "status": "lost", "lostReason": reason })).await;
}

/// Replies in the first conversation after `delay_seconds`.
async fn send_reply(studio: &Studio, member: &ApiClient, delay_seconds: i64) {
    studio.server.advance_time(SignedDuration::from_secs(delay_seconds));
    let path = format!("{}/messages", studio.get_conversation_path().await);
    member
        .post(&path, json!({ "clientId": uuid::Uuid::new_v4(), "text": "Hello" }))
        .await
        .expect_success();
    studio.server.run_due_jobs().await;
}

async fn update_conversation(studio: &Studio, fields: Value) {
    studio.owner.patch(&studio.get_conversation_path().await, fields).await.expect_success();
}

async fn set_time_zone(studio: &Studio, time_zone: &str) {
    studio.owner.patch("/workspace", json!({ "timeZone": time_zone })).await.expect_success();
}
