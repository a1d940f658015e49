use super::lexicon::{LEXICONS, Term};
use crate::catalog::model::CatalogItem;

/// Returns the items that `subject` could name: those named exactly that, else those whose name
/// contains it. Every word must be in the name, so "dog haircut" does not match "Haircut".
pub fn match_catalog_items<'a>(
    subject: &[Term],
    catalog: &'a [CatalogItem],
) -> Vec<&'a CatalogItem> {
    let mut exact_matches = Vec::new();
    let mut partial_matches = Vec::new();
    for item in catalog {
        let names = item
            .name
            .iter()
            .flat_map(|(_, name)| LEXICONS.iter().map(|lexicon| lexicon.parse_terms(name)));
        let containing_names: Vec<_> =
            names.filter(|name| subject.iter().all(|term| name.contains(term))).collect();
        if containing_names
            .iter()
            .any(|name| name.iter().all(|term| *term == Term::StopWord || subject.contains(term)))
        {
            exact_matches.push(item);
        } else if !containing_names.is_empty() {
            partial_matches.push(item);
        }
    }
    if exact_matches.is_empty() { partial_matches } else { exact_matches }
}
