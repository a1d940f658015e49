use super::*;
use crate::agenda::{book_haircut, start_with_customer};

#[tokio::test]
async fn computes_revenue_and_conversion_from_closed_deals() {
    let studio = start_studio().await;
    for value in ["30.10", "140.20", "50"] {
        win_deal(&studio.owner, value).await;
    }
    lose_deal(&studio.owner, "No reply").await;
    create_deal(&studio.owner, json!({ "value": "999" })).await;

    let report = get_report(&studio.owner, MARCH).await;

    assert_eq!(report["revenue"], format!("{:.2}", 30.10 + 140.20 + 50.0));
    assert_eq!(report["conversionRate"], 3.0 / (3.0 + 1.0));
    assert_eq!(list_records(&studio.owner, "closedDeals").await.len(), 3 + 1);
}

#[tokio::test]
async fn excludes_reopened_deal() {
    let studio = start_studio().await;
    let path = format!("/deals/{}", get_id(&win_deal(&studio.owner, "30").await));

    studio.owner.patch(&path, json!({ "status": "open" })).await.expect_success();

    assert_eq!(get_report(&studio.owner, MARCH).await["wonCount"], 0);
}

#[tokio::test]
async fn counts_lost_deals_by_reason() {
    let studio = start_studio().await;
    for reason in ["No reply", "Price too high", "Price too high"] {
        lose_deal(&studio.owner, reason).await;
    }

    assert_eq!(
        get_report(&studio.owner, MARCH).await["lostReasons"],
        json!([
            { "reason": "Price too high", "dealCount": 2 },
            { "reason": "No reply", "dealCount": 1 },
        ])
    );
    assert_eq!(list_records(&studio.owner, "lostDeals&lostReason=No%20reply").await.len(), 1);
}

#[tokio::test]
async fn weights_open_deals_by_stage_probability() {
    let studio = start_studio().await;
    let stage_id = find_id(&studio.owner, "/stages", "Booked").await;
    for (value, status) in [("100", "open"), ("50", "open"), ("999", "won")] {
        create_deal(
            &studio.owner,
            json!({ "stageId": stage_id, "value": value, "status": status }),
        )
        .await;
    }

    let report = get_report(&studio.owner, MARCH).await;

    assert_eq!(get_column(&report["pipeline"], "dealCount"), json!([0, 0, 0, 2]));
    assert_eq!(report["pipeline"][3]["weightedValue"], format!("{:.2}", (100.0 + 50.0) * 0.9));
    assert_eq!(
        list_records(&studio.owner, &format!("openDeals&stageId={stage_id}")).await.len(),
        2
    );
}

/// Wins a deal of 30 for the AI and one of 80 for the owner, and returns the first.
async fn start_with_won_deals() -> (Studio, Value) {
    let studio = start_studio().await;
    studio.receive_text("How much is a haircut?").await;
    let ai_deal = studio.owner.list_items("/deals").await.remove(0);
    studio
        .owner
        .patch(&format!("/deals/{}", get_id(&ai_deal)), json!({ "status": "won" }))
        .await
        .expect_success();
    win_deal(&studio.owner, "80").await;
    (studio, ai_deal)
}

#[tokio::test]
async fn separates_ai_revenue_from_team_revenue() {
    let (studio, _) = start_with_won_deals().await;

    let report = get_report(&studio.owner, MARCH).await;

    assert_eq!(report["aiRevenue"], "30.00");
    assert_eq!(report["assistant"]["revenue"], "30.00");
    assert_eq!(report["revenueSeries"][3]["aiRevenue"], "30.00");
    assert_eq!(report["members"][0]["revenue"], "80.00");
    assert_eq!(report["departments"][0]["revenue"], "80.00");
}

#[tokio::test]
async fn lists_only_ai_deals_as_records_of_ai_revenue() {
    let (studio, ai_deal) = start_with_won_deals().await;

    let records = list_records(&studio.owner, "wonDeals&isAi=true").await;

    assert_eq!(get_column(&records.into(), "dealId"), json!([ai_deal["id"]]));
}

#[tokio::test]
async fn pages_records_with_equal_times() {
    let studio = start_studio().await;
    for value in ["1", "2", "3"] {
        win_deal(&studio.owner, value).await;
    }
    let path = format!("/reports/records?{MARCH}&figure=wonDeals&limit=2");

    let first_page = studio.owner.get(&path).await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = studio.owner.get(&format!("{path}&cursor={cursor}")).await.expect_success();

    assert_eq!(get_column(&first_page["items"], "dealValue"), json!(["3.00", "2.00"]));
    assert_eq!(get_column(&second_page["items"], "dealValue"), json!(["1.00"]));
}

#[tokio::test]
async fn computes_no_show_rate_from_marked_appointments() {
    let studio = start_with_customer().await;
    for (index, status) in ["done", "done", "done", "noshow", "cancelled"].iter().enumerate() {
        let path = book_haircut(&studio, &format!("2030-03-05T1{index}:00:00Z")).await;
        set_current_time(&studio, &format!("2030-03-05T1{index}:40:00Z"));
        studio.owner.patch(&path, json!({ "status": status })).await.expect_success();
    }
    book_haircut(&studio, "2030-03-06T10:00:00Z").await;

    assert_eq!(get_report(&studio.owner, MARCH).await["noShowRate"], 1.0 / (3.0 + 1.0));
    assert_eq!(list_records(&studio.owner, "noShows").await.len(), 1);
}

#[tokio::test]
async fn counts_uncancelled_ai_bookings_on_booking_date() {
    let studio = start_with_customer().await;
    book_haircut(&studio, "2030-04-02T10:00:00Z").await;
    let cancelled_path = book_haircut(&studio, "2030-04-02T11:00:00Z").await;
    sqlx::query("UPDATE appointments SET booked_by_id = NULL")
        .execute(&studio.server.state.pool)
        .await
        .unwrap();
    book_haircut(&studio, "2030-04-02T12:00:00Z").await;
    studio.owner.patch(&cancelled_path, json!({ "status": "cancelled" })).await.expect_success();

    assert_eq!(get_report(&studio.owner, MARCH).await["aiBookingCount"], 2 - 1);
    assert_eq!(list_records(&studio.owner, "aiBookings").await.len(), 2 - 1);
}

#[tokio::test]
async fn exports_figures_as_csv_with_escaped_formulas() {
    let studio = start_studio().await;
    studio.server.add_member(&studio.owner, "=Aylin", "agent", "General").await;
    win_deal(&studio.owner, "30.50").await;

    let response = studio.owner.get(&format!("/exports/report.csv?{MARCH}")).await.expect_success();

    let lines: Vec<_> = response.as_str().unwrap().lines().collect();
    for expected_line in [
        r#""Totals","This period","Revenue",30.50"#,
        r#""Totals","Previous period","Conversion rate","""#,
        r#""People","'=Aylin","Deals won",0"#,
    ] {
        assert!(lines.contains(&expected_line), "{expected_line} is not in {lines:?}");
    }
}

#[tokio::test]
async fn exports_labels_in_requested_language() {
    let studio = start_studio().await;
    studio.receive_text("How much is a tattoo?").await;

    for (language, expected_line) in [
        ("en", r#""Handovers","Not in the catalog","Handovers",1"#),
        ("es", r#""Horas de más actividad","Lunes 08:00","Mensajes",1"#),
        ("pt", r#""Totais","Este período","Conversas",1"#),
        ("tr", r#""Bölüm","Öğe","Gösterge","Değer""#),
    ] {
        let path = format!("/exports/report.csv?{MARCH}&language={language}");
        let csv = studio.owner.get(&path).await.expect_success();

        assert!(csv.as_str().unwrap().contains(expected_line), "{expected_line} is not in {csv}");
    }
}
