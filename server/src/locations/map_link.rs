//! Reads coordinates from the text that map apps copy. No link is fetched, so a shortened link has
//! no coordinates.

use url::Url;

use crate::attachments::model::Coordinates;

/// The query parameters in which Google Maps, Apple Maps and Waze give a marker's position.
const POSITION_PARAMETERS: [&str; 6] = ["q", "query", "destination", "daddr", "coordinate", "ll"];

pub fn parse_coordinates(map_link: &str) -> Option<Coordinates> {
    match parse_web_url(map_link) {
        Some(url) => find_marker_coordinates(&url),
        None => parse_coordinate_pair(map_link),
    }
}

pub fn parse_web_url(map_link: &str) -> Option<Url> {
    Url::parse(map_link).ok().filter(|url| matches!(url.scheme(), "http" | "https"))
}

/// Ignores the `@latitude,longitude` of a Google Maps path, which is the centre of the viewport.
fn find_marker_coordinates(url: &Url) -> Option<Coordinates> {
    let find_parameter =
        |name: &str| url.query_pairs().find(|(key, _)| key == name).map(|(_, value)| value);
    if let Some((latitude, longitude)) = find_parameter("mlat").zip(find_parameter("mlon")) {
        return parse_axes(&latitude, &longitude);
    }
    // Other services use the same parameters with the longitude first.
    if !url.domain()?.split('.').any(|label| matches!(label, "google" | "apple" | "waze")) {
        return None;
    }
    if let Some((_, marker)) = url.path().rsplit_once("!3d") {
        let (latitude, remainder) = marker.split_once("!4d")?;
        return parse_axes(latitude, remainder.split('!').next()?);
    }
    POSITION_PARAMETERS.into_iter().find_map(|name| parse_coordinate_pair(&find_parameter(name)?))
}

/// Accepts `48.2, 16.3`, `(48,2, 16,3)` and `48.2° N, 16.3° E`.
fn parse_coordinate_pair(text: &str) -> Option<Coordinates> {
    let text = text.trim_matches(['(', ')']);
    let (latitude, longitude) =
        text.split_once(", ").or_else(|| text.split_once(',').filter(|_| text.contains('.')))?;
    parse_axes(latitude, longitude)
}

fn parse_axes(latitude: &str, longitude: &str) -> Option<Coordinates> {
    Some(Coordinates {
        latitude: parse_degrees(latitude, 'N', 'S').filter(|degrees| degrees.abs() <= 90.0)?,
        longitude: parse_degrees(longitude, 'E', 'W').filter(|degrees| degrees.abs() <= 180.0)?,
    })
}

fn parse_degrees(text: &str, positive_suffix: char, negative_suffix: char) -> Option<f64> {
    let text = text.trim();
    let sign = if text.ends_with(negative_suffix) { -1.0 } else { 1.0 };
    let number = text.trim_end_matches([positive_suffix, negative_suffix, '°', ' ']);
    Some(sign * number.replace(',', ".").parse::<f64>().ok()?)
}

#[cfg(test)]
mod tests {
    use super::*;

    const EXPECTED: Option<Coordinates> = Some(Coordinates { latitude: -25.43, longitude: -49.27 });

    #[test]
    fn parses_copied_coordinates() {
        for text in ["-25.43, -49.27", "-25.43,-49.27", "(-25,43, -49,27)", "25.43° S, 49.27° W"]
        {
            assert_eq!(parse_coordinates(text), EXPECTED, "{text}");
        }
    }

    #[test]
    fn parses_marker_of_map_url() {
        for url in [
            "https://www.google.com/maps/place/Lumen/@-25.1,-49.1,17z/data=!8m2!3d-25.43!4d-49.27!16s",
            "https://maps.google.com/?q=-25.43%2C-49.27",
            "https://maps.apple.com/?q=Lumen&ll=-25.43,-49.27",
            "https://www.openstreetmap.org/?mlat=-25.43&mlon=-49.27#map=17/-25.1/-49.1",
        ] {
            assert_eq!(parse_coordinates(url), EXPECTED, "{url}");
        }
    }

    #[test]
    fn ignores_viewport_of_map_url() {
        assert_eq!(parse_coordinates("https://www.google.com/maps/@-25.1,-49.1,12z"), None);
    }

    #[test]
    fn ignores_position_in_unknown_axis_order() {
        assert_eq!(parse_coordinates("https://maps.example.com/?ll=28.97,41.01"), None);
    }

    #[test]
    fn rejects_text_that_is_not_a_position() {
        for text in ["91, 16", "48, 181", "NaN, 16", "48,2", "Lindenhof 12, 1070"] {
            assert_eq!(parse_coordinates(text), None, "{text}");
        }
    }
}
