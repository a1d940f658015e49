//! Converts a picture to WhatsApp's sticker format: a square WebP within a size limit.

use std::io::Cursor;

use anyhow::bail;
use image::imageops::{FilterType, replace};
use image::{ImageFormat, RgbaImage};
use image_webp::{ColorType, EncoderParams, WebPDecoder, WebPEncoder};

use crate::uploads::decode_image;

const SIZE_PIXELS: u32 = 512;
const MAX_STATIC_BYTES: usize = 100_000;
const MAX_ANIMATED_BYTES: usize = 500_000;
const QUALITY_LEVELS: [u8; 6] = [90, 75, 55, 35, 15, 0];

pub struct EncodedSticker {
    pub webp: Vec<u8>,
    pub png: Vec<u8>,
}

/// An animated WebP that WhatsApp accepts is kept; any other animation loses all but one frame.
pub fn encode_sticker(bytes: &[u8]) -> anyhow::Result<EncodedSticker> {
    let picture = decode_image(bytes)?.resize(SIZE_PIXELS, SIZE_PIXELS, FilterType::Triangle);
    let mut canvas = RgbaImage::new(SIZE_PIXELS, SIZE_PIXELS);
    let [left, top] = [picture.width(), picture.height()].map(|length| (SIZE_PIXELS - length) / 2);
    replace(&mut canvas, &picture.into_rgba8(), left.into(), top.into());

    let mut png = Cursor::new(Vec::new());
    canvas.write_to(&mut png, ImageFormat::Png)?;
    let webp = if is_animated_sticker(bytes) { bytes.to_vec() } else { encode_webp(&canvas)? };
    Ok(EncodedSticker { webp, png: png.into_inner() })
}

fn is_animated_sticker(bytes: &[u8]) -> bool {
    bytes.len() <= MAX_ANIMATED_BYTES
        && WebPDecoder::new(Cursor::new(bytes)).is_ok_and(|decoder| {
            decoder.is_animated() && decoder.dimensions() == (SIZE_PIXELS, SIZE_PIXELS)
        })
}

/// Uses the highest quality that fits. The `image` crate's own WebP encoder is only lossless.
fn encode_webp(canvas: &RgbaImage) -> anyhow::Result<Vec<u8>> {
    for quality in QUALITY_LEVELS {
        let mut parameters = EncoderParams::default();
        parameters.use_lossy = true;
        parameters.lossy_quality = quality;
        let mut webp = Vec::new();
        let mut encoder = WebPEncoder::new(&mut webp);
        encoder.set_params(parameters);
        encoder.encode(canvas, SIZE_PIXELS, SIZE_PIXELS, ColorType::Rgba8)?;
        if webp.len() <= MAX_STATIC_BYTES {
            return Ok(webp);
        }
    }
    bail!("the WebP exceeds {MAX_STATIC_BYTES} bytes at the lowest quality")
}

#[cfg(test)]
mod tests {
    use image::{Rgb, RgbImage};

    use super::*;

    fn convert_to_webp(picture: RgbImage) -> Vec<u8> {
        let mut png = Cursor::new(Vec::new());
        picture.write_to(&mut png, ImageFormat::Png).unwrap();
        encode_sticker(png.get_ref()).unwrap().webp
    }

    #[test]
    fn pads_wide_picture_to_transparent_square() {
        let sticker = decode_image(&convert_to_webp(RgbImage::new(200, 100))).unwrap().into_rgba8();

        assert_eq!(sticker.dimensions(), (512, 512));
        assert_eq!([0, 256, 511].map(|y| sticker.get_pixel(256, y)[3]), [0, 255, 0]);
    }

    #[test]
    fn keeps_animated_webp_of_sticker_size() {
        let webp = include_bytes!("../../tests/fixtures/animated_sticker.webp");

        assert_eq!(encode_sticker(webp).unwrap().webp, webp);
    }

    #[test]
    fn compresses_detailed_picture_below_size_limit() {
        let pattern =
            RgbImage::from_fn(512, 512, |x, y| Rgb([(x * x + 3 * x * y + y * y * y / 7) as u8; 3]));

        assert!(convert_to_webp(pattern).len() <= 100_000);
    }
}
