use super::*;

#[tokio::test]
async fn bounds_range_at_local_midnight_across_offset_change() {
    let studio = start_studio().await;
    set_time_zone(&studio, "Europe/Vienna").await;
    for (time, value) in [
        ("2030-03-27T23:59:59+01:00", "1"),
        ("2030-03-28T00:00:00+01:00", "2"),
        ("2030-03-29T23:59:59+01:00", "4"),
        ("2030-03-30T00:00:00+01:00", "8"),
        ("2030-03-31T23:59:59+02:00", "16"),
        ("2030-04-01T00:00:00+02:00", "32"),
    ] {
        set_current_time(&studio, time);
        win_deal(&studio.owner, value).await;
    }

    let report = get_report(&studio.owner, "from=2030-03-30&to=2030-03-31").await;

    assert_eq!(report["revenue"], format!("{}.00", 8 + 16));
    assert_eq!(get_column(&report["revenueSeries"], "revenue"), json!(["8.00", "16.00"]));
    assert_eq!(report["previous"]["revenue"], format!("{}.00", 2 + 4));
}

#[tokio::test]
async fn widens_revenue_buckets_with_range() {
    let studio = start_studio().await;
    for (to, expected_count) in [("2030-01-31", 31), ("2030-03-31", 13), ("2031-12-31", 24)] {
        let report = get_report(&studio.owner, &format!("from=2030-01-01&to={to}")).await;

        assert_eq!(report["revenueSeries"].as_array().unwrap().len(), expected_count);
        assert_eq!(report["revenueSeries"][expected_count - 1]["to"], to);
    }
}

#[tokio::test]
async fn returns_null_rates_for_empty_range() {
    let studio = start_studio().await;

    let report = get_report(&studio.owner, MARCH).await;

    for field in ["conversionRate", "noShowRate", "medianFirstResponseSeconds"] {
        assert_eq!(report.get(field), Some(&Value::Null), "{field}");
    }
}

#[tokio::test]
async fn rejects_invalid_range_with_cause() {
    let studio = start_studio().await;
    for (to, expected_rule) in [("2029-12-31", "reversed_range"), ("2032-01-01", "overlong_range")]
    {
        let response = studio.owner.get(&format!("/reports?from=2030-01-01&to={to}")).await;

        assert_eq!(response.status, StatusCode::UNPROCESSABLE_ENTITY);
        assert_eq!(response.body["fields"]["to"], expected_rule);
    }
}
