mod booking;
mod free_slots;
mod notices;
mod reminders;

use crate::support::client::{ApiResponse, get_id};
use crate::support::server::parse_timestamp;
use crate::support::studio::Studio;
use crate::support::*;

/// A studio with the AI off, whose customer Sofia Marin wrote on Monday 2030-03-04 at 08:00 UTC.
pub async fn start_with_customer() -> Studio {
    let studio = start_studio().await;
    studio.disable_ai().await;
    studio.receive_text("How much is a haircut?").await;
    studio
}

/// Books a haircut with the owner for the first customer; `fields` replace the defaults.
pub async fn post_appointment(studio: &Studio, fields: Value) -> ApiResponse {
    let mut body = json!({
        "customerId": studio.owner.list_items("/customers").await[0]["id"],
        "catalogItemId": studio.owner.list_items("/catalog-items").await[0]["id"],
    });
    body.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    studio.owner.post("/appointments", body).await
}

/// Returns the path of the new appointment.
pub async fn book_haircut(studio: &Studio, start: &str) -> String {
    format!(
        "/appointments/{}",
        get_id(&post_appointment(studio, json!({ "start": start })).await.expect_success())
    )
}

pub fn set_current_time(studio: &Studio, time: &str) {
    studio.server.advance_time(
        parse_timestamp(time).to_jiff().duration_since(studio.server.state.clock.now().to_jiff()),
    );
}

/// Runs the jobs due at `time`, and one second later those that wait for their deliveries.
pub async fn run_jobs_at(studio: &Studio, time: &str) {
    set_current_time(studio, time);
    studio.server.run_due_jobs().await;
    studio.server.advance_time(SignedDuration::from_secs(1));
    studio.server.run_due_jobs().await;
}
