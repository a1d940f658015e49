//! A sticker's files in object storage.

use std::convert::Infallible;

use futures_util::stream;
use image::ImageFormat;
use uuid::Uuid;

use crate::accounts::access::Member;
use crate::attachments::files::{FileKey, NewFile, store_file};
use crate::attachments::model::AttachmentKind;
use crate::channels::model::Platform;
use crate::conversations::visibility::get_visible_conversation;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::uploads::load_image;

/// Above the size of an uncompressed 512-pixel square.
const MAX_FILE_MEGABYTES: u64 = 2;

pub(super) fn build_sticker_path(id: Uuid, format: ImageFormat) -> String {
    format!("stickers/{id}.{}", format.extensions_str()[0])
}

/// Copies the sticker into the conversation, in the format that its platform accepts, so that the
/// message outlasts the sticker. Returns the file's id, or `None` if the sticker does not exist.
pub async fn copy_sticker_to_conversation(
    state: &AppState,
    member: &Member,
    conversation_id: Uuid,
    sticker_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    let mut connection = state.pool.acquire().await?;
    let conversation =
        get_visible_conversation(&mut connection, member, conversation_id, state.clock.now())
            .await?;
    drop(connection);
    let format = match conversation.platform {
        Platform::WhatsApp => ImageFormat::WebP,
        Platform::Instagram | Platform::Messenger => ImageFormat::Png,
    };
    let path = build_sticker_path(sticker_id, format);
    let Some(bytes) = load_image(state, member.workspace_id, &path).await? else { return Ok(None) };
    let key = FileKey { workspace_id: member.workspace_id, conversation_id, id: Uuid::now_v7() };
    let new_file = NewFile {
        key,
        kind: AttachmentKind::Sticker,
        name: None,
        mime_type: format.to_mime_type().to_owned(),
        duration_ms: None,
        max_megabytes: MAX_FILE_MEGABYTES,
    };
    let chunks = stream::iter([Ok::<_, Infallible>(bytes)]);
    store_file(state, new_file, chunks).await.map_err(anyhow::Error::from)?;
    Ok(Some(key.id))
}
