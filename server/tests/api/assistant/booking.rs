use super::*;

const REQUEST: &str = "Can I get a haircut tomorrow at 10am?";

#[tokio::test]
async fn books_nothing_before_confirmation() {
    let studio = start_studio().await;

    send_texts(&studio, &[REQUEST]).await;

    assert!(get_last_reply(&studio).await.ends_with("Shall I book it?"));
    assert!(list_appointments(&studio).await.is_empty());
}

#[tokio::test]
async fn books_once_when_button_is_tapped_twice() {
    let studio = start_studio().await;
    send_texts(&studio, &["Is anything free for a haircut on Thursday?"]).await;
    let button = get_button(&studio, 1).await;

    tap_button(&studio, &button).await;
    tap_button(&studio, &button).await;

    assert_eq!(list_appointments(&studio).await.len(), 1);
}

#[tokio::test]
async fn ignores_button_of_replaced_offer() {
    let studio = start_studio().await;
    send_texts(&studio, &[REQUEST]).await;
    let button = get_button(&studio, 0).await;
    send_texts(&studio, &["no, Friday at 3pm"]).await;

    tap_button(&studio, &button).await;

    assert!(list_appointments(&studio).await.is_empty());
}

#[tokio::test]
async fn offers_other_times_to_second_of_two_concurrent_customers() {
    let studio = start_studio().await;

    for text in [REQUEST, "yes"] {
        studio.post_customer_text("436605550001", text).await;
        studio.post_customer_text("436605550002", text).await;
        tokio::join!(studio.server.run_due_jobs(), studio.server.run_due_jobs());
    }

    let replies = studio.server.graph.list_sent_texts().await;
    assert_eq!(list_appointments(&studio).await.len(), 1);
    assert!(
        replies.iter().any(|reply| reply.starts_with("That time isn't available")),
        "{replies:?}"
    );
}

#[tokio::test]
async fn does_not_book_expired_offer() {
    let studio = start_studio().await;
    send_texts(&studio, &["Can I get a haircut on Friday at 10am?"]).await;
    studio.server.advance_time(SignedDuration::from_hours(49));

    send_texts(&studio, &["yes"]).await;

    assert!(list_appointments(&studio).await.is_empty());
}

#[tokio::test]
async fn books_with_named_member() {
    let studio = start_studio().await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "General").await;

    send_texts(&studio, &["A haircut with Aylin tomorrow at 10am please", "yes"]).await;

    assert_eq!(list_appointments(&studio).await[0]["ownerId"], agent.user_id);
}

#[tokio::test]
async fn moves_appointment_after_confirmation() {
    let studio = start_studio().await;

    send_texts(&studio, &[REQUEST, "yes", "Can we move it to Friday at 3pm?", "yes"]).await;

    let appointments = list_appointments(&studio).await;
    assert_eq!(appointments.len(), 1);
    assert_eq!(appointments[0]["start"], "2030-03-08T15:00:00Z");
}

#[tokio::test]
async fn cancels_appointment_after_confirmation() {
    let studio = start_studio().await;

    send_texts(&studio, &[REQUEST, "yes", "Please cancel my appointment", "yes"]).await;

    assert_eq!(studio.server.count_rows("appointments WHERE status = 'cancelled'").await, 1);
}

#[tokio::test]
async fn hands_off_request_when_booking_is_off() {
    let studio = start_studio().await;
    update_settings(&studio, json!({ "bookingEnabled": false })).await;

    send_texts(&studio, &[REQUEST, "yes"]).await;

    assert!(list_appointments(&studio).await.is_empty());
    assert_eq!(studio.get_conversation().await["handoffReason"], "booking_request");
}

#[tokio::test]
async fn previews_booking_without_storing_it() {
    let studio = start_studio().await;
    let request = json!({ "messages": [REQUEST, "yes"], "sentAt": "2019-03-04T08:00:00Z" });

    let preview = studio.owner.post("/assistant/preview", request).await.expect_success();

    let expected_action = json!({ "type": "book_appointment", "start": "2019-03-05T10:00:00Z" });
    assert_eq!(preview["turns"][0]["requestedDate"], "2019-03-05");
    assert_eq!(preview["turns"][0]["requestedTime"], "10:00");
    assert_eq!(preview["turns"][1]["actions"], json!([expected_action]));
    assert_eq!(studio.server.count_rows("customers").await, 0);
}

#[tokio::test]
async fn explains_handoff_of_group_request() {
    let studio = start_studio().await;

    send_texts(&studio, &["Haircut for two people tomorrow at 10am"]).await;

    assert!(get_last_reply(&studio).await.contains("I can't book several appointments"));
}

#[tokio::test]
async fn confirms_appointment_whose_time_is_repeated() {
    let studio = start_studio().await;

    send_texts(&studio, &[REQUEST, "yes", "just confirming tomorrow at 10"]).await;

    assert!(get_last_reply(&studio).await.starts_with("Your appointment (Haircut) is on"));
}

#[tokio::test]
async fn states_that_offer_moves_existing_appointment() {
    let studio = start_studio().await;

    send_texts(&studio, &[REQUEST, "yes", "can we do thursday at 11"]).await;

    assert!(get_last_reply(&studio).await.starts_with("I can move your current appointment."));
}

#[tokio::test]
async fn states_that_offer_adds_second_appointment() {
    let studio = start_studio().await;

    send_texts(&studio, &[REQUEST, "yes", "can I book thursday at 11"]).await;

    assert!(get_last_reply(&studio).await.starts_with("This would be in addition"));
}
