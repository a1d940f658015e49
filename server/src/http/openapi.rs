use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::ErrorBody;

/// A browser opens the operations with these tags, so an invalid link is answered with a page.
const PAGE_TAGS: [&str; 2] = ["pages", "channelAuthorizationPages"];

#[derive(utoipa::OpenApi)]
#[openapi(info(title = "Deskbell API"), components(schemas(ErrorBody)), security(("bearer" = [])))]
struct BaseDocument;

/// Adds what all operations share: the bearer scheme and the error response.
pub fn complete_openapi(operations: OpenApi) -> OpenApi {
    let mut openapi = <BaseDocument as utoipa::OpenApi>::openapi().merge_from(operations);
    openapi.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    openapi.components.get_or_insert_default().add_security_scheme("bearer", bearer_scheme);

    let error_response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in openapi.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            let mut response = error_response.clone();
            if operation.tags.iter().flatten().any(|tag| PAGE_TAGS.contains(&tag.as_str())) {
                response.content.insert("text/html".into(), Content::default().into());
            }
            operation.responses.responses.insert("default".into(), response.into());
        }
    }
    openapi
}
