use super::*;

async fn upload_csv(fixture: &SalesFixture, csv: &str) -> String {
    build_record_path(
        "/imports",
        &fixture.upload_file("/imports/files", csv).await.expect_success(),
    )
}

async fn preview_csv(fixture: &SalesFixture, csv: &str, options: Value) -> Value {
    fixture.owner.post(&format!("{}/preview", upload_csv(fixture, csv).await), options).await.body
}

/// Runs an import to its end and returns its state.
async fn import_csv(fixture: &SalesFixture, kind: &str, csv: &str) -> Value {
    let path = upload_csv(fixture, csv).await;
    fixture.owner.post(&format!("{path}/start"), json!({ "kind": kind })).await.expect_success();
    fixture.studio.server.run_due_jobs().await;
    fixture.owner.get(&path).await.expect_success()
}

async fn export_csv(fixture: &SalesFixture, kind: &str) -> String {
    fixture
        .owner
        .get(&format!("/exports/{kind}.csv"))
        .await
        .expect_success()
        .as_str()
        .unwrap()
        .to_owned()
}

fn build_name_list(row_count: usize) -> String {
    let rows: Vec<_> = (0..row_count).map(|index| format!("Guest {index}")).collect();
    format!("Name\n{}", rows.join("\n"))
}

#[tokio::test]
async fn reads_price_list_as_people_save_it() {
    let fixture = start_sales_fixture().await;
    let expected_samples = json!([
        { "name": "Facial", "price": "35", "isFromPrice": false, "durationMin": 45, "details": [] },
    ]);
    let files = [
        "Name,Price,Duration\nFacial,35,45",
        "Name;Price;Duration\r\nFacial;35,00;45 min\r\n",
        "Name\tPrice\tDuration\nFacial\t€ 35\t0:45",
        "\u{FEFF}\"NAME\",PRICE (EUR),duration\nFacial,\"35,00\",45",
        "Name,Price,Duration\n\n,,\n Facial , 35 , 45 \n\n",
        "Price list, spring 2030;;\n\nDauer;Leistung;Preis\n45;Facial;35,-",
        "Facial\t35,00\t45 min",
    ];

    for csv in files {
        let preview = preview_csv(&fixture, csv, json!({ "kind": "catalog" })).await;
        assert_eq!(
            (&preview["samples"], &preview["errors"]),
            (&expected_samples, &json!([])),
            "{csv}"
        );
    }
}

#[tokio::test]
async fn names_line_and_value_of_ambiguous_amount() {
    let fixture = start_sales_fixture().await;

    let preview =
        preview_csv(&fixture, "Name;Price\r\n\r\nBridal;1.250", json!({ "kind": "catalog" })).await;

    let expected_error =
        json!({ "lineNumber": 3, "field": "price", "rule": "ambiguous_amount", "value": "1.250" });
    assert_eq!(preview["errors"], json!([expected_error]));
}

#[tokio::test]
async fn resolves_ambiguous_amount_with_option() {
    let fixture = start_sales_fixture().await;
    let options = json!({ "kind": "catalog", "decimalSeparator": "comma" });

    let preview = preview_csv(&fixture, "Name;Price\nBridal;1.250", options).await;

    assert_eq!(preview["samples"][0]["price"], "1250");
}

#[tokio::test]
async fn reports_row_split_by_unquoted_comma() {
    let fixture = start_sales_fixture().await;

    let preview =
        preview_csv(&fixture, "Name,Price\nFacial,35,50", json!({ "kind": "catalog" })).await;

    assert_eq!(preview["errors"][0]["rule"], "too_many_cells");
}

#[tokio::test]
async fn reports_line_of_unclosed_quote() {
    let fixture = start_sales_fixture().await;

    let error =
        preview_csv(&fixture, "Name\n\"Ana\nBen\nCem", json!({ "kind": "customers" })).await;

    assert_eq!(error["code"], "import_unclosed_quote");
    assert_eq!(error["details"]["line"], "2");
}

#[tokio::test]
async fn applies_chosen_column_mapping() {
    let fixture = start_sales_fixture().await;
    let mappings = json!([{ "columnIndex": 1, "field": "name" }]);
    let options = json!({ "kind": "customers", "hasHeader": true, "mappings": mappings });

    let preview = preview_csv(&fixture, "Town,Who\nGraz,Ana", options).await;

    assert_eq!(preview["samples"][0]["name"], "Ana");
}

#[tokio::test]
async fn matches_stored_customer_by_national_number() {
    let fixture = start_sales_fixture().await;
    fixture.execute_sql("UPDATE workspaces SET country = 'AT'").await;

    import_csv(&fixture, "customers", "Name,Mobile,Tags\nS. Marin,0660 555 01 42,VIP").await;

    let customers = fixture.owner.list_items("/customers").await;
    assert_eq!(customers.len(), 1);
    assert_eq!(customers[0]["tags"], json!(["VIP"]));
}

#[tokio::test]
async fn separates_people_who_share_email_address() {
    let fixture = start_sales_fixture().await;
    let csv =
        "Name,Phone,Email\nAna,+436641000001,ott@example.com\nBen,+436641000002,ott@example.com";

    assert_eq!(import_csv(&fixture, "customers", csv).await["createdCount"], 2);
}

#[tokio::test]
async fn creates_no_duplicates_when_imported_twice() {
    let fixture = start_sales_fixture().await;
    let csv = "Name,Phone,Email,Note\nAna,+436641000001,,Tea\nBen,,ben@example.com,\nCem,,,";

    import_csv(&fixture, "customers", csv).await;
    import_csv(&fixture, "customers", csv).await;

    assert_eq!(fixture.studio.server.count_rows("customers").await, 4);
    assert_eq!(fixture.studio.server.count_rows("notes").await, 1);
}

#[tokio::test]
async fn updates_price_of_catalog_item_with_same_name() {
    let fixture = start_sales_fixture().await;

    import_csv(&fixture, "catalog", "Name,Price\nHAIRCUT,32").await;

    let items = fixture.owner.list_items("/catalog-items").await;
    assert_eq!(items.len(), 1);
    assert_eq!((&items[0]["price"], &items[0]["durationMin"]), (&json!("32.00"), &json!(30)));
}

#[tokio::test]
async fn imports_fifty_thousand_rows() {
    let fixture = start_sales_fixture().await;

    let state = import_csv(&fixture, "customers", &build_name_list(50_000)).await;

    assert_eq!(state["progressPct"], 100);
    assert_eq!(fixture.studio.server.count_rows("customers").await, 50_001);
}

#[tokio::test]
async fn stores_nothing_when_later_batch_fails() {
    let fixture = start_sales_fixture().await;
    fixture
        .execute_sql(
            "CREATE SEQUENCE inserted_rows;
             ALTER TABLE customers ADD CHECK (nextval('inserted_rows') < 1500)",
        )
        .await;

    let state = import_csv(&fixture, "customers", &build_name_list(2000)).await;

    assert_eq!((&state["status"], &state["progressPct"]), (&json!("failed"), &json!(85)));
    assert_eq!(fixture.studio.server.count_rows("customers").await, 1);
}

#[tokio::test]
async fn rejects_file_above_row_limit() {
    let fixture = start_sales_fixture().await;

    let error =
        preview_csv(&fixture, &build_name_list(50_001), json!({ "kind": "customers" })).await;

    assert_eq!(error["details"]["rowLimit"], "50000");
}

#[tokio::test]
async fn rejects_file_that_is_not_utf8() {
    let fixture = start_sales_fixture().await;

    let response = fixture.upload_file("/imports/files", b"Name\nJos\xE9").await;

    assert_eq!(response.body["code"], "import_not_utf8");
}

#[tokio::test]
async fn exports_formula_as_text() {
    let fixture = start_sales_fixture().await;
    fixture.owner.post("/customers", json!({ "name": "=SUM(A1)" })).await.expect_success();

    assert!(export_csv(&fixture, "customers").await.contains("\n\"'=SUM(A1)\","));
}

#[tokio::test]
async fn matches_every_row_of_own_export() {
    let fixture = start_sales_fixture().await;

    for kind in ["customers", "catalog"] {
        let state = import_csv(&fixture, kind, &export_csv(&fixture, kind).await).await;
        assert_eq!(
            [&state["createdCount"], &state["matchedCount"], &state["errorCount"]],
            [0, 1, 0],
            "{kind}"
        );
    }
}
