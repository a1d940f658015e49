//! The columns from which a `Message` is built.

use serde::Deserialize;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{
    Author, AuthorKind, Direction, FailureCode, Message, MessageCard, MessageContext,
    MessageOrigin, MessageStatus, QuotedMessage, ReplyButton,
};
use crate::assistant::model::ReplySource;
use crate::attachments::model::Attachment;
use crate::clock::Timestamp;
use crate::templates::model::TemplateMessage;

pub struct MessageRow {
    pub id: Uuid,
    pub conversation_id: Uuid,
    pub direction: Direction,
    pub author_kind: AuthorKind,
    pub author_id: Option<Uuid>,
    pub origin: MessageOrigin,
    pub text: String,
    pub attachments: Json<Vec<Attachment>>,
    pub buttons: Json<Vec<ReplyButton>>,
    pub card: Option<Json<MessageCard>>,
    pub sources: Json<Vec<ReplySource>>,
    pub context: Option<Json<MessageContext>>,
    pub template: Option<Json<TemplateMessage>>,
    pub customer_reaction: Option<String>,
    pub business_reaction: Option<String>,
    pub edited_at: Option<Timestamp>,
    pub is_deleted: bool,
    pub is_unsupported: bool,
    pub external_id: Option<String>,
    pub client_id: Option<String>,
    pub status: MessageStatus,
    pub failure_code: Option<FailureCode>,
    pub created_at: Timestamp,
    pub sequence: i64,
    pub version: i64,
    pub quoted: Option<Json<QuotedRow>>,
}

/// The result of the SQL function `find_quoted_message`.
#[derive(Deserialize)]
pub struct QuotedRow {
    id: Uuid,
    direction: Direction,
    text: String,
    attachment: Option<Attachment>,
    external_id: Option<String>,
}

impl From<QuotedRow> for QuotedMessage {
    fn from(QuotedRow { id, direction, text, attachment, external_id }: QuotedRow) -> Self {
        Self { id, direction, text, attachment, external_id }
    }
}

impl From<MessageRow> for Message {
    fn from(row: MessageRow) -> Self {
        Self {
            id: row.id,
            conversation_id: row.conversation_id,
            direction: row.direction,
            origin: row.origin,
            text: row.text,
            customer_reaction: row.customer_reaction,
            business_reaction: row.business_reaction,
            edited_at: row.edited_at,
            is_deleted: row.is_deleted,
            is_unsupported: row.is_unsupported,
            external_id: row.external_id,
            client_id: row.client_id,
            status: row.status,
            failure_code: row.failure_code,
            created_at: row.created_at,
            sequence: row.sequence,
            version: row.version,
            author: Author::from_columns(row.author_kind, row.author_id),
            attachments: row.attachments.0,
            buttons: row.buttons.0,
            sources: row.sources.0,
            card: row.card.map(|card| card.0),
            context: row.context.map(|context| context.0),
            template: row.template.map(|template| template.0),
            reply_to: row.quoted.map(|quoted| quoted.0.into()),
        }
    }
}
