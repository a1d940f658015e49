use base64::prelude::{BASE64_STANDARD, Engine};

use super::*;

const PIXELS_PER_MODULE: u32 = 6;
const IMAGE_SIZE_PIXELS: u32 = 600;

/// Draws the page's SVG code, in which each `M<x> <y>` starts one dark module, and scans it.
fn scan_qr_code(page: &str) -> String {
    let encoded_svg = page.split("svg+xml;base64,").nth(1).unwrap().split('"').next().unwrap();
    let svg = String::from_utf8(BASE64_STANDARD.decode(encoded_svg).unwrap()).unwrap();
    let dark_path = svg.rsplit(" d=").next().unwrap();
    let modules: std::collections::HashSet<_> =
        dark_path.split('M').filter_map(|command| command.split('h').next()).collect();
    let image = image::GrayImage::from_fn(IMAGE_SIZE_PIXELS, IMAGE_SIZE_PIXELS, |x, y| {
        let position = format!("{} {}", x / PIXELS_PER_MODULE, y / PIXELS_PER_MODULE);
        image::Luma([if modules.contains(position.as_str()) { 0 } else { u8::MAX }])
    });
    let size = IMAGE_SIZE_PIXELS as usize;
    let code = quircs::Quirc::default().identify(size, size, &image).next().unwrap().unwrap();
    String::from_utf8(code.decode().unwrap().payload).unwrap()
}

async fn add_bank_account(fixture: &SalesFixture) {
    let methods = json!({ "accountHolder": "Lena Höfer", "iban": IBAN.to_lowercase() });
    fixture.owner.put("/payment-methods", methods).await.expect_success();
}

#[tokio::test]
async fn shows_scannable_epc_code() {
    let fixture = start_sales_fixture().await;
    add_bank_account(&fixture).await;

    let page = fixture.open_page(&fixture.create_payment_link("108").await).await;

    assert_eq!(
        scan_qr_code(&page),
        "BCD\n002\n1\nSCT\n\nLena Höfer\nAT611904300234573201\nEUR108.00\n\n\nP-0001"
    );
}

#[tokio::test]
async fn shows_scannable_pix_code() {
    let fixture = start_sales_fixture().await;
    fixture.execute_sql("UPDATE workspaces SET currency = 'BRL'").await;
    let methods = json!({ "pixKey": "Pix@Example.com", "pixCity": "São Paulo" });
    fixture.owner.put("/payment-methods", methods).await.expect_success();

    let page = fixture.open_page(&fixture.create_payment_link("35.5").await).await;

    assert_eq!(
        scan_qr_code(&page),
        "00020126370014br.gov.bcb.pix0115pix@example.com520400005303986540535.505802BR\
         5912STUDIO LUMEN6009SAO PAULO62090505P000163046DEC"
    );
}

#[tokio::test]
async fn fills_amount_and_reference_into_payment_url() {
    let fixture = start_sales_fixture().await;
    let methods = json!({ "paymentUrl": "https://pay.example/{amount}{currency}?r={reference}" });
    fixture.owner.put("/payment-methods", methods).await.expect_success();

    let page = fixture.open_page(&fixture.create_payment_link("30").await).await;

    assert!(page.contains("30.00EUR?r=P-0001"));
}

#[tokio::test]
async fn hides_payment_methods_after_expiry() {
    let fixture = start_sales_fixture().await;
    add_bank_account(&fixture).await;
    let link = fixture.create_payment_link("30").await;
    assert!(fixture.open_page(&link).await.contains(IBAN));

    fixture.advance_days(7);

    assert!(!fixture.open_page(&link).await.contains(IBAN));
}

#[tokio::test]
async fn rejects_invalid_payment_methods() {
    let fixture = start_sales_fixture().await;
    let cases = [
        ("iban", "AT61 1904 3002 3457 3202", "iban"),
        ("paymentUrl", "javascript:alert(1)", "https_url"),
        ("bic", "BKAU", "bic"),
        ("pixKey", "12345", "pix_key"),
    ];

    for (field, value, expected_rule) in cases {
        let response = fixture.owner.put("/payment-methods", json!({ field: value })).await;
        assert_eq!(response.body["fields"], json!({ field: expected_rule }));
    }
}

#[tokio::test]
async fn requires_owner_for_payment_methods() {
    let fixture = start_sales_fixture().await;
    let manager = fixture.add_member("manager", "General").await;

    let response = manager.put("/payment-methods", json!({})).await;

    assert_eq!(response.status, StatusCode::FORBIDDEN);
}
