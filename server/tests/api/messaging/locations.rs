use crate::support::client::get_id;
use crate::support::messaging::*;
use crate::support::studio::Studio;
use crate::support::*;

async fn save_location(studio: &Studio, map_link: &str) -> Value {
    let body = json!({ "name": "Studio Lumen", "address": "Lindenhof 12", "mapLink": map_link });
    studio.owner.post("/locations", body).await.expect_success()
}

/// Sends a location with `map_link` and returns the platform's request.
async fn send_location(platform: &str, map_link: &str) -> Value {
    let studio = start_conversation_on(platform).await;
    let location = save_location(&studio, map_link).await;
    studio.send_message(json!({ "locationId": location["id"] })).await.remove(0)
}

#[tokio::test]
async fn sends_whatsapp_location_with_coordinates() {
    let request = send_location("whatsapp", "48.2016, 16.3487").await;

    let expected = json!({
        "latitude": "48.2016", "longitude": "16.3487",
        "name": "Studio Lumen", "address": "Lindenhof 12",
    });
    assert_eq!(request["type"], "location");
    assert_eq!(request["location"], expected);
}

#[tokio::test]
async fn sends_address_without_coordinates_as_text() {
    let request = send_location("whatsapp", "").await;

    assert_eq!(
        request["text"]["body"],
        "Studio Lumen\nLindenhof 12\nhttps://www.google.com/maps/search/?api=1&query=Lindenhof+12"
    );
}

#[tokio::test]
async fn sends_location_as_text_with_map_link_on_other_platforms() {
    let map_link = "https://maps.apple.com/?ll=48.2016,16.3487";
    for platform in ["instagram", "messenger"] {
        let request = send_location(platform, map_link).await;

        assert_eq!(request["message"]["text"], format!("Studio Lumen\nLindenhof 12\n{map_link}"));
    }
}

#[tokio::test]
async fn sends_accompanying_text_after_location() {
    let studio = start_conversation_on("whatsapp").await;
    let location = save_location(&studio, "48.2, 16.3").await;

    let requests =
        studio.send_message(json!({ "locationId": location["id"], "text": "Ring twice" })).await;

    assert_eq!(requests[0]["type"], "location");
    assert_eq!(requests[1]["text"]["body"], "Ring twice");
}

#[tokio::test]
async fn refuses_location_outside_window() {
    let studio = start_conversation_on("whatsapp").await;
    let location = save_location(&studio, "48.2, 16.3").await;
    studio.server.advance_time(SignedDuration::from_hours(25));

    let response = studio.queue_message(json!({ "locationId": location["id"] })).await;

    assert_eq!(response.body["code"], "window_closed");
}

#[tokio::test]
async fn refuses_location_of_other_workspace() {
    let studio = start_conversation_on("whatsapp").await;
    let other_owner = studio.server.create_owner("other@example.com").await;
    let location = other_owner
        .post("/locations", json!({ "name": "Depot", "address": "Dock 4" }))
        .await
        .expect_success();

    let response = studio.queue_message(json!({ "locationId": location["id"] })).await;

    assert_eq!(response.status, StatusCode::NOT_FOUND);
}

#[tokio::test]
async fn replaces_saved_location() {
    let studio = start_studio().await;
    let path = format!("/locations/{}", get_id(&save_location(&studio, "").await));

    studio
        .owner
        .put(&path, json!({ "name": "Car park", "mapLink": "48.2, 16.3" }))
        .await
        .expect_success();

    let locations = studio.owner.list_items("/locations").await;
    assert_eq!(locations.len(), 1);
    assert_eq!(locations[0]["coordinates"], json!({ "latitude": 48.2, "longitude": 16.3 }));
}

#[tokio::test]
async fn rejects_map_link_that_is_neither_web_url_nor_coordinates() {
    let studio = start_studio().await;

    let response =
        studio.owner.post("/locations", json!({ "name": "Studio", "mapLink": "tel:112" })).await;

    assert_eq!(response.body["fields"]["mapLink"], "map_link");
}

#[tokio::test]
async fn requires_address_without_map_link() {
    let studio = start_studio().await;

    let response = studio.owner.post("/locations", json!({ "name": "Studio" })).await;

    assert_eq!(response.body["fields"]["address"], "required");
}

#[tokio::test]
async fn refuses_location_above_limit_of_50() {
    let studio = start_studio().await;
    for _ in 0..50 {
        save_location(&studio, "").await;
    }

    let response =
        studio.owner.post("/locations", json!({ "name": "Depot", "address": "Dock 4" })).await;

    assert_eq!(response.body["code"], "location_limit_reached");
}
