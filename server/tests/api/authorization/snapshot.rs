use sqlx::{AssertSqlSafe, PgPool};

/// A copy of every table. Restoring it is much faster than building the fixture again.
pub struct DatabaseSnapshot {
    pool: PgPool,
    restore_script: String,
}

impl DatabaseSnapshot {
    pub async fn create(pool: &PgPool) -> Self {
        let query = "SELECT table_name::text, string_agg(quote_ident(column_name), ', ')
                     FROM information_schema.columns
                     JOIN information_schema.tables USING (table_schema, table_name)
                     WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
                       AND is_generated = 'NEVER'
                     GROUP BY table_name";
        let tables: Vec<(String, String)> = sqlx::query_as(query).fetch_all(pool).await.unwrap();

        let mut copy_script = "CREATE SCHEMA snapshot;".to_owned();
        let (mut deletions, mut insertions) = (Vec::new(), Vec::new());
        for (table, columns) in tables {
            copy_script +=
                &format!("CREATE TABLE snapshot.{table} AS SELECT {columns} FROM {table};");
            deletions.push(format!("delete_{table} AS (DELETE FROM {table})"));
            insertions.push(format!(
                "insert_{table} AS
                     (INSERT INTO {table} ({columns}) OVERRIDING SYSTEM VALUE TABLE snapshot.{table})"
            ));
        }
        sqlx::raw_sql(AssertSqlSafe(copy_script)).execute(pool).await.unwrap();
        // Foreign keys are checked at the end of each statement, so the table order is irrelevant.
        let restore_script =
            format!("WITH {} SELECT; WITH {} SELECT", deletions.join(", "), insertions.join(", "));
        Self { pool: pool.clone(), restore_script }
    }

    pub async fn restore_tables(&self) {
        sqlx::raw_sql(AssertSqlSafe(self.restore_script.as_str()))
            .execute(&self.pool)
            .await
            .unwrap();
    }
}
