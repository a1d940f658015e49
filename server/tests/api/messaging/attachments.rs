use opus_pure::{Application, MAX_PACKET_BYTES, OggOpusWriter, OpusEncoder, OpusHead};
use reqwest::{Method, RequestBuilder};
use wiremock::{MockServer, ResponseTemplate};

use crate::support::client::{ApiClient, ApiResponse, send_request};
use crate::support::graph::build_json_response;
use crate::support::images::encode_png;
use crate::support::messaging::*;
use crate::support::studio::Studio;
use crate::support::*;

/// Returns one second of a tone as Ogg Opus.
pub fn encode_voice_note() -> Vec<u8> {
    let mut encoder = OpusEncoder::new(48_000, 1, Application::Audio).unwrap();
    let mut writer =
        OggOpusWriter::new(Vec::new(), OpusHead::for_encoder(&encoder, 48_000)).unwrap();
    let samples: Vec<_> = (0..48_000).map(|index| (index as f32 / 20.0).sin() / 2.0).collect();
    let mut packet = vec![0; MAX_PACKET_BYTES];
    for frame in samples.chunks(960) {
        let length = encoder.encode(frame, frame.len(), &mut packet).unwrap();
        writer.write_packet(&packet[..length]).unwrap();
    }
    writer.finish().unwrap()
}

/// Serves `response` from the Graph host and returns its URL.
async fn host_media(studio: &Studio, response: ResponseTemplate) -> String {
    studio.server.graph.override_responses("/media$", response).await;
    format!("{}/media", studio.server.graph.server.uri())
}

pub async fn deliver_media(studio: &Studio, kind: &str, mime_type: &str, bytes: Vec<u8>) {
    let url = host_media(studio, ResponseTemplate::new(200).set_body_bytes(bytes)).await;
    studio
        .server
        .graph
        .override_responses(
            "/900$",
            build_json_response(json!({ "url": url, "mime_type": mime_type })),
        )
        .await;
    studio
        .receive_whatsapp_event(json!({ "id": "wamid.A", "type": kind, kind: { "id": "900" } }))
        .await;
}

/// Delivers WhatsApp media and returns the stored attachment.
async fn receive_media(kind: &str, mime_type: &str, bytes: Vec<u8>) -> (Studio, Value) {
    let studio = start_studio_without_ai().await;
    deliver_media(&studio, kind, mime_type, bytes).await;
    let attachment = studio.get_latest_message().await["attachments"][0].take();
    (studio, attachment)
}

fn request_file(client: &ApiClient, url: &Value) -> RequestBuilder {
    client.build_request(Method::GET, url.as_str().unwrap())
}

async fn upload_file(mime_type: &str, bytes: Vec<u8>) -> (Studio, ApiResponse) {
    let studio = start_conversation_on("whatsapp").await;
    let path = format!("{}/attachments", studio.get_conversation_path().await);
    let response = studio.owner.upload_file(&path, "Price list.pdf", mime_type, bytes).await;
    (studio, response)
}

/// Sends a PDF and returns the link that the platform received.
async fn send_document() -> (Studio, String) {
    let (studio, upload) = upload_file("application/pdf", b"%PDF".to_vec()).await;
    studio
        .queue_message(json!({ "fileId": upload.expect_success()["file"]["id"] }))
        .await
        .expect_success();
    studio.server.run_due_jobs().await;
    let link =
        studio.server.graph.list_sends().await[0]["document"]["link"].as_str().unwrap().to_owned();
    (studio, link)
}

#[tokio::test]
async fn plays_opus_voice_note_on_ios() {
    let (studio, attachment) =
        receive_media("audio", "audio/ogg; codecs=opus", encode_voice_note()).await;

    let response = request_file(&studio.owner, &attachment["file"]["previewUrl"])
        .header("Range", "bytes=8-11")
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), StatusCode::PARTIAL_CONTENT);
    assert_eq!(response.headers()["content-type"], "audio/wav");
    assert_eq!(response.text().await.unwrap(), "WAVE");
    assert!((980..=1000).contains(&attachment["file"]["durationMs"].as_i64().unwrap()));
}

#[tokio::test]
async fn serves_thumbnail_of_image() {
    let (studio, attachment) = receive_media("image", "image/png", encode_png(1440, 20)).await;

    let response =
        request_file(&studio.owner, &attachment["file"]["previewUrl"]).send().await.unwrap();

    assert_eq!(image::load_from_memory(&response.bytes().await.unwrap()).unwrap().width(), 720);
}

#[tokio::test]
async fn never_serves_html_as_active_content() {
    let (studio, attachment) = receive_media("document", "text/html", b"<p>".to_vec()).await;

    let response = request_file(&studio.owner, &attachment["url"]).send().await.unwrap();

    assert_eq!(response.headers()["content-type"], "application/octet-stream");
    assert_eq!(response.headers()["x-content-type-options"], "nosniff");
}

#[tokio::test]
async fn hides_attachment_from_other_department_and_workspace() {
    let (studio, attachment) = receive_media("document", "application/pdf", b"%PDF".to_vec()).await;
    let agent = studio.server.add_member(&studio.owner, "Aylin", "agent", "Sales").await;
    let other_owner = studio.server.create_owner("other@example.com").await;

    assert_eq!(
        send_request(request_file(&agent, &attachment["url"])).await.status,
        StatusCode::FORBIDDEN
    );
    assert_eq!(
        send_request(request_file(&other_owner, &attachment["url"])).await.status,
        StatusCode::NOT_FOUND
    );
}

#[tokio::test]
async fn deletes_file_of_unsent_message() {
    let (studio, attachment) = receive_media("document", "application/pdf", b"%PDF".to_vec()).await;

    studio
        .receive_whatsapp_event(
            json!({ "type": "revoke", "revoke": { "original_message_id": "wamid.A" } }),
        )
        .await;

    assert_eq!(
        send_request(request_file(&studio.owner, &attachment["url"])).await.status,
        StatusCode::NOT_FOUND
    );
}

#[tokio::test]
async fn abandons_download_above_size_cap() {
    let (_studio, attachment) =
        receive_media("video", "video/mp4", vec![0; 100 * 1024 * 1024 + 1]).await;

    assert_eq!(attachment["isDownloading"], false);
    assert_eq!(attachment["file"], Value::Null);
}

#[tokio::test]
async fn downloads_nothing_from_other_host() {
    let studio = start_studio_on("messenger").await;
    let other_host = MockServer::builder().start().await;
    let redirect_url =
        host_media(&studio, ResponseTemplate::new(302).insert_header("Location", other_host.uri()))
            .await;

    let attachments = [other_host.uri(), redirect_url]
        .map(|url| json!({ "type": "image", "payload": { "url": url } }));
    studio.receive_message_on("messenger", json!({ "attachments": attachments })).await;

    assert!(other_host.received_requests().await.unwrap().is_empty());
}

#[tokio::test]
async fn stores_profile_picture() {
    let studio = start_studio_on("messenger").await;
    let url =
        host_media(&studio, ResponseTemplate::new(200).set_body_bytes(encode_png(8, 8))).await;
    studio
        .server
        .graph
        .override_responses(CONTACT_ID, build_json_response(json!({ "profile_pic": url })))
        .await;

    studio.receive_message_on("messenger", json!({ "text": "Hi" })).await;

    let request =
        request_file(&studio.owner, &studio.get_conversation().await["customer"]["avatarUrl"]);
    assert_eq!(send_request(request).await.status, StatusCode::OK);
}

#[tokio::test]
async fn refuses_large_image_and_names_limit() {
    let (_studio, response) = upload_file("image/png", vec![0; 5 * 1024 * 1024 + 1]).await;

    assert_eq!(response.body["code"], "file_too_large");
    assert_eq!(response.body["details"]["limit"], "5");
}

#[tokio::test]
async fn refuses_unsupported_or_mislabelled_file() {
    for mime_type in ["image/svg+xml", "image/png"] {
        let (_studio, response) = upload_file(mime_type, b"<svg/>".to_vec()).await;

        assert_eq!(response.body["code"], "file_type_unsupported");
    }
}

#[tokio::test]
async fn serves_sent_file_to_platform_for_15_minutes() {
    let (studio, link) = send_document().await;
    assert_eq!(reqwest::get(&link).await.unwrap().text().await.unwrap(), "%PDF");

    studio.server.advance_time(SignedDuration::from_mins(15));

    assert_eq!(reqwest::get(&link).await.unwrap().status(), StatusCode::FORBIDDEN);
}
