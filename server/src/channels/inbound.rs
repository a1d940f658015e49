//! The platform-independent form of a webhook's events.

use serde::{Deserialize, Serialize};

use super::media::MediaSource;
use super::model::Platform;
use crate::attachments::model::{Attachment, AttachmentKind};
use crate::clock::Timestamp;
use crate::messages::model::{ContextKind, Direction, FailureCode, MessageContext, MessageStatus};
use crate::templates::model::TemplateStatus;

#[derive(Default)]
pub struct ParsedWebhook {
    pub events: Vec<AddressedEvent<InboundEvent>>,
    pub account_events: Vec<AddressedEvent<AccountEvent>>,
    pub unparsed_events: Vec<UnparsedEvent>,
}

impl ParsedWebhook {
    pub fn record_unparsed(&mut self, payload: impl ToString, error: impl ToString) {
        self.unparsed_events
            .push(UnparsedEvent { payload: payload.to_string(), error: error.to_string() });
    }

    /// Records the outcome of parsing `payload`. `Ok(None)` is an event that needs no action.
    pub fn record_result(
        &mut self,
        platform: Platform,
        account_id: &str,
        payload: impl ToString,
        result: anyhow::Result<Option<InboundEvent>>,
    ) {
        match result {
            Ok(Some(event)) => self.events.push(AddressedEvent {
                platform,
                account_id: account_id.to_owned(),
                event,
            }),
            Ok(None) => {}
            Err(error) => self.record_unparsed(payload, error),
        }
    }
}

pub struct AddressedEvent<E> {
    pub platform: Platform,
    /// A channel's `external_id`; for a WhatsApp `AccountEvent`, its `business_account_id`.
    pub account_id: String,
    pub event: E,
}

pub struct UnparsedEvent {
    pub payload: String,
    pub error: String,
}

pub enum InboundEvent {
    Message(InboundMessage),
    /// A message from the business, sent through Deskbell or typed in one of Meta's apps.
    Echo(InboundMessage),
    History(InboundMessage, Direction),
    Revision(Revision),
    /// The customer opened an existing thread from an ad or a link, without writing.
    Referral {
        contact_id: String,
        occurred_at: Timestamp,
    },
    Status(StatusUpdate),
    /// Everything sent to the contact up to `sent_until` has reached `status`.
    Watermark {
        contact_id: String,
        status: MessageStatus,
        sent_until: Timestamp,
    },
    IdentityChange {
        previous: Contact,
        current: Contact,
    },
    /// An entry of the WhatsApp Business app's address book.
    ContactSync(Contact),
}

/// An event for every channel of a business account.
pub enum AccountEvent {
    AccessRevoked,
    TemplateUpdate(TemplateUpdate),
}

pub struct TemplateUpdate {
    pub name: String,
    pub language: String,
    pub status: Option<TemplateStatus>,
    pub category: Option<String>,
}

#[derive(Clone, Serialize, Deserialize)]
pub struct InboundMessage {
    pub external_id: String,
    /// The customer, who is the recipient of an echo.
    pub contact: Contact,
    pub sent_at: Timestamp,
    pub content: InboundContent,
}

#[derive(Clone, Default, Serialize, Deserialize)]
pub struct InboundContent {
    pub text: String,
    pub attachments: Vec<InboundAttachment>,
    pub button_payload: Option<String>,
    pub context: Option<MessageContext>,
    pub quoted_external_id: Option<String>,
}

impl InboundContent {
    /// A story mention has no text, but is complete.
    pub fn is_unsupported(&self) -> bool {
        let is_story = self.context.as_ref().is_some_and(|context| {
            matches!(context.kind, ContextKind::StoryMention | ContextKind::StoryReply)
        });
        self.text.is_empty() && self.attachments.is_empty() && !is_story
    }

    pub fn list_attachments(&self) -> Vec<Attachment> {
        self.attachments.iter().map(|inbound| inbound.attachment.clone()).collect()
    }
}

#[derive(Clone, Serialize, Deserialize)]
pub struct InboundAttachment {
    pub attachment: Attachment,
    pub source: Option<MediaSource>,
}

impl InboundAttachment {
    pub fn from_media(kind: AttachmentKind, source: MediaSource, title: Option<String>) -> Self {
        Self {
            attachment: Attachment { kind, title, is_downloading: true, ..Attachment::default() },
            source: Some(source),
        }
    }
}

impl From<Attachment> for InboundAttachment {
    fn from(attachment: Attachment) -> Self {
        Self { attachment, source: None }
    }
}

/// A customer as one platform identifies them.
#[derive(Clone, Default, Serialize, Deserialize)]
pub struct Contact {
    /// On WhatsApp, the business-scoped user id or, in a payload without one, `whatsapp_id`.
    pub external_id: String,
    pub whatsapp_id: Option<String>,
    pub name: Option<String>,
    pub handle: Option<String>,
}

/// A change to the message `external_id`.
#[derive(Serialize, Deserialize)]
pub struct Revision {
    pub external_id: String,
    pub occurred_at: Timestamp,
    pub change: MessageChange,
}

#[derive(Serialize, Deserialize)]
pub enum MessageChange {
    Edit(String),
    Unsend,
    /// `None` removes the reaction.
    CustomerReaction(Option<String>),
    BusinessReaction(Option<String>),
}

pub struct StatusUpdate {
    pub external_id: String,
    /// What the send passed as `OutboundRequest::callback_data`.
    pub callback_data: Option<String>,
    pub status: MessageStatus,
    pub failure_code: Option<FailureCode>,
}
