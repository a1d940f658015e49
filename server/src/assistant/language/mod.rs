//! Turns text into classified words, using the data in `locales/`.

pub mod detection;
pub mod lexicon;
mod locale_files;
pub mod term;
pub mod tokens;
