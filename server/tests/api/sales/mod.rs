//! Customers, deals, quotes, payment links, import and export.

mod customer_privacy;
mod customers;
mod deal_automation;
mod deals;
mod imports;
mod payment_pages;
mod payments;
mod quote_documents;
mod quotes;

use reqwest::Method;

use crate::support::client::{ApiClient, ApiResponse, get_id, send_request};
use crate::support::images::encode_png;
use crate::support::studio::Studio;
use crate::support::*;

const IBAN: &str = "AT61 1904 3002 3457 3201";

/// A studio with its AI off, to which Sofia Marin has just written.
struct SalesFixture {
    studio: Studio,
    owner: ApiClient,
    customer_id: String,
    conversation_id: String,
}

async fn start_sales_fixture() -> SalesFixture {
    let studio = start_studio().await;
    studio.disable_ai().await;
    studio.receive_text("Hello").await;
    let conversation = studio.get_conversation().await;
    SalesFixture {
        owner: studio.owner.clone(),
        customer_id: conversation["customerId"].as_str().unwrap().to_owned(),
        conversation_id: get_id(&conversation).to_owned(),
        studio,
    }
}

impl SalesFixture {
    fn build_customer_path(&self, suffix: &str) -> String {
        format!("/customers/{}{suffix}", self.customer_id)
    }

    /// Creates a record for Sofia.
    async fn create_record(&self, collection: &str, mut body: Value) -> Value {
        body["customerId"] = json!(self.customer_id);
        self.owner.post(collection, body).await.expect_success()
    }

    async fn patch_record(&self, collection: &str, record: &Value, body: Value) -> ApiResponse {
        self.owner.patch(&build_record_path(collection, record), body).await
    }

    async fn reload_record(&self, collection: &str, record: &Value) -> Value {
        self.owner.get(&build_record_path(collection, record)).await.expect_success()
    }

    async fn create_deal(&self, value: &str) -> Value {
        self.create_record("/deals", json!({ "title": "Two facials", "value": value })).await
    }

    /// Creates a draft for 2 × 50 with 10% discount and 20% tax.
    async fn create_quote(&self) -> Value {
        let lines = json!([{ "label": "Facial", "qty": 2, "unitPrice": "50" }]);
        let body = json!({ "lines": lines, "discountPct": "10", "taxPct": "20" });
        self.create_record("/quotes", body).await
    }

    async fn send_quote(&self, quote: &Value) -> ApiResponse {
        self.owner.post(&format!("/quotes/{}/send", get_id(quote)), json!({})).await
    }

    async fn create_sent_quote(&self) -> Value {
        self.send_quote(&self.create_quote().await).await.expect_success()
    }

    async fn create_payment_link(&self, amount: &str) -> Value {
        self.create_record("/payment-links", json!({ "amount": amount })).await
    }

    async fn find_stage(&self, name: &str) -> Value {
        self.owner
            .list_items("/stages")
            .await
            .into_iter()
            .find(|stage| stage["name"] == name)
            .unwrap()
    }

    async fn add_member(&self, role: &str, department_name: &str) -> ApiClient {
        self.studio.server.add_member(&self.owner, "Aylin Demir", role, department_name).await
    }

    async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement).execute(&self.studio.server.state.pool).await.unwrap();
    }

    async fn upload_file(&self, path: &str, bytes: impl Into<Vec<u8>>) -> ApiResponse {
        self.owner.upload_file(path, "upload", "application/octet-stream", bytes.into()).await
    }

    /// Opens the record's `url` as a customer does.
    async fn open_page(&self, record: &Value) -> String {
        let request = self.owner.http_client.get(record["url"].as_str().unwrap());
        send_request(request).await.expect_success().as_str().unwrap().to_owned()
    }

    fn advance_days(&self, day_count: i64) {
        self.studio.server.advance_time(SignedDuration::from_hours(24 * day_count));
    }
}

fn build_record_path(collection: &str, record: &Value) -> String {
    format!("{collection}/{}", get_id(record))
}
