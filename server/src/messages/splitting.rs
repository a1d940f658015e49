//! Divides content into the messages that a platform accepts.

use std::mem::take;

use super::model::MessageContent;
use crate::attachments::model::AttachmentKind;
use crate::channels::model::Platform;

const MAX_CAPTION_LENGTH: usize = 1024;

/// Returns at least one part. The first has the quote, and the last the buttons, card and sources.
pub fn split_content(platform: Platform, mut content: MessageContent) -> Vec<MessageContent> {
    if content.template.is_some() || content.text.is_empty() || is_captioned(platform, &content) {
        return vec![content];
    }
    let mut parts = Vec::new();
    if !content.attachments.is_empty() {
        parts.push(MessageContent {
            attachments: take(&mut content.attachments),
            ..MessageContent::default()
        });
    }
    let mut texts = split_text(platform, &content.text);
    content.text = texts.pop().unwrap_or_default();
    parts
        .extend(texts.into_iter().map(|text| MessageContent { text, ..MessageContent::default() }));
    let reply_to_id = content.reply_to_id.take();
    parts.push(content);
    parts[0].reply_to_id = reply_to_id;
    parts
}

fn is_captioned(platform: Platform, content: &MessageContent) -> bool {
    let accepts_caption = |kind| {
        matches!(kind, AttachmentKind::Image | AttachmentKind::Video | AttachmentKind::Document)
    };
    platform == Platform::WhatsApp
        && content.text.encode_utf16().count() <= MAX_CAPTION_LENGTH
        && content.attachments.first().is_some_and(|attachment| accepts_caption(attachment.kind))
}

/// Breaks at the last line end in the second half of the limit, else at white space, else anywhere.
fn split_text(platform: Platform, text: &str) -> Vec<String> {
    let mut parts = Vec::new();
    let mut remainder = text.trim();
    while let Some(limit_index) = find_limit_index(platform, remainder) {
        let head = &remainder[..limit_index];
        let line_end = head.rfind('\n').filter(|index| *index > limit_index / 2);
        let break_index =
            line_end.or_else(|| head.rfind(char::is_whitespace)).unwrap_or(limit_index);
        parts.push(remainder[..break_index].trim_end().to_owned());
        remainder = remainder[break_index..].trim_start();
    }
    parts.push(remainder.to_owned());
    parts
}

/// Returns the byte index of the first character beyond the platform's limit.
fn find_limit_index(platform: Platform, text: &str) -> Option<usize> {
    let (limit, measure): (usize, fn(char) -> usize) = match platform {
        Platform::WhatsApp => (4096, char::len_utf16),
        Platform::Messenger => (2000, char::len_utf16),
        Platform::Instagram => (1000, char::len_utf8),
    };
    let mut length = 0;
    text.char_indices().find_map(|(index, character)| {
        length += measure(character);
        (length > limit).then_some(index)
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn measures_instagram_text_in_bytes() {
        assert_eq!(
            split_text(Platform::Instagram, &"я".repeat(501)),
            ["я".repeat(500), "я".into()]
        );
    }

    #[test]
    fn breaks_between_words() {
        let text = format!("{} tomorrow", "a".repeat(1995));

        assert_eq!(split_text(Platform::Messenger, &text), ["a".repeat(1995), "tomorrow".into()]);
    }
}
