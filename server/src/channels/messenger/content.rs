//! Reads the content of a Messenger or Instagram message.

use serde_json::Value;
use url::Url;

use crate::attachments::model::{Attachment, AttachmentKind, Coordinates};
use crate::channels::inbound::{InboundAttachment, InboundContent};
use crate::channels::media::MediaSource;
use crate::channels::payload::{get_id, get_items, get_text, get_web_url};
use crate::messages::model::{ContextKind, MessageContext};

pub fn parse_message_content(message: &Value) -> InboundContent {
    InboundContent {
        text: get_text(&message["text"]).unwrap_or_default(),
        attachments: get_items(&message["attachments"])
            .iter()
            .filter_map(parse_attachment)
            .collect(),
        button_payload: get_text(&message["quick_reply"]["payload"]),
        context: parse_story(message).or_else(|| parse_referral(&message["referral"])),
        quoted_external_id: get_id(&message["reply_to"]["mid"]),
    }
}

pub fn parse_postback_content(postback: &Value) -> InboundContent {
    let button_payload = get_text(&postback["payload"]);
    InboundContent {
        text: get_text(&postback["title"]).or(button_payload.clone()).unwrap_or_default(),
        button_payload,
        context: parse_referral(&postback["referral"]),
        ..InboundContent::default()
    }
}

fn parse_attachment(attachment: &Value) -> Option<InboundAttachment> {
    let payload = &attachment["payload"];
    let kind = match attachment["type"].as_str()? {
        "sticker" => AttachmentKind::Sticker,
        "image" if payload.get("sticker_id").is_some() => AttachmentKind::Sticker,
        "image" => AttachmentKind::Image,
        "video" => AttachmentKind::Video,
        "audio" => AttachmentKind::Audio,
        "file" => AttachmentKind::Document,
        "location" => {
            let coordinates = Coordinates {
                latitude: payload["coordinates"]["lat"].as_f64()?,
                longitude: payload["coordinates"]["long"].as_f64()?,
            };
            let name = get_text(&attachment["title"]);
            return Some(Attachment::from_location(coordinates, name, None).into());
        }
        "template" => {
            return parse_link(&payload["product"]["elements"][0])
                .or_else(|| parse_link(&payload["elements"][0]));
        }
        "reel" | "ig_reel" | "post" | "ig_post" | "share" | "fallback" => {
            return parse_link(payload).or_else(|| parse_link(attachment));
        }
        _ => return None,
    };
    let url = get_text(&payload["url"])?;
    let file_name = get_file_name(&url).filter(|_| kind == AttachmentKind::Document);
    Some(InboundAttachment::from_media(kind, MediaSource::Url(url), file_name))
}

fn get_file_name(url: &str) -> Option<String> {
    Some(Url::parse(url).ok()?.path_segments()?.next_back()?.to_owned())
}

fn parse_link(link: &Value) -> Option<InboundAttachment> {
    let (title, url) = (get_text(&link["title"]), get_web_url(&link["url"]));
    (title.is_some() || url.is_some()).then(|| {
        InboundAttachment::from(Attachment {
            kind: AttachmentKind::Link,
            title,
            subtitle: get_text(&link["subtitle"]),
            url: url.unwrap_or_default(),
            ..Attachment::default()
        })
    })
}

fn parse_story(message: &Value) -> Option<MessageContext> {
    let mention = get_items(&message["attachments"])
        .iter()
        .find(|attachment| attachment["type"] == "story_mention");
    let (kind, story) = match mention {
        Some(mention) => (ContextKind::StoryMention, &mention["payload"]),
        None => (ContextKind::StoryReply, message["reply_to"].get("story")?),
    };
    Some(MessageContext { kind, title: None, url: get_web_url(&story["url"]) })
}

fn parse_referral(referral: &Value) -> Option<MessageContext> {
    let is_ad = referral["source"] == "ADS" || referral.get("ad_id").is_some();
    referral.is_object().then(|| MessageContext {
        kind: if is_ad { ContextKind::Ad } else { ContextKind::Link },
        title: get_text(&referral["ads_context_data"]["ad_title"]).or(get_text(&referral["ref"])),
        url: None,
    })
}
