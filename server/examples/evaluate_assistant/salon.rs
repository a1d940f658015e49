//! The business that every case is run against: open daily from 08:00 to 22:00, with no booking.

use deskbell_server::assistant::facts::BusinessFacts;
use deskbell_server::assistant::faq::FaqEntry;
use deskbell_server::assistant::knowledge::Knowledge;
use deskbell_server::assistant::settings::AiSettings;
use deskbell_server::availability::calendar::{Calendar, MemberSchedule};
use deskbell_server::billing::plan::PlanStatus;
use deskbell_server::catalog::model::{CatalogItem, CatalogItemKind, PackageContent};
use deskbell_server::clock::Timestamp;
use deskbell_server::localization::LocalizedText;
use deskbell_server::workspaces::model::Workspace;
use serde_json::json;
use sqlx::types::Json;
use uuid::Uuid;

const SERVICES: [(&str, i64, i32); 10] = [
    ("Haircut", 30, 30),
    ("Hair colour", 70, 90),
    ("Beard trim", 15, 30),
    ("Classic manicure", 25, 30),
    ("Gel manicure", 40, 60),
    ("Pedicure", 35, 60),
    ("Massage", 60, 60),
    ("Facial", 55, 60),
    ("Teeth whitening", 120, 60),
    ("Skin fade", 35, 45),
];

/// `min_item_count` pads the catalog with variants of its services.
pub fn build_knowledge(min_item_count: usize) -> anyhow::Result<Knowledge> {
    let mut catalog = Vec::from(
        SERVICES.map(|(name, price, duration_min)| build_item(name, price, duration_min)),
    );
    let contents =
        catalog[..2].iter().map(|item| PackageContent { item_id: item.id, qty: 1 }).collect();
    catalog.push(CatalogItem {
        kind: CatalogItemKind::Package,
        contents: Json(contents),
        ..build_item("Cut and colour", 90, 120)
    });
    for index in catalog.len()..min_item_count {
        let (name, price, duration_min) = SERVICES[index % SERVICES.len()];
        catalog.push(build_item(&format!("Signature {name} ritual {index}"), price, duration_min));
    }

    let workspace = Workspace {
        id: Uuid::nil().into(),
        name: "Studio Lumen".to_owned(),
        currency: "EUR".to_owned(),
        time_zone: "UTC".to_owned(),
        default_lang: "en".to_owned(),
        address: "Neubaugasse 12, Vienna".to_owned(),
        country: None,
        plan_seats: 3,
        plan_status: PlanStatus::Active,
        plan_renews_at: None,
        created_at: jiff::Timestamp::UNIX_EPOCH.into(),
    };
    let faq_entry = FaqEntry {
        id: Uuid::now_v7(),
        question: "Do you have parking?".to_owned(),
        answer: build_english_text("Yes, in the courtyard."),
    };
    let member_names = ["Lena", "Aylin"].map(|name| (Uuid::now_v7(), name.to_owned()));
    Knowledge::new(workspace, AiSettings::default(), catalog, vec![faq_entry], &member_names)
}

pub fn build_business_facts(
    knowledge: &Knowledge,
    now: Timestamp,
) -> anyhow::Result<BusinessFacts> {
    let intervals =
        (1..=7).map(|weekday| json!({ "weekday": weekday, "start": "08:00", "end": "22:00" }));
    let opening_intervals: Vec<_> = serde_json::from_value(intervals.collect())?;
    let members = knowledge.members.iter().map(|member| MemberSchedule {
        user_id: member.id,
        name: member.first_name.clone(),
        intervals: opening_intervals.clone(),
        time_off: Vec::new(),
        bookings: Vec::new(),
    });
    let calendar = Calendar {
        time_zone: knowledge.time_zone.clone(),
        now,
        members: members.collect(),
        rules: Vec::new(),
    };
    Ok(BusinessFacts { calendar, opening_intervals, has_payment_method: true })
}

fn build_item(name: &str, price: i64, duration_min: i32) -> CatalogItem {
    CatalogItem {
        id: Uuid::now_v7(),
        workspace_id: Uuid::nil().into(),
        kind: CatalogItemKind::Service,
        name: build_english_text(name),
        description: LocalizedText::default(),
        other_names: Vec::new(),
        price: price.into(),
        is_from_price: false,
        deposit: None,
        duration_min: Some(duration_min),
        contents: Json(Vec::new()),
        active: true,
    }
}

fn build_english_text(text: &str) -> LocalizedText {
    std::collections::BTreeMap::from([("en".to_owned(), text.to_owned())]).into()
}
