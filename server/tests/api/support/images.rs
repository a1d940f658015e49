use std::io::Cursor;

use image::{ImageFormat, RgbImage};

pub fn encode_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    RgbImage::new(width, height).write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}
