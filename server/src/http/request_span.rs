use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use actix_web::{Error, HttpMessage};
use tracing::Span;
use tracing::field::Empty;
use tracing_actix_web::{RequestId, RootSpanBuilder};

/// Middleware that returns the `request_id` of the logs in the `X-Request-Id` header.
pub async fn add_request_id_header(
    request_id: RequestId,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let mut response = next.call(request).await?;
    let value = HeaderValue::try_from(request_id.to_string())?;
    response.headers_mut().insert(HeaderName::from_static("x-request-id"), value);
    Ok(response)
}

/// Logs the route pattern instead of the URL, which can contain search text and link tokens.
pub struct RequestSpan;

impl RootSpanBuilder for RequestSpan {
    fn on_request_start(request: &ServiceRequest) -> Span {
        let request_id = request.extensions().get::<RequestId>().map(ToString::to_string);
        tracing::error_span!("request", request_id, method = %request.method(), route = Empty)
    }

    fn on_request_end<B: MessageBody>(span: Span, outcome: &Result<ServiceResponse<B>, Error>) {
        if let Ok(response) = outcome {
            span.record("route", response.request().match_pattern());
            let status = response.status().as_u16();
            match response.response().error() {
                Some(error) if status >= 500 => tracing::error!(parent: &span, status, "{error:?}"),
                // A client error's message can quote the request, so it is not logged.
                _ => tracing::info!(parent: &span, status, "request completed"),
            }
        }
    }
}
