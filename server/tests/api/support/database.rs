use deskbell_server::database::MIGRATOR;
use sha2::{Digest, Sha256};
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::sync::OnceCell;
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres:postgres@localhost:5432/deskbell";

static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

/// A migrated database that is deleted when this value is dropped.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let template_name = TEMPLATE_NAME.get_or_init(create_template).await;
        let name = format!(
            "deskbell_test_{}_{}",
            jiff::Timestamp::now().as_second(),
            Uuid::new_v4().simple()
        );
        execute_statement(format!("CREATE DATABASE {name} TEMPLATE {template_name}")).await;
        Self { name }
    }

    pub fn url(&self) -> String {
        build_database_url(&self.name)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE IF EXISTS {} WITH (FORCE)", self.name);
        // PostgreSQL waits for connections that the test's runtime is still opening, so joining
        // this thread would deadlock. `drop_stale_databases` removes what the exit interrupts.
        std::thread::spawn(|| {
            let runtime =
                tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime.block_on(execute_statement(statement));
        });
    }
}

/// The name holds a hash of the migrations, so a template is reused until one of them changes.
async fn create_template() -> String {
    let checksums: Vec<u8> =
        MIGRATOR.iter().flat_map(|migration| migration.checksum.to_vec()).collect();
    let name = format!("deskbell_template_{}", hex::encode(&Sha256::digest(checksums)[..8]));
    let mut connection = connect_to_database("postgres").await;
    sqlx::query("SELECT pg_advisory_lock(hashtext($1))")
        .bind(&name)
        .execute(&mut connection)
        .await
        .unwrap();
    let existing = sqlx::query("SELECT FROM pg_database WHERE datname = $1")
        .bind(&name)
        .fetch_optional(&mut connection)
        .await
        .unwrap();
    drop_stale_databases(&mut connection).await;
    if existing.is_none() {
        let draft_name = format!("{name}_draft");
        execute_statement(format!("DROP DATABASE IF EXISTS {draft_name}")).await;
        execute_statement(format!(
            "CREATE DATABASE {draft_name} TEMPLATE template0 ENCODING 'UTF8'"
        ))
        .await;
        let mut draft_connection = connect_to_database(&draft_name).await;
        MIGRATOR.run(&mut draft_connection).await.unwrap();
        draft_connection.close().await.unwrap();
        execute_statement(format!("ALTER DATABASE {draft_name} RENAME TO {name}")).await;
    }
    name
}

async fn drop_stale_databases(connection: &mut PgConnection) {
    let query = r"SELECT datname FROM pg_database
                  WHERE substring(datname FROM '^deskbell_test_(\d+)_')::bigint
                        < extract(epoch FROM now() - interval '10 minutes')";
    let stale_names: Vec<String> = sqlx::query_scalar(query).fetch_all(connection).await.unwrap();
    for name in stale_names {
        execute_statement(format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)")).await;
    }
}

async fn execute_statement(statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connect_to_database("postgres").await)
        .await
        .unwrap();
}

async fn connect_to_database(name: &str) -> PgConnection {
    PgConnection::connect(&build_database_url(name))
        .await
        .expect("DATABASE_URL names a running PostgreSQL server")
}

fn build_database_url(name: &str) -> String {
    let mut url: Url =
        std::env::var("DATABASE_URL").as_deref().unwrap_or(DEFAULT_DATABASE_URL).parse().unwrap();
    url.set_path(name);
    url.into()
}
