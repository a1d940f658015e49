use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: i64 = 50;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// The `cursor` of the next page; null on the last one.
    pub next_cursor: Option<String>,
}

/// A list that a limit keeps short enough for one response.
impl<T> From<Vec<T>> for Page<T> {
    fn from(items: Vec<T>) -> Self {
        Self { items, next_cursor: None }
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
    /// The page size: 1 to 100, 50 by default.
    #[validate(range(min = 1, max = 100))]
    limit: Option<i64>,
}

impl PageQuery {
    /// Decodes the sort key of the previous page's last row.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        self.cursor.as_deref().map(decode_cursor).transpose()
    }

    /// The SQL `LIMIT`: one more than the page size, to detect a next page.
    pub fn row_limit(&self) -> i64 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE) + 1
    }

    /// Builds the page from at most `row_limit()` rows.
    pub fn build_page<T, K: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_sort_key: impl Fn(&T) -> K,
    ) -> Page<T> {
        if (rows.len() as i64) < self.row_limit() {
            return rows.into();
        }
        rows.pop();
        Page { next_cursor: rows.last().map(|row| encode_cursor(&get_sort_key(row))), items: rows }
    }
}

pub fn encode_cursor(value: &impl Serialize) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(serde_json::to_vec(value).expect("a cursor serializes to JSON"))
}

pub fn decode_cursor<K: DeserializeOwned>(cursor: &str) -> ApiResult<K> {
    let bytes = BASE64_URL_SAFE_NO_PAD.decode(cursor).unwrap_or_default();
    serde_json::from_slice(&bytes)
        .map_err(|_| ApiError::invalid_field("cursor", "invalid", "was not issued by this route"))
}
