use icu_datetime::DateTimeFormatter;
use icu_datetime::fieldsets::YMD;
use icu_datetime::input::Date;
use icu_locale_core::Locale;
use jiff_icu::ConvertFrom;
use serde::Serialize;

use super::logo::find_logo_path;
use crate::clock::Timestamp;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

/// What every page and PDF starts with.
#[derive(Serialize)]
pub struct Letterhead {
    pub language: String,
    pub direction: &'static str,
    pub business: Business,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Business {
    pub name: String,
    pub address: String,
    pub logo_url: Option<String>,
}

pub async fn load_letterhead(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    language: &str,
) -> sqlx::Result<Letterhead> {
    let logo_path = find_logo_path(transaction, workspace.id).await?;
    let public_url = &transaction.state.config.public_url;
    let business = Business {
        name: workspace.name.clone(),
        address: workspace.address.clone(),
        logo_url: logo_path.map(|path| format!("{public_url}{path}")),
    };
    Ok(Letterhead {
        language: language.to_owned(),
        direction: get_text_direction(language),
        business,
    })
}

pub fn get_text_direction(language: &str) -> &'static str {
    if language == "ar" { "rtl" } else { "ltr" }
}

/// Formats the date of `time` in the workspace's time zone: "March 30, 2027", "30. März 2027".
pub fn format_long_date(
    time: Timestamp,
    workspace: &Workspace,
    language: &str,
) -> anyhow::Result<String> {
    let date = time.to_jiff().to_zoned_datetime(workspace.load_time_zone()?).date();
    let formatter = DateTimeFormatter::try_new(language.parse::<Locale>()?.into(), YMD::long())?;
    Ok(formatter.format(&Date::convert_from(date)).to_string())
}
