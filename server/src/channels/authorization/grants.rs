//! Turns the result of each platform's sign-in into the accounts that the owner can connect.

use serde::de::IgnoredAny;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use super::tokens::{exchange_instagram_code, request_facebook_token};
use crate::channels::account::PlatformAccount;
use crate::channels::graph::{GraphClient, GraphError};
use crate::channels::model::Platform;
use crate::channels::payload::{get_id, get_items, get_text, require_id};
use crate::state::AppState;

/// WhatsApp's answer when a number is already registered with its own two-step PIN.
const PIN_MISMATCH_CODE: i64 = 133005;

#[derive(Serialize, Deserialize)]
pub struct GrantedAccount {
    pub account: PlatformAccount,
    pub display_name: String,
}

pub async fn list_whatsapp_numbers(
    state: &AppState,
    code: &str,
    business_account_id: &str,
) -> anyhow::Result<Vec<GrantedAccount>> {
    let graph = &state.graph;
    let token = request_facebook_token(graph, graph.require_config()?, &[("code", code)]).await?;
    let path = format!("{business_account_id}/phone_numbers");
    let numbers: Value =
        graph.get(&path, &token.access_token, &[("fields", "id,display_phone_number")]).await?;
    let parse_number = |number: &Value| {
        let account = PlatformAccount {
            platform: Platform::WhatsApp,
            external_id: get_id(&number["id"])?,
            business_account_id: Some(business_account_id.to_owned()),
            access_token: token.access_token.clone(),
            token_expires_at: token.get_expiry(state.clock.now()),
        };
        Some(GrantedAccount { account, display_name: get_text(&number["display_phone_number"])? })
    };
    Ok(get_items(&numbers["data"]).iter().filter_map(parse_number).collect())
}

/// Page tokens that derive from a long-lived user token do not expire.
pub async fn list_pages(
    state: &AppState,
    code: &str,
    redirect_uri: &str,
) -> anyhow::Result<Vec<GrantedAccount>> {
    let (graph, config) = (&state.graph, state.graph.require_config()?);
    let short_lived =
        request_facebook_token(graph, config, &[("code", code), ("redirect_uri", redirect_uri)])
            .await?;
    let grant =
        [("grant_type", "fb_exchange_token"), ("fb_exchange_token", &short_lived.access_token)];
    let long_lived = request_facebook_token(graph, config, &grant).await?;
    let query = [("fields", "id,name,access_token"), ("limit", "100")];
    let pages: Value = graph.get("me/accounts", &long_lived.access_token, &query).await?;
    let parse_page = |page: &Value| {
        let account = PlatformAccount {
            platform: Platform::Messenger,
            external_id: get_id(&page["id"])?,
            business_account_id: None,
            access_token: get_text(&page["access_token"])?,
            token_expires_at: None,
        };
        Some(GrantedAccount { account, display_name: get_text(&page["name"])? })
    };
    Ok(get_items(&pages["data"]).iter().filter_map(parse_page).collect())
}

pub async fn get_instagram_account(
    state: &AppState,
    code: &str,
    redirect_uri: &str,
) -> anyhow::Result<GrantedAccount> {
    let (graph, config) = (&state.graph, state.graph.require_config()?);
    let token =
        exchange_instagram_code(graph, config, config.require_instagram_app()?, code, redirect_uri)
            .await?;
    let profile: Value =
        graph.get("me", &token.access_token, &[("fields", "user_id,username")]).await?;
    let account = PlatformAccount {
        platform: Platform::Instagram,
        external_id: require_id(&profile, "user_id")?,
        business_account_id: None,
        token_expires_at: token.get_expiry(state.clock.now()),
        access_token: token.access_token,
    };
    Ok(GrantedAccount { account, display_name: format!("@{}", require_id(&profile, "username")?) })
}

/// Registers a number with the Cloud API. A number that stays in the Business app skips this.
pub async fn register_number(
    graph: &GraphClient,
    account: &PlatformAccount,
) -> Result<(), GraphError> {
    let pin = format!("{:06}", rand::random_range(0..1_000_000));
    let body = json!({ "messaging_product": "whatsapp", "pin": pin });
    match graph
        .post::<IgnoredAny>(
            &format!("{}/register", account.external_id),
            &account.access_token,
            &body,
        )
        .await
    {
        Ok(_) | Err(GraphError::Rejected { code: PIN_MISMATCH_CODE, .. }) => Ok(()),
        Err(error) => Err(error),
    }
}

/// Requests the Business app's contacts and chats, which then arrive as webhooks.
pub async fn request_business_app_data(
    graph: &GraphClient,
    account: &PlatformAccount,
) -> Result<(), GraphError> {
    let path = format!("{}/smb_app_data", account.external_id);
    for sync_type in ["smb_app_state_sync", "history"] {
        let body = json!({ "messaging_product": "whatsapp", "sync_type": sync_type });
        graph.post::<IgnoredAny>(&path, &account.access_token, &body).await?;
    }
    Ok(())
}
