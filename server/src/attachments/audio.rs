//! Decodes a voice note to WAV, since iOS plays Ogg Opus only from version 18.4.

use std::io::Cursor;

use anyhow::ensure;
use hound::{SampleFormat, WavSpec, WavWriter};
use opus_pure::{MAX_PACKET_SAMPLES, OggOpusReader, Trim};

const SAMPLE_RATE: u16 = 16_000;
const MAX_DURATION_SECONDS: usize = 30 * 60;
const WAVEFORM_LENGTH: usize = 32;

pub struct DecodedAudio {
    pub wav: Vec<u8>,
    pub duration_ms: u32,
    pub waveform: Vec<u32>,
}

/// Returns 16 kHz mono audio.
pub fn decode_voice_note(ogg: &[u8]) -> anyhow::Result<DecodedAudio> {
    let samples = decode_samples(ogg)?;
    let spec = WavSpec {
        channels: 1,
        sample_rate: SAMPLE_RATE.into(),
        bits_per_sample: 16,
        sample_format: SampleFormat::Int,
    };
    let mut wav = Cursor::new(Vec::new());
    let mut writer = WavWriter::new(&mut wav, spec)?;
    samples.iter().try_for_each(|sample| writer.write_sample(*sample))?;
    writer.finalize()?;
    Ok(DecodedAudio {
        wav: wav.into_inner(),
        duration_ms: (samples.len() * 1000 / usize::from(SAMPLE_RATE)).try_into()?,
        waveform: compute_waveform(&samples),
    })
}

fn decode_samples(ogg: &[u8]) -> anyhow::Result<Vec<i16>> {
    let mut reader = OggOpusReader::new(Cursor::new(ogg))?;
    let head = reader.head().clone();
    let channel_count = usize::from(head.channel_count);
    let mut decoder = head.decoder(SAMPLE_RATE.into())?;
    let mut trim = Trim::new(&head, SAMPLE_RATE.into(), channel_count)?;
    let mut buffer = vec![0; MAX_PACKET_SAMPLES * channel_count];
    let mut samples = Vec::new();
    for packet in reader.packets() {
        let packet = packet?;
        let frame_count = decoder.decode_s16(&packet.data, MAX_PACKET_SAMPLES, &mut buffer)?;
        let frames =
            trim.keep(&packet, &buffer[..frame_count * channel_count]).chunks(channel_count);
        samples
            .extend(frames.map(|frame| {
                frame.iter().map(|sample| sample / channel_count as i16).sum::<i16>()
            }));
        ensure!(
            samples.len() <= MAX_DURATION_SECONDS * usize::from(SAMPLE_RATE),
            "the audio is longer than {MAX_DURATION_SECONDS} s"
        );
    }
    Ok(samples)
}

/// Returns the peak of each interval as a percentage of the highest one.
fn compute_waveform(samples: &[i16]) -> Vec<u32> {
    let find_peak = |samples: &[i16]| {
        samples.iter().map(|sample| u32::from(sample.unsigned_abs())).max().unwrap_or_default()
    };
    let highest_peak = find_peak(samples).max(1);
    samples
        .chunks(samples.len().div_ceil(WAVEFORM_LENGTH).max(1))
        .map(|interval| find_peak(interval) * 100 / highest_peak)
        .collect()
}
