use std::collections::HashMap;
use std::net::TcpListener;
use std::sync::{Arc, Mutex};

use actix_web::dev::ServerHandle;
use actix_web::web::Data;
use deskbell_server::billing::grant::grant_plan;
use deskbell_server::clock::{Clock, Timestamp};
use deskbell_server::config::Config;
use deskbell_server::jobs::claiming::claim_oldest_jobs;
use deskbell_server::jobs::worker::run_job;
use deskbell_server::realtime::relay::start_relay;
use deskbell_server::server::create_http_server;
use deskbell_server::state::AppState;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::AssertSqlSafe;
use sqlx::postgres::PgPoolOptions;
use tempfile::TempDir;

use super::client::{ApiClient, get_id};
use super::database::TestDatabase;
use super::graph::{APP_ID, APP_SECRET, MockGraph};

pub const PASSWORD: &str = "correct horse battery";
/// A Monday.
const INITIAL_TIME: &str = "2030-03-04T08:00:00Z";

struct TestClock(Mutex<Timestamp>);

impl Clock for TestClock {
    fn now(&self) -> Timestamp {
        *self.0.lock().unwrap()
    }
}

/// The server without its job worker and scheduler; a test runs jobs explicitly.
pub struct TestServer {
    pub state: Data<AppState>,
    pub graph: MockGraph,
    /// A client without a session.
    pub anonymous: ApiClient,
    /// The environment variables of this server.
    pub variables: HashMap<String, String>,
    clock: Arc<TestClock>,
    listener: TcpListener,
    handle: ServerHandle,
    _storage_directory: TempDir,
    _database: TestDatabase,
}

pub async fn start_test_server() -> TestServer {
    start_configured_server(&[]).await
}

/// Starts a server with `extra_variables` added to its environment.
pub async fn start_configured_server(extra_variables: &[(&str, &str)]) -> TestServer {
    let database = TestDatabase::create().await;
    let graph = MockGraph::start().await;
    let storage_directory = TempDir::new().unwrap();
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let base_url = format!("http://{}", listener.local_addr().unwrap());
    let variables: HashMap<_, _> = [
        ("SECRET_KEY", "ab".repeat(32).as_str()),
        ("DATABASE_URL", &database.url()),
        ("HTTP_WORKER_COUNT", "1"),
        ("PUBLIC_URL", &base_url),
        ("STORAGE_URL", &build_storage_url(&storage_directory)),
        ("META_APP_ID", APP_ID),
        ("META_APP_SECRET", APP_SECRET),
        ("META_VERIFY_TOKEN", "verify-token"),
        ("META_GRAPH_URL", &graph.server.uri()),
    ]
    .iter()
    .chain(extra_variables)
    .map(|(name, value)| (name.to_string(), value.to_string()))
    .collect();

    let clock = Arc::new(TestClock(Mutex::new(parse_timestamp(INITIAL_TIME))));
    let (state, handle) = start_instance(&variables, clock.clone(), &listener).await;

    let anonymous = ApiClient {
        http_client: reqwest::Client::new(),
        base_url,
        token: String::new(),
        user_id: String::new(),
    };
    TestServer {
        state,
        graph,
        anonymous,
        variables,
        clock,
        listener,
        handle,
        _storage_directory: storage_directory,
        _database: database,
    }
}

/// With `TEST_STORAGE_URL`, each server gets its own prefix in that S3 bucket.
fn build_storage_url(storage_directory: &TempDir) -> String {
    match std::env::var("TEST_STORAGE_URL") {
        Ok(bucket_url) => format!("{bucket_url}/{}", uuid::Uuid::new_v4()),
        Err(_) => format!("file://{}", storage_directory.path().display()),
    }
}

async fn start_instance(
    variables: &HashMap<String, String>,
    clock: Arc<TestClock>,
    listener: &TcpListener,
) -> (Data<AppState>, ServerHandle) {
    let pool =
        PgPoolOptions::new().max_connections(5).connect(&variables["DATABASE_URL"]).await.unwrap();
    let config = Config::from_variables(variables.clone()).unwrap();
    let state = AppState::new(config, pool, clock).unwrap();
    start_relay(state.clone()).await.unwrap();
    let http_server = create_http_server(state.clone(), listener.try_clone().unwrap()).unwrap();
    let handle = http_server.handle();
    tokio::spawn(http_server);
    (state, handle)
}

pub fn parse_timestamp(text: &str) -> Timestamp {
    text.parse::<jiff::Timestamp>().unwrap().into()
}

impl TestServer {
    /// Replaces the server and all of its in-memory state. The address and the data remain.
    pub async fn restart_instance(&mut self) {
        self.handle.stop(true).await;
        (self.state, self.handle) =
            start_instance(&self.variables, self.clock.clone(), &self.listener).await;
    }

    pub fn advance_time(&self, duration: SignedDuration) {
        let mut now = self.clock.0.lock().unwrap();
        *now = *now + duration;
    }

    /// Runs jobs until none is due, and fails the test if one fails.
    pub async fn run_due_jobs(&self) {
        assert_eq!(self.try_run_due_jobs().await, Vec::<String>::new());
    }

    /// Runs jobs until none is due, and returns their errors.
    pub async fn try_run_due_jobs(&self) -> Vec<String> {
        let mut errors = Vec::new();
        while let Some(job) = claim_oldest_jobs(&self.state, 1, &[]).await.unwrap().pop() {
            errors.extend(run_job(&self.state, &job).await.err().map(|error| format!("{error:?}")));
        }
        errors
    }

    pub async fn register_user(&self, name: &str, email: &str) -> ApiClient {
        let body = json!({ "name": name, "email": email, "password": PASSWORD });
        let session = self.anonymous.post("/auth/register", body).await.expect_success();
        ApiClient {
            token: session["token"].as_str().unwrap().to_owned(),
            user_id: get_id(&session["user"]).to_owned(),
            ..self.anonymous.clone()
        }
    }

    /// Registers the owner of a new workspace without a plan: EUR, English, UTC.
    pub async fn create_owner_without_plan(&self, email: &str) -> ApiClient {
        let owner = self.register_user("Lena Hofer", email).await;
        let body = json!({
            "name": "Studio Lumen", "currency": "EUR", "timeZone": "UTC", "defaultLang": "en",
        });
        owner.post("/workspaces", body).await.expect_success();
        owner
    }

    /// Registers the owner of a new workspace with 3 seats for 365 days.
    pub async fn create_owner(&self, email: &str) -> ApiClient {
        let owner = self.create_owner_without_plan(email).await;
        self.grant_plan(email, 3, 365).await;
        owner
    }

    pub async fn grant_plan(&self, email: &str, seat_count: i32, day_count: u16) {
        grant_plan(&self.state.pool, email, seat_count, day_count, self.clock.now()).await.unwrap();
    }

    /// Adds a member to `owner`'s workspace, creating the department if it does not exist.
    pub async fn add_member(
        &self,
        owner: &ApiClient,
        name: &str,
        role: &str,
        department_name: &str,
    ) -> ApiClient {
        let email = format!("{}@example.com", uuid::Uuid::new_v4());
        let member = self.register_user(name, &email).await;
        let statements = [
            "UPDATE users SET role = $3::user_role,
                 workspace_id = (SELECT workspace_id FROM users WHERE id = $1::uuid)
             WHERE id = $2::uuid",
            "INSERT INTO departments (id, workspace_id, name)
             SELECT gen_random_uuid(), workspace_id, $4 FROM users
             WHERE id = $1::uuid AND NOT EXISTS (
                 SELECT FROM departments WHERE workspace_id = users.workspace_id AND name = $4)",
            "INSERT INTO department_members (workspace_id, user_id, department_id)
             SELECT workspace_id, users.id, departments.id
             FROM users JOIN departments USING (workspace_id)
             WHERE users.id = $2::uuid AND departments.name = $4",
        ];
        for statement in statements {
            let query = sqlx::query(statement).bind(&owner.user_id).bind(&member.user_id);
            query.bind(role).bind(department_name).execute(&self.state.pool).await.unwrap();
        }
        member
    }

    pub async fn count_rows(&self, table_name: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table_name}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        // `stop` sends its command at once; the future only reports completion.
        drop(self.handle.stop(false));
    }
}
