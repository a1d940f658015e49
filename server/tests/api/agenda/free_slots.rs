use rand::prelude::*;

use super::*;

async fn list_slots(studio: &Studio, query: &str) -> Vec<Value> {
    let free_slots = studio.owner.get(&format!("/free-slots?{query}")).await.expect_success();
    free_slots["days"]
        .as_array()
        .unwrap()
        .iter()
        .flat_map(|day| day["slots"].as_array().unwrap().clone())
        .collect()
}

/// Two shifts on each weekday; the first spans the hours at which clocks change.
fn generate_intervals(rng: &mut StdRng) -> Vec<Value> {
    let mut generate_time = |hours: std::ops::Range<u8>| {
        format!("{:02}:{:02}", rng.random_range(hours), 15 * rng.random_range(0..4))
    };
    (1..=7)
        .flat_map(|weekday| {
            [
                json!({ "weekday": weekday, "start": "00:00", "end": generate_time(2..8) }),
                json!({ "weekday": weekday, "start": generate_time(19..23), "end": "24:00" }),
            ]
        })
        .collect()
}

#[tokio::test]
async fn offers_only_bookable_slots_across_clock_changes() {
    let studio = start_with_customer().await;
    let haircut = studio.owner.list_items("/catalog-items").await.remove(0);
    let mut rng = StdRng::seed_from_u64(7);
    let days_before_dst_transition = [
        ("America/New_York", "2030-03-09"),
        ("Europe/Vienna", "2030-03-30"),
        ("Australia/Lord_Howe", "2030-04-06"),
        ("Asia/Kathmandu", "2030-06-01"),
        ("America/Santiago", "2030-09-07"),
        ("Australia/Lord_Howe", "2030-10-05"),
        ("Europe/Vienna", "2030-10-26"),
        ("America/St_Johns", "2030-11-02"),
    ];

    for (zone_name, date) in days_before_dst_transition {
        sqlx::query("UPDATE workspaces SET time_zone = $1")
            .bind(zone_name)
            .execute(&studio.server.state.pool)
            .await
            .unwrap();
        studio
            .owner
            .put("/working-hours", json!({ "intervals": generate_intervals(&mut rng) }))
            .await
            .expect_success();
        let buffer_min = rng.random_range(0..30);
        let rule =
            json!({ "catalogItemId": haircut["id"], "performerIds": [], "bufferMin": buffer_min });
        studio.owner.put("/booking-rules", rule).await.expect_success();

        loop {
            let duration_min = rng.random_range(30..150);
            let query = format!(
                "from={date}&dayCount=2&durationMin={duration_min}&catalogItemId={}",
                get_id(&haircut)
            );
            let Some(mut slot) = list_slots(&studio, &query).await.choose(&mut rng).cloned() else {
                break;
            };
            slot["durationMin"] = json!(duration_min);
            slot["checkAvailability"] = json!(true);

            let response = post_appointment(&studio, slot.clone()).await;

            assert_eq!(response.status, StatusCode::CREATED, "{zone_name} {slot}");
        }
    }
    assert!(studio.server.count_rows("appointments").await > 30);
}

#[tokio::test]
async fn replaces_workspace_hours_with_member_hours() {
    let studio = start_with_customer().await;
    let intervals = json!([{ "weekday": 2, "start": "14:00", "end": "14:30" }]);
    let hours = json!({ "userId": studio.owner.user_id, "intervals": intervals });

    studio.owner.put("/working-hours", hours).await.expect_success();

    let expected_slot = json!({ "start": "2030-03-05T14:00:00Z", "ownerId": studio.owner.user_id });
    assert_eq!(list_slots(&studio, "from=2030-03-04&dayCount=7").await, [expected_slot]);
}

#[tokio::test]
async fn rejects_overlapping_shifts() {
    let studio = start_with_customer().await;
    let intervals = json!([
        { "weekday": 1, "start": "09:00", "end": "13:00" },
        { "weekday": 1, "start": "12:00", "end": "18:00" },
    ]);

    let response = studio.owner.put("/working-hours", json!({ "intervals": intervals })).await;

    assert_eq!(response.body["fields"], json!({ "intervals": "overlapping_hours" }));
}

#[tokio::test]
async fn offers_no_slot_during_time_off() {
    let studio = start_with_customer().await;

    let period = json!({ "start": "2030-03-05T00:00", "end": "2030-03-06T00:00" });
    studio.owner.post("/time-off", period).await.expect_success();

    assert!(list_slots(&studio, "from=2030-03-05&dayCount=1").await.is_empty());
}

#[tokio::test]
async fn lists_appointments_that_new_time_off_affects() {
    let studio = start_with_customer().await;
    book_haircut(&studio, "2030-03-05T10:00:00Z").await;
    book_haircut(&studio, "2030-03-06T10:00:00Z").await;

    let period = json!({ "start": "2030-03-05T00:00", "end": "2030-03-06T00:00" });
    let time_off = studio.owner.post("/time-off", period).await.expect_success();

    let starts: Vec<_> = time_off["affectedAppointments"]
        .as_array()
        .unwrap()
        .iter()
        .map(|appointment| &appointment["start"])
        .collect();
    assert_eq!(starts, ["2030-03-05T10:00:00Z"]);
}
