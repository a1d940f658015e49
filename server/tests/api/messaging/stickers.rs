use image::ImageFormat;

use crate::support::client::{ApiClient, get_id};
use crate::support::images::encode_png;
use crate::support::messaging::*;
use crate::support::studio::Studio;
use crate::support::*;

async fn create_sticker(client: &ApiClient) -> Value {
    client
        .upload_file("/stickers", "logo.png", "image/png", encode_png(512, 512))
        .await
        .expect_success()
}

async fn delete_sticker(studio: &Studio, sticker: &Value) {
    studio.owner.delete(&format!("/stickers/{}", get_id(sticker))).await.expect_success();
    studio.server.run_due_jobs().await;
}

async fn download_image_format(url: &Value) -> ImageFormat {
    let response = reqwest::get(url.as_str().unwrap()).await.unwrap();
    image::guess_format(&response.bytes().await.unwrap()).unwrap()
}

#[tokio::test]
async fn sends_webp_sticker_on_whatsapp() {
    let studio = start_conversation_on("whatsapp").await;
    let sticker = create_sticker(&studio.owner).await;

    let requests = studio.send_message(json!({ "stickerId": sticker["id"] })).await;

    assert_eq!(download_image_format(&requests[0]["sticker"]["link"]).await, ImageFormat::WebP);
}

#[tokio::test]
async fn sends_sticker_as_png_image_on_instagram() {
    let studio = start_conversation_on("instagram").await;
    let sticker = create_sticker(&studio.owner).await;

    let requests = studio.send_message(json!({ "stickerId": sticker["id"] })).await;

    let attachment = &requests[0]["message"]["attachment"];
    assert_eq!(attachment["type"], "image");
    assert_eq!(download_image_format(&attachment["payload"]["url"]).await, ImageFormat::Png);
}

#[tokio::test]
async fn keeps_sent_copy_of_deleted_sticker() {
    let studio = start_conversation_on("whatsapp").await;
    let sticker = create_sticker(&studio.owner).await;
    let message =
        studio.queue_message(json!({ "stickerId": sticker["id"] })).await.expect_success();

    delete_sticker(&studio, &sticker).await;

    let response = studio.owner.get(message["attachments"][0]["url"].as_str().unwrap()).await;
    assert_eq!(response.status, StatusCode::OK);
}

#[tokio::test]
async fn acknowledges_repeated_send_of_deleted_sticker() {
    let studio = start_conversation_on("whatsapp").await;
    let sticker = create_sticker(&studio.owner).await;
    let fields = json!({ "clientId": "c1", "stickerId": sticker["id"] });
    let message = studio.queue_message(fields.clone()).await.expect_success();
    delete_sticker(&studio, &sticker).await;

    assert_eq!(studio.queue_message(fields).await.body["id"], message["id"]);
}

#[tokio::test]
async fn refuses_sticker_of_other_workspace() {
    let studio = start_conversation_on("whatsapp").await;
    let sticker = create_sticker(&studio.server.create_owner("other@example.com").await).await;

    let response = studio.queue_message(json!({ "stickerId": sticker["id"] })).await;

    assert_eq!(response.status, StatusCode::NOT_FOUND);
}

#[tokio::test]
async fn rejects_file_that_is_not_an_image() {
    let studio = start_studio().await;

    let response =
        studio.owner.upload_file("/stickers", "logo.png", "image/png", b"%PDF".to_vec()).await;

    assert_eq!(response.body["fields"]["file"], "image");
}
