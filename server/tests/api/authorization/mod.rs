//! Calls every operation of the OpenAPI document as four callers.
//!
//! Each line of a file in `expectations/` has a method, a path, the status for each `Caller` in
//! order, and optionally a JSON or form body, or `IMAGE` for an upload. `{name}` stands for a value of
//! `fixture::create_records`. Every call starts from the same data.

pub mod fixture;
mod snapshot;

use std::collections::BTreeSet;

use deskbell_server::server::build_openapi;
use reqwest::Method;

use self::fixture::{CONVERSATION_TEXT, Placeholders, create_records};
use self::snapshot::DatabaseSnapshot;
use crate::support::client::{ApiClient, ApiResponse, send_request};
use crate::support::images::encode_png;
use crate::support::studio::{OWNER_EMAIL, Studio, create_studio};
use crate::support::vendors::start_server_with_vendors;

const EXPECTATIONS_DIRECTORY: &str =
    concat!(env!("CARGO_MANIFEST_DIR"), "/tests/api/authorization/expectations");

#[derive(Clone, Copy)]
enum Caller {
    Anonymous,
    OtherWorkspaceOwner,
    OtherDepartmentAgent,
    OwnerOfExpiredPlan,
}

struct Expectation {
    method: Method,
    path: String,
    statuses: [u16; 4],
    body: String,
}

impl Expectation {
    fn parse(line: &str) -> Option<Self> {
        let mut words = line.split_whitespace();
        Some(Self {
            method: words.next()?.parse().ok()?,
            path: words.next()?.to_owned(),
            statuses: words
                .by_ref()
                .take(4)
                .flat_map(str::parse)
                .collect::<Vec<_>>()
                .try_into()
                .ok()?,
            body: words.collect::<Vec<_>>().join(" "),
        })
    }

    async fn call_operation(&self, client: &ApiClient, placeholders: &Placeholders) -> ApiResponse {
        let path = placeholders.substitute_values(&self.path);
        let request = client.build_request(self.method.clone(), &path);
        match self.body.as_str() {
            "IMAGE" => upload_image(client, &path).await,
            body => {
                let media_type = if body.starts_with('{') {
                    "application/json"
                } else {
                    "application/x-www-form-urlencoded"
                };
                send_request(
                    request
                        .header("Content-Type", media_type)
                        .body(placeholders.substitute_values(body)),
                )
                .await
            }
        }
    }
}

fn load_expectations() -> Vec<Expectation> {
    let files = std::fs::read_dir(EXPECTATIONS_DIRECTORY).unwrap();
    let text: String =
        files.map(|file| std::fs::read_to_string(file.unwrap().path()).unwrap()).collect();
    let lines = text.lines().filter(|line| !line.is_empty() && !line.starts_with('#'));
    lines
        .map(|line| Expectation::parse(line).unwrap_or_else(|| panic!("cannot parse `{line}`")))
        .collect()
}

fn format_operation(method: &str, path: &str) -> String {
    let segments = path.split('?').next().unwrap().split('/');
    let segments: Vec<_> =
        segments.map(|segment| if segment.starts_with('{') { "{}" } else { segment }).collect();
    format!("{} {}", method.to_uppercase(), segments.join("/"))
}

async fn upload_image(client: &ApiClient, path: &str) -> ApiResponse {
    client.upload_file(path, "image.png", "image/png", encode_png(8, 8)).await
}

async fn create_client(Studio { server, owner }: &Studio, caller: Caller) -> ApiClient {
    match caller {
        Caller::Anonymous => server.anonymous.clone(),
        Caller::OtherWorkspaceOwner => server.create_owner("other@example.com").await,
        Caller::OtherDepartmentAgent => server.add_member(owner, "Aylin", "agent", "Sales").await,
        Caller::OwnerOfExpiredPlan => {
            server.grant_plan(OWNER_EMAIL, 3, 0).await;
            owner.clone()
        }
    }
}

/// Describes each response that has an unexpected status or discloses data to `caller`.
async fn list_violations(caller: Caller) -> Vec<String> {
    let (server, _vendors) = start_server_with_vendors().await;
    let studio = create_studio(server).await;
    let placeholders = create_records(&studio).await;
    let client = create_client(&studio, caller).await;
    let snapshot = DatabaseSnapshot::create(&studio.server.state.pool).await;
    let confidential_values = match caller {
        Caller::OtherWorkspaceOwner => placeholders.list_ids(),
        Caller::OtherDepartmentAgent => vec![CONVERSATION_TEXT],
        Caller::Anonymous | Caller::OwnerOfExpiredPlan => Vec::new(),
    };

    let mut violations = Vec::new();
    for expectation in load_expectations() {
        let Expectation { method, path, statuses, .. } = &expectation;
        let ApiResponse { status, body } = expectation.call_operation(&client, &placeholders).await;
        let expected_status = statuses[caller as usize];
        if status != expected_status {
            violations.push(format!(
                "{method} {path}: expected {expected_status}, got {status} {}",
                body["message"]
            ));
        }
        let body = body.to_string();
        if let Some(value) = confidential_values.iter().find(|value| body.contains(**value)) {
            violations.push(format!("{method} {path}: discloses {value}"));
        }
        if status.is_success() && method != Method::GET {
            snapshot.restore_tables().await;
        }
    }
    violations
}

async fn assert_no_violations(caller: Caller) {
    let violations = list_violations(caller).await;
    assert!(violations.is_empty(), "{}", violations.join("\n"));
}

#[test]
fn has_expectation_for_exactly_the_documented_operations() {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let documented: BTreeSet<_> = document["paths"]
        .as_object()
        .unwrap()
        .iter()
        .flat_map(|(path, item)| {
            item.as_object().unwrap().keys().map(|method| format_operation(method, path))
        })
        .collect();
    let covered: BTreeSet<_> = load_expectations()
        .iter()
        .map(|expectation| format_operation(expectation.method.as_str(), &expectation.path))
        .collect();

    let differences: Vec<_> = documented.symmetric_difference(&covered).collect();
    assert!(differences.is_empty(), "add or remove in {EXPECTATIONS_DIRECTORY}: {differences:#?}");
}

#[tokio::test]
async fn restricts_caller_without_token() {
    assert_no_violations(Caller::Anonymous).await;
}

#[tokio::test]
async fn restricts_owner_of_other_workspace() {
    assert_no_violations(Caller::OtherWorkspaceOwner).await;
}

#[tokio::test]
async fn restricts_agent_of_other_department() {
    assert_no_violations(Caller::OtherDepartmentAgent).await;
}

#[tokio::test]
async fn restricts_owner_of_expired_plan() {
    assert_no_violations(Caller::OwnerOfExpiredPlan).await;
}
