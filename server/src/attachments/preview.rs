//! Derives an image's thumbnail or a voice note's WAV form.

use std::io::Cursor;

use image::ImageFormat;

use super::audio::decode_voice_note;
use super::model::{AttachmentKind, StoredFile};
use crate::uploads::decode_image;

const THUMBNAIL_SIZE_PIXELS: u32 = 720;

/// Returns `file` with its measurements, and the bytes of its preview.
pub fn build_preview(
    kind: AttachmentKind,
    file: StoredFile,
    bytes: &[u8],
) -> anyhow::Result<(StoredFile, Vec<u8>)> {
    if kind == AttachmentKind::Audio {
        let audio = decode_voice_note(bytes)?;
        return Ok((
            StoredFile { duration_ms: Some(audio.duration_ms), waveform: audio.waveform, ..file },
            audio.wav,
        ));
    }
    let image = decode_image(bytes)?;
    let size_pixels = THUMBNAIL_SIZE_PIXELS.min(image.width().max(image.height()));
    let mut jpeg = Cursor::new(Vec::new());
    image.thumbnail(size_pixels, size_pixels).to_rgb8().write_to(&mut jpeg, ImageFormat::Jpeg)?;
    Ok((
        StoredFile { width: Some(image.width()), height: Some(image.height()), ..file },
        jpeg.into_inner(),
    ))
}
