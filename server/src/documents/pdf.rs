//! Renders PDFs in-process with Typst.

use std::path::{Path, PathBuf};
use std::sync::OnceLock;

use anyhow::anyhow;
use serde::Serialize;
use typst::foundations::{Bytes, Dict, IntoValue};
use typst_as_lib::{TypstEngine, TypstTemplateMainFile};

use crate::error::{ApiError, ApiResult};

const QUOTE_TEMPLATE: &str = include_str!("../../templates/quote.typ");
const REQUIRED_FONT_FILES: [&str; 6] = [
    "NotoSans-Regular.ttf",
    "NotoSans-Bold.ttf",
    "NotoSansArabic-Regular.ttf",
    "NotoSansArabic-Bold.ttf",
    "NotoSansDevanagari-Regular.ttf",
    "NotoSansDevanagari-Bold.ttf",
];
/// For the emoji and further scripts that occur in names and line labels.
const OPTIONAL_FONT_FILES: [&str; 7] = [
    "NotoColorEmoji.ttf",
    "NotoSansSymbols2-Regular.ttf",
    "NotoSansBengali-Regular.ttf",
    "NotoSansHebrew-Regular.ttf",
    "NotoSansTamil-Regular.ttf",
    "NotoSansThai-Regular.ttf",
    "NotoSansCJK-Regular.ttc",
];

pub struct PdfRenderer {
    /// `None` if a required font is missing.
    font_paths: Option<Vec<PathBuf>>,
    engine: OnceLock<TypstEngine<TypstTemplateMainFile>>,
}

impl PdfRenderer {
    /// Checks that `font_directory` has the fonts. They are read when the first PDF is rendered.
    pub fn new(font_directory: &Path) -> Self {
        let missing_files: Vec<_> = REQUIRED_FONT_FILES
            .iter()
            .filter(|name| !font_directory.join(name).is_file())
            .collect();
        if !missing_files.is_empty() {
            tracing::warn!(
                "quote PDFs are disabled: FONT_DIRECTORY {font_directory:?} lacks {missing_files:?}"
            );
        }
        let file_names = REQUIRED_FONT_FILES.iter().chain(&OPTIONAL_FONT_FILES);
        let font_paths =
            file_names.map(|name| font_directory.join(name)).filter(|path| path.is_file());
        Self {
            font_paths: missing_files.is_empty().then(|| font_paths.collect()),
            engine: OnceLock::new(),
        }
    }

    /// Blocks while it renders. `document` reaches the template as JSON, so its text is never markup.
    pub fn render_quote(
        &self,
        document: &impl Serialize,
        logo: Option<Vec<u8>>,
    ) -> ApiResult<Vec<u8>> {
        let mut inputs = Dict::new();
        let json = serde_json::to_string(document).map_err(anyhow::Error::from)?;
        inputs.insert("document".into(), json.into_value());
        inputs.insert("logo".into(), logo.map(Bytes::new).into_value());
        let pages = self
            .load_engine()?
            .compile_with_input(inputs)
            .output
            .map_err(|error| anyhow!("cannot compile quote.typ: {error:?}"))?;
        Ok(typst_pdf::pdf(&pages, &Default::default())
            .map_err(|errors| anyhow!("cannot export the PDF: {errors:?}"))?)
    }

    fn load_engine(&self) -> ApiResult<&TypstEngine<TypstTemplateMainFile>> {
        if let Some(engine) = self.engine.get() {
            return Ok(engine);
        }
        let font_paths = self
            .font_paths
            .as_ref()
            .ok_or_else(|| ApiError::not_configured("pdf_not_configured", "FONT_DIRECTORY"))?;
        let fonts = font_paths
            .iter()
            .map(std::fs::read)
            .collect::<Result<Vec<_>, _>>()
            .map_err(anyhow::Error::from)?;
        Ok(self
            .engine
            .get_or_init(|| TypstEngine::builder().main_file(QUOTE_TEMPLATE).fonts(fonts).build()))
    }
}
